import { checkInWindow } from '@brassard/domain/cme/checkIn';
import { dotted } from '@brassard/domain/text/dotted';
import { useTranslation } from 'react-i18next';
import { useWhen } from '~/screens/useWhen';
import { useCongress } from '~/store/api/congress';

/** "Check-in 09:30–10:15 · Today". */
export function useDoorHours() {
  const { t } = useTranslation();
  const { time } = useCongress();
  const { day } = useWhen();
  return (workshop: Parameters<typeof checkInWindow>[0]): string => {
    const { opensAt, closesAt } = checkInWindow(workshop);
    const hours = t('cme.window', { opens: time.clock(opensAt), closes: time.clock(closesAt) });
    return dotted(hours, day(time.calendarDay(opensAt)));
  };
}
