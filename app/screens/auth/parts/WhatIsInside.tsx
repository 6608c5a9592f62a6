import { useTranslation } from 'react-i18next';
import { ListRow } from '~/components/ListRow';
import { Column } from '~/components/Stack';

const PROMISES = [
  { key: 'agenda', icon: 'calendar-star', tone: 'plum' },
  { key: 'people', icon: 'account-group-outline', tone: 'navy' },
  { key: 'badge', icon: 'qrcode', tone: 'green' },
] as const;

export function WhatIsInside() {
  const { t } = useTranslation();
  return (
    <Column>
      {PROMISES.map(({ key, ...look }) => (
        <ListRow
          key={key}
          {...look}
          title={t(`auth.inside.${key}.title`)}
          detail={t(`auth.inside.${key}.detail`)}
        />
      ))}
    </Column>
  );
}
