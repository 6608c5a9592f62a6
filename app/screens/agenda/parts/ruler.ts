import { ticksWithin, type TimeScale } from '@brassard/domain/agenda/timeline';
import type { VenueTime } from '@brassard/domain/time/venueTime';
import type { Ruler } from '~/components/agenda/TimeRuler';

export function rulerOf(scale: TimeScale, time: VenueTime, now: number, step?: number): Ruler {
  const markAt = (instant: number) => ({ top: scale.offsetOf(instant), clock: time.clock(instant) });
  return {
    ticks: ticksWithin(scale, time, step).map(markAt),
    now: scale.start <= now && now <= scale.end ? markAt(now) : undefined,
  };
}
