import type { Instant } from '@brassard/domain/time/clock';
import { useFormat } from '~/locales/useFormat';
import { useCongress } from '~/store/api/congress';

/** Words an instant as "Tue 11 May, 10:30", on the venue's clocks. */
export function useMoment(): (instant: Instant) => string {
  const format = useFormat();
  const { time } = useCongress();
  return (instant) => `${format.day(time.calendarDay(instant), 'short')}, ${time.clock(instant)}`;
}
