import { IANAZone } from 'luxon';
import { remembered } from '../../remembered';
import { DAY, MINUTE } from '../../time/durations';
import { formatMinuteOfDay, venueTime, type VenueTime } from '../../time/venueTime';
import { problem, type Remark } from '../findings';

const OFFSET = /^(?:z|utc|gmt)? ?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/i;
/** Each of these knows the abbreviations of its own part of the world. */
const ENGLISH_LOCALES = ['en-US', 'en-GB', 'en-AU', 'en-IN', 'en-SG', 'en-ZA'];

const WINTER_AND_SUMMER = [Date.UTC(2026, 0), Date.UTC(2026, 6)];

const abbreviationsOf = remembered((timeZone: string) =>
  ENGLISH_LOCALES.flatMap((locale) =>
    WINTER_AND_SUMMER.map((season) =>
      IANAZone.create(timeZone).offsetName(season, { format: 'short', locale }),
    ),
  ),
);

const formatOffset = (minutes = 0) => (minutes < 0 ? 'UTC-' : 'UTC+') + formatMinuteOfDay(Math.abs(minutes));

/** `wall` is what the clocks show, counted as if it were UTC. */
export function instantIn(zone: VenueTime, wall: number): number | Remark {
  const midnight = wall - (wall % DAY);
  const before = zone.offsetAt(midnight - DAY);
  const after = zone.offsetAt(midnight + 2 * DAY);
  if (before === after) return wall - before * MINUTE;

  const [offset, another] = [before, after].filter(
    (candidate) => zone.offsetAt(wall - candidate * MINUTE) === candidate,
  );
  if (offset === undefined) return problem('skippedTime');
  if (another === undefined) return wall - offset * MINUTE;
  return problem('repeatedTime', { first: formatOffset(offset), second: formatOffset(another) });
}

/** Returns a function that turns a time on the clocks of a written zone, or else the venue's, into an instant. */
export function instantReader(timeZone: string): (wall: number, zone?: string) => number | Remark {
  const readerFor = remembered((written: string): ((wall: number) => number | Remark) => {
    const [isOffset, sign, hours = 0, minutes = 0] = OFFSET.exec(written) ?? [];
    if (isOffset)
      return (wall) => wall - (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes)) * MINUTE;
    if (written.includes('/') && IANAZone.isValidZone(written))
      return (wall) => instantIn(venueTime(written), wall);
    if (!written || abbreviationsOf(timeZone).includes(written.toUpperCase()))
      return (wall) => instantIn(venueTime(timeZone), wall);
    return () => problem('timeZone', { zone: written.toUpperCase() });
  });

  return (wall, zone = '') => readerFor(zone)(wall);
}
