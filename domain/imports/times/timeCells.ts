import { remembered } from '../../remembered';
import { problem } from '../findings';
import type { Column } from '../schemas';
import type { Row } from '../table/row';
import { parseTime, parseTimeRange, type WrittenTime } from './writtenTime';

/** A start or an end, with the columns that its parts came from. */
export interface GatheredTime extends WrittenTime {
  dateColumn: Column;
  clockColumn: Column;
}

export interface RowTimes {
  row: Row;
  start: GatheredTime;
  /** Absent when the row gives a duration instead. */
  end?: GatheredTime;
}

const ZONE_IN_HEADING =
  /(?:utc|gmt|UTC|GMT|Utc)(?: ?[+-][\d:]+)?|(?<=\()([A-Z]{1,3}T|[A-Z][a-z]+\/[\w/]+)(?=\))/;

/** Returns a function that gathers a row's start and end from however many columns they are spread over. */
export function timeGatherer(): (row: Row) => RowTimes | undefined {
  // A programme has many rows and few distinct times.
  const asTime = remembered((text: string) => parseTime(text, 'time') ?? null);
  const asDate = remembered((text: string) => parseTime(text, 'date') ?? null);
  const asRange = remembered((text: string) => parseTimeRange(text) ?? null);
  const zoneInHeading = remembered((heading: string) => ZONE_IN_HEADING.exec(heading)?.[0] ?? '');

  function gather(
    row: Row,
    timeColumn: Column,
    dateColumn: Column,
    fromRange?: WrittenTime,
  ): GatheredTime | undefined {
    const timeText = row.text(timeColumn);
    const time = fromRange ?? (timeText ? asTime(timeText) : {});
    if (!time) return row.reject(timeColumn, problem('dateOrTime'));
    const dateText = time.date ? '' : row.text(dateColumn);
    const day = dateText ? asDate(dateText) : {};
    if (!day) return row.reject(dateColumn, problem('dateOrTime'));

    // Beside a column of times, the midnight that exports append to a bare date is no time at all.
    const clockColumn = row.has(timeColumn) && (timeText || !day.clock) ? timeColumn : dateColumn;
    if (!row.text(clockColumn)) return row.reject(clockColumn, problem('empty'));
    return {
      date: time.date ?? day.date,
      clock: clockColumn === timeColumn ? time.clock : day.clock,
      zone: time.zone ?? day.zone ?? (zoneInHeading(row.heading(clockColumn)) || row.text('time_zone')),
      dateColumn: time.date || !row.has(dateColumn) ? timeColumn : dateColumn,
      clockColumn,
    };
  }

  return (row) => {
    const times = row.text('time');
    const range = (times && asRange(times)) || undefined;
    const start =
      row.has('time') && asTime(row.text('start'))?.clock === undefined
        ? gather(row, 'time', row.text('start') ? 'start' : 'date', range?.[0])
        : gather(row, 'start', 'date');
    if (!start) return undefined;

    const hasEnd = row.text('end') || asDate(row.text('end_date'))?.clock;
    if (!hasEnd && !range && row.text('duration')) return { row, start };
    if (!hasEnd && !range && !row.has('end') && !row.has('end_date')) {
      return row.has('duration')
        ? row.reject('duration', problem('empty'))
        : row.reject('time', problem('noEnd'));
    }
    const end = !hasEnd && range ? gather(row, 'time', 'end_date', range[1]) : gather(row, 'end', 'end_date');
    return end && { row, start, end };
  };
}
