import type { Attendee } from '@brassard/domain/cme/staffSchemas';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { Icon } from '~/components/Icon';
import { Ornament } from '~/components/largeText';
import { Monogram } from '~/components/Monogram';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';

interface AttendeeCardProps extends PropsWithChildren {
  person: Omit<Attendee, 'registrantId'>;
  onPress?: () => unknown;
}

export function AttendeeCard({ person, onPress, children }: AttendeeCardProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <Row gap="md">
        <Ornament>
          <Monogram name={person.name} size={52} />
        </Ornament>
        <Column grow>
          <Txt size="heading" weight="bold">
            {person.name}
          </Txt>
          <Txt size="small" colour="muted">
            {[person.organisation, t('badge.number', { number: person.badgeNumber })]
              .filter(Boolean)
              .join('\n')}
          </Txt>
        </Column>
        {onPress && <Icon name="chevron-right" colour="muted" />}
      </Row>
      {children}
    </Card>
  );
}
