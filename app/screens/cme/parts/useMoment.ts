import type { Instant } from '@brassard/domain/time/clock';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';

/** Words an instant in venue time, such as "Tue 12 May 09:45". */
export function useMoment(): (instant: Instant) => string {
  const { time } = useCongress();
  const format = useFormat();
  return (instant) => `${format.day(time.calendarDay(instant), 'short')} ${time.clock(instant)}`;
}
