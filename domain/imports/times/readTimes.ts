import type { CongressSummary } from '../../congress/schemas';
import { remembered } from '../../remembered';
import { toIso } from '../../time/clock';
import { addDays, congressDays } from '../../time/days';
import { DAY, HOUR, MINUTE } from '../../time/durations';
import { PROGRAMME_DAY_START_HOUR, venueTime } from '../../time/venueTime';
import { readMinutes } from '../cells/numbers';
import { isRemark, note, problem, type Remark } from '../findings';
import type { Column, DateOrder, ImportReport } from '../schemas';
import type { Row } from '../table/row';
import { congressCalendar } from './calendar';
import { timeGatherer, type GatheredTime, type RowTimes } from './timeCells';
import type { WrittenDate } from './writtenDate';
import { instantReader } from './zones';

/** From 11:00 to "1:00" is a forgotten PM, not a session that runs through the night. */
const LONGEST_NIGHT = 12 * HOUR;

const accept = <Value>(row: Row, column: Column, result: Value | Remark) =>
  isRemark(result) ? row.reject(column, result) : result;

/** Sets each row's `start` and `end`, and says in which order the file's dates were read. */
export function readTimes(
  rows: Row[],
  congress: CongressSummary,
  chosenOrder?: DateOrder,
): ImportReport['dateOrder'] {
  const venue = venueTime(congress.timeZone);
  const calendar = congressCalendar(congressDays(congress));
  const toInstant = instantReader(congress.timeZone);
  const gather = timeGatherer();
  const gathered = rows.map(gather).filter((times) => times !== undefined);

  const dates = new Set(gathered.flatMap(({ start, end }) => [start.date, end?.date]));
  const order = chosenOrder ?? calendar.orderOf([...dates].filter((date) => date !== undefined));
  const midnightOf = remembered((date: WrittenDate) => {
    const day = calendar.dayOf(date, order);
    if (isRemark(day)) return day;
    // An offset or the small hours can put a session on the date beside a congress day.
    return [-1, 0, 1].some((shift) => calendar.fits(addDays(day, shift)))
      ? Date.parse(day)
      : calendar.outside;
  });
  const isoOf = remembered(toIso);
  const isInCongress = (instant: number) =>
    calendar.fits(venue.programmeDay(instant)) || calendar.fits(venue.calendarDay(instant));

  function instantOf(row: Row, { date, clock, zone, dateColumn, clockColumn }: GatheredTime) {
    if (!date) return row.reject(dateColumn, problem('noDate'));
    const midnight = accept(row, dateColumn, midnightOf(date));
    if (midnight === undefined) return undefined;
    return accept(
      row,
      clockColumn,
      clock === undefined ? problem('noTime') : toInstant(midnight + clock, zone),
    );
  }

  function endOf({ row, start, end }: RowTimes, startsAt: number) {
    if (!end) {
      const minutes = accept(row, 'duration', readMinutes(row.text('duration'), row.heading('duration')));
      return minutes && startsAt + minutes * MINUTE;
    }
    if (end.date || end.clock === undefined) return instantOf(row, end);
    const isPastMidnight = end.clock + DAY - (start.clock ?? 0) < (end.clock === 0 ? DAY : LONGEST_NIGHT);
    const startsInVenueTime = venue.minuteOfDay(startsAt) * MINUTE === start.clock;
    return instantOf(row, {
      ...end,
      date: start.date,
      zone: end.zone || (startsInVenueTime ? '' : start.zone),
      clock: end.clock + (isPastMidnight ? DAY : 0),
    });
  }

  function read(times: RowTimes): undefined {
    const { row, start, end } = times;
    const startsAt = instantOf(row, start);
    if (startsAt === undefined) return;
    if (!isInCongress(startsAt)) return row.reject(start.dateColumn, calendar.outside);
    row.values.start = isoOf(startsAt);

    const endsAt = endOf(times, startsAt);
    if (endsAt === undefined) return;
    if (end && endsAt <= startsAt) {
      const shownStart = end.date || start.zone ? row.text(start.clockColumn) : venue.clock(startsAt);
      return row.reject(end.clockColumn, problem('endNotAfterStart', { start: shownStart }));
    }
    if (end && endsAt - startsAt > DAY && !isInCongress(endsAt))
      return row.reject(end.dateColumn, calendar.outside);
    row.values.end = isoOf(endsAt);

    if (venue.minuteOfDay(startsAt) < PROGRAMME_DAY_START_HOUR * 60) {
      row.note(start.clockColumn, note('atNight', { clock: venue.clock(startsAt) }));
    }
  }

  gathered.forEach(read);
  return order;
}
