import { remembered } from '../remembered';
import { toIso, toMillis, type Instant } from './clock';
import { DAY, HOUR, MINUTE } from './durations';
import { zoneNamed } from './zones';

/** A session that starts before this hour belongs to the evening before. */
export const PROGRAMME_DAY_START_HOUR = 5;

/** Clocks change only on a quarter of an hour, so one look-up serves that whole quarter. */
export const OFFSET_STEP = 15 * MINUTE;

/** From `start` until just before `end`, the venue is this many minutes east of UTC. */
export interface OffsetPeriod {
  start: string;
  end: string;
  minutes: number;
}

export interface VenueTime {
  timeZone: string;
  /** Minutes east of UTC at that instant. */
  offsetAt(instant: Instant): number;
  /** `HH:mm` on the venue's clocks. */
  clock(instant: Instant): string;
  minuteOfDay(instant: Instant): number;
  calendarDay(instant: Instant): string;
  programmeDay(instant: Instant): string;
  /** When the venue's clocks show `HH:mm` on that calendar day: the first time if twice, and after the jump if never. */
  instantAt(day: string, clock: string): number;
}

const twoDigits = (value: number) => String(value).padStart(2, '0');
const dayByNumber = remembered((dayNumber: number) => toIso(dayNumber * DAY).slice(0, 10));

export const formatMinuteOfDay = (minute: number): string =>
  `${twoDigits(Math.floor(minute / 60) % 24)}:${twoDigits(minute % 60)}`;

function timeWith(timeZone: string, offsetOf: (millis: number) => number): VenueTime {
  const wallMillis = (instant: Instant) => {
    const millis = toMillis(instant);
    return millis + offsetOf(millis) * MINUTE;
  };
  const minuteOfDay = (instant: Instant) => Math.floor((((wallMillis(instant) % DAY) + DAY) % DAY) / MINUTE);

  return {
    timeZone,
    offsetAt: (instant) => offsetOf(toMillis(instant)),
    minuteOfDay,
    clock: (instant) => formatMinuteOfDay(minuteOfDay(instant)),
    calendarDay: (instant) => dayByNumber(Math.floor(wallMillis(instant) / DAY)),
    programmeDay: (instant) =>
      dayByNumber(Math.floor((wallMillis(instant) - PROGRAMME_DAY_START_HOUR * HOUR) / DAY)),
    instantAt(day, clock) {
      const wall = Date.parse(`${day}T${clock}Z`);
      const asBefore = wall - offsetOf(wall - DAY) * MINUTE;
      const asAfter = wall - offsetOf(wall + DAY) * MINUTE;
      return [asBefore, asAfter].find((instant) => wallMillis(instant) === wall) ?? asBefore;
    },
  };
}

/** By this system's own data on the zone. The same zone always gives the same object. */
export const venueTime = remembered((timeZone: string): VenueTime => {
  const zone = zoneNamed(timeZone);
  const offsetOfStep = remembered((step: number) => zone.offset(step * OFFSET_STEP));
  return timeWith(timeZone, (millis) => offsetOfStep(Math.floor(millis / OFFSET_STEP)));
});

/** By the server's offsets, as far as they reach. A phone's own data on zones is slow to load, and may be years old. */
export function congressTime(congress: { timeZone: string; utcOffsets?: OffsetPeriod[] }): VenueTime {
  const { timeZone, utcOffsets = [] } = congress;
  const known = utcOffsets.map(({ start, end, minutes }) => ({
    from: toMillis(start),
    to: toMillis(end),
    minutes,
  }));
  return timeWith(
    timeZone,
    (millis) =>
      known.find(({ from, to }) => from <= millis && millis < to)?.minutes ??
      venueTime(timeZone).offsetAt(millis),
  );
}
