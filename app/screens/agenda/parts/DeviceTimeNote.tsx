import type { Instant } from '@brassard/domain/time/clock';
import { formatMinuteOfDay } from '@brassard/domain/time/venueTime';
import { Txt, type TxtProps } from '~/components/Txt';
import { useWords } from './useWords';

interface DeviceTimeNoteProps extends TxtProps {
  at: Instant;
  /** For a list of times: says how far the phone is off, and not what it shows at that instant. */
  asDifference?: boolean;
}

/** How far the phone's clock is ahead of the venue's at that instant. */
export const useMinutesAhead = (at: Instant): number =>
  -new Date(at).getTimezoneOffset() - useWords().time.offsetAt(at);

/** Shows nothing when the phone's clock and the venue's agree at that instant. */
export function DeviceTimeNote({ at, asDifference, ...text }: DeviceTimeNoteProps) {
  const { t, duration } = useWords();
  const onPhone = new Date(at);
  const minutesAhead = useMinutesAhead(at);
  if (minutesAhead === 0) return null;
  return (
    <Txt size={asDifference ? 'caption' : 'small'} colour="muted" {...text}>
      {asDifference
        ? t(minutesAhead > 0 ? 'agenda.deviceTime.ahead' : 'agenda.deviceTime.behind', {
            duration: duration(Math.abs(minutesAhead)),
          })
        : t('agenda.deviceTime.at', {
            time: formatMinuteOfDay(onPhone.getHours() * 60 + onPhone.getMinutes()),
          })}
    </Txt>
  );
}
