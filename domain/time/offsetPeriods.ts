import { toIso } from './clock';
import { DAY } from './durations';
import { OFFSET_STEP, venueTime, type OffsetPeriod } from './venueTime';

const DAYS_AROUND = 400;

/** A zone's offsets for more than a year on each side of a day. */
export function offsetPeriods(timeZone: string, day: string): OffsetPeriod[] {
  const { offsetAt } = venueTime(timeZone);
  const periods: OffsetPeriod[] = [];
  const last = Date.parse(day) + DAYS_AROUND * DAY;
  for (let start = Date.parse(day) - DAYS_AROUND * DAY, end = start; end < last; start = end) {
    const minutes = offsetAt(start);
    while (end < last && offsetAt(end + DAY) === minutes) end += DAY;
    do end += OFFSET_STEP;
    while (end < last && offsetAt(end) === minutes);
    periods.push({ start: toIso(start), end: toIso(end), minutes });
  }
  return periods;
}
