import type { Session } from '@brassard/domain/agenda/schemas';
import type { PropsWithChildren } from 'react';
import { Card } from '~/components/Card';
import { IconTile } from '~/components/IconTile';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useMoment } from './useMoment';

interface WorkshopSummaryProps extends PropsWithChildren {
  workshop: Pick<Session, 'title' | 'start' | 'checkInWindowMin'>;
}

export function WorkshopSummary({ workshop, children }: WorkshopSummaryProps) {
  const { doorHours } = useMoment();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="school-outline" />
        <Column grow>
          <Txt weight="bold" numberOfLines={4}>
            {workshop.title}
          </Txt>
          <Txt size="small" colour="muted">
            {doorHours(workshop)}
          </Txt>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
