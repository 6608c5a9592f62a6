import type { Session } from '@brassard/domain/agenda/schemas';
import { checkInWindow, doorState } from '@brassard/domain/cme/checkIn';
import { standingAt } from '@brassard/domain/cme/pending';
import { useTranslation } from 'react-i18next';
import { Callout } from '~/components/Callout';
import { ActionButton } from '~/components/form/ActionButton';
import { Column } from '~/components/Stack';
import { Txt } from '~/components/Txt';
import { useGo } from '~/navigation/hooks';
import { useCme } from '~/store/api/cme';
import { useCongress } from '~/store/api/congress';
import { useNow } from '~/store/useNow';

const TONES = { confirmed: 'green', pending: 'amber', rejected: 'muted' } as const;

/** Shows nothing for a session that is not a workshop. */
export const CheckInButton = ({ session }: { session: Session }) =>
  session.isWorkshop && <Door workshop={session} />;

function Door({ workshop }: { workshop: Session }) {
  const { t } = useTranslation();
  const { time } = useCongress();
  const go = useGo();
  const cme = useCme().data;
  const door = doorState(workshop, useNow());
  const { opensAt, closesAt } = checkInWindow(workshop);
  const status = cme && standingAt(workshop.id, cme);

  if (status) return <Callout tone={TONES[status]} title={t(`cme.standing.${status}`)} />;
  if (workshop.cancelled) return null;
  return (
    <Column gap="xs">
      <ActionButton
        label={t('cme.checkIn')}
        icon="qrcode-scan"
        tone="green"
        look={door === 'open' ? 'filled' : 'outlined'}
        onPress={() => go('CheckIn', { sessionId: workshop.id })}
      />
      <Txt size="caption" colour="muted" centred>
        {t(`cme.door.${door}`, { opens: time.clock(opensAt), closes: time.clock(closesAt) })}
      </Txt>
    </Column>
  );
}
