import { DateTime } from 'luxon';
import { remembered } from '../remembered';
import { toIso, toMillis, type Instant } from './clock';
import { DAY, HOUR, MINUTE } from './durations';
import { zoneNamed } from './zones';

/** A session that starts before this hour belongs to the evening before. */
export const PROGRAMME_DAY_START_HOUR = 5;

/** Clocks change only on a quarter of an hour, so one look-up serves that whole quarter. */
const OFFSET_STEP = 15 * MINUTE;

export interface VenueTime {
  timeZone: string;
  /** Minutes east of UTC at that instant. */
  offsetAt(instant: Instant): number;
  /** `HH:mm` on the venue's clocks. */
  clock(instant: Instant): string;
  minuteOfDay(instant: Instant): number;
  calendarDay(instant: Instant): string;
  programmeDay(instant: Instant): string;
  /** When the venue's clocks show `HH:mm` on that calendar day. */
  instantAt(day: string, clock: string): number;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');
const dayByNumber = remembered((dayNumber: number) => toIso(dayNumber * DAY).slice(0, 10));

export const formatMinuteOfDay = (minute: number): string =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

/** The same zone always gives the same object. */
export const venueTime = remembered((timeZone: string): VenueTime => {
  const zone = zoneNamed(timeZone);
  const offsetOfStep = remembered((step: number) => zone.offset(step * OFFSET_STEP));
  const offsetAt = (instant: Instant) => offsetOfStep(Math.floor(toMillis(instant) / OFFSET_STEP));
  const wallMillis = (instant: Instant) => {
    const millis = toMillis(instant);
    return millis + offsetAt(millis) * MINUTE;
  };
  const minuteOfDay = (instant: Instant) => Math.floor((((wallMillis(instant) % DAY) + DAY) % DAY) / MINUTE);

  return {
    timeZone,
    offsetAt,
    minuteOfDay,
    clock: (instant) => formatMinuteOfDay(minuteOfDay(instant)),
    calendarDay: (instant) => dayByNumber(Math.floor(wallMillis(instant) / DAY)),
    programmeDay: (instant) =>
      dayByNumber(Math.floor((wallMillis(instant) - PROGRAMME_DAY_START_HOUR * HOUR) / DAY)),
    instantAt: (day, clock) => DateTime.fromISO(`${day}T${clock}`, { zone }).toMillis(),
  };
});
