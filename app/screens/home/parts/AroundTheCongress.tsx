import { congressPhase } from '@brassard/domain/congress/phase';
import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '~/components/BrandMark';
import { ListGroup, ListRow } from '~/components/ListRow';
import { useFormat } from '~/locales/useFormat';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';

/** What is worth doing before the first day, and after the last. It shows nothing in between. */
export function AroundTheCongress() {
  const { t } = useTranslation();
  const format = useFormat();
  const go = useGo();
  const { name, venueName, firstDay, lastDay, days, time } = useCongress();
  const phase = congressPhase(days, time.programmeDay(useNow())).name;
  if (!firstDay || !lastDay || (phase !== 'before' && phase !== 'after')) return null;

  const errands = {
    before: [
      { key: 'badge', icon: 'wallet-outline', tone: 'green', open: () => go('Badge') },
      { key: 'venue', icon: 'map-outline', tone: 'navy', open: () => go('Map') },
    ],
    after: [
      { key: 'certificate', icon: 'school-outline', tone: 'green', open: () => go('Cme') },
      {
        key: 'people',
        icon: 'account-group-outline',
        tone: 'navy',
        open: () => go('Network', { section: 'connections' }),
      },
    ],
  } as const;

  return (
    <ListGroup>
      <ListRow
        leading={<BrandMark size={40} />}
        title={name}
        detail={dotted(format.dayRange(firstDay, lastDay), venueName)}
      />
      {errands[phase].map(({ key, icon, tone, open }) => (
        <ListRow key={key} icon={icon} tone={tone} title={t(`home.errands.${key}`)} onPress={open} />
      ))}
    </ListGroup>
  );
}
