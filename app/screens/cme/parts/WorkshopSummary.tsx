import type { Session } from '@brassard/domain/agenda/schemas';
import type { PropsWithChildren } from 'react';
import { Card } from '~/components/Card';
import { IconTile } from '~/components/IconTile';
import { Ornament } from '~/components/largeText';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { DeviceTimeNote } from '../../agenda/parts/DeviceTimeNote';
import { useDoorHours } from './useDoorHours';

interface WorkshopSummaryProps extends PropsWithChildren {
  workshop: Pick<Session, 'title' | 'start' | 'checkInWindowMin'>;
}

export function WorkshopSummary({ workshop, children }: WorkshopSummaryProps) {
  const doorHours = useDoorHours();
  return (
    <Card>
      <Row gap="md">
        <Ornament>
          <IconTile icon="school-outline" />
        </Ornament>
        <Column grow>
          <Txt weight="bold">{workshop.title}</Txt>
          <Txt size="small" colour="muted">
            {doorHours(workshop)}
          </Txt>
          <DeviceTimeNote asDifference at={workshop.start} />
        </Column>
      </Row>
      {children}
    </Card>
  );
}
