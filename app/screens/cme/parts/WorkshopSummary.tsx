import type { Session } from '@brassard/domain/agenda/schemas';
import { checkInWindow } from '@brassard/domain/cme/checkIn';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { IconTile } from '~/components/IconTile';
import { Column, Row } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useCongress } from '~/store/api/congress';
import { useMoment } from './useMoment';

interface WorkshopSummaryProps extends PropsWithChildren {
  workshop: Pick<Session, 'title' | 'start' | 'checkInWindowMin'>;
}

export function WorkshopSummary({ workshop, children }: WorkshopSummaryProps) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const moment = useMoment();
  const { opensAt, closesAt } = checkInWindow(workshop);
  return (
    <Card>
      <Row gap="md">
        <IconTile icon="school-outline" />
        <Column grow>
          <Txt weight="bold" numberOfLines={4}>
            {workshop.title}
          </Txt>
          <Txt size="small" colour="muted">
            {t('cme.window', { opens: moment(opensAt), closes: time.clock(closesAt) })}
          </Txt>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
