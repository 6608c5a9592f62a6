import { checkInWindow, doorState } from '@brassard/domain/cme/checkIn';
import { useTranslation } from 'react-i18next';
import { Card } from '~/components/Card';
import { ActionButton } from '~/components/form/ActionButton';
import { Excerpt, TextColumn } from '~/components/largeText';
import { Row } from '~/components/Stack';
import { Tappable } from '~/components/Tappable';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';
import { useWorkshopsAhead } from './useWorkshopsAhead';

/** One card for each starred workshop whose door is open and not yet scanned. */
export function CheckInPrompt() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const go = useGo();
  const now = useNow();

  return useWorkshopsAhead(now)
    .filter((workshop) => doorState(workshop, now) === 'open')
    .map((workshop) => (
      <Card key={workshop.id} tone="green">
        <Row wrap>
          <TextColumn>
            <Tappable onPress={() => go('Session', { id: workshop.id })} style={{ paddingVertical: 2 }}>
              <Txt size="caption" weight="bold" colour="green">
                {t('cme.door.open', { closes: time.clock(checkInWindow(workshop).closesAt) })}
              </Txt>
              <Excerpt weight="bold" lines={2}>
                {workshop.title}
              </Excerpt>
            </Tappable>
          </TextColumn>
          <ActionButton
            label={t('cme.checkIn')}
            aria-label={t('cme.checkInTo', { title: workshop.title })}
            icon="qrcode-scan"
            tone="green"
            compact
            onPress={() => go('CheckIn', { sessionId: workshop.id })}
          />
        </Row>
      </Card>
    ));
}
