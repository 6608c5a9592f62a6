import { fold } from '../../text/fold';
import { toIso } from '../../time/clock';
import { DAY, HOUR, MINUTE, SECOND } from '../../time/durations';
import { oneLine } from '../text';
import { parseDate, type WrittenDate } from './writtenDate';

/** What one cell says: a date, a time of day, or both. */
export interface WrittenTime {
  date?: WrittenDate;
  /** Milliseconds since midnight. */
  clock?: number;
  /** An offset such as "+02:00", or an abbreviation such as "z" or "cest". */
  zone?: string;
}

const LONGEST_TIME = 80;
const ZONE = String.raw`z|(?:utc|gmt)? ?[+-]\d{1,2}(?::?\d\d)?|utc|[a-z]{1,3}t`;
const CLOCK = new RegExp(
  String.raw`(?:^|[ ,@]|(?<=\d)t)(?<hour>\d{1,2})` +
    String.raw`(?<past>(?:[:.]| ?h ?)(?<minute>[0-5]\d)(?:[:.](?<second>[0-5]\d(?:\.\d+)?))?| ?h)?` +
    String.raw`(?: ?(?:(?<half>[ap])\.?(?: ?m\.?)?|h|hrs))?(?: ?\(?(?<zone>${ZONE})\)?)?$`,
);
/** "0930" and "0930Z", alone or after a date that has its year. */
const MILITARY_CLOCK = /(^|\d{4}.* )([01]\d|2[0-4]|\d)([0-5]\d)(?= ?(?:z|h|hrs)?$)/;
/** Days since the end of 1899, which a spreadsheet shows when a date has lost its format. */
const SERIAL_DATE = /^[3-7]\d{4}([.,]\d+)?$/;
const SERIAL_DATE_OF_1970 = 25_569;

function inUsualForm(text: string): string {
  if (SERIAL_DATE.test(text)) {
    const days = Number(text.replace(',', '.')) - SERIAL_DATE_OF_1970;
    const iso = toIso(Math.round((days * DAY) / MINUTE) * MINUTE).toLowerCase();
    return iso.slice(0, Number.isInteger(days) ? 10 : 16);
  }
  return text
    .replace('−', '-')
    .replace(/\b(12 )?(noon|midi)$/, '12:00')
    .replace(/\b(12 )?(midnight|minuit)$/, '24:00')
    .replace(MILITARY_CLOCK, '$1$2:$3');
}

function clockOf({ hour, minute = '0', second = '0', half }: Record<string, string | undefined>) {
  let hours = Number(hour);
  if (half === 'a' && hours > 12) return undefined;
  if (half && hours <= 12) hours = (hours % 12) + (half === 'p' ? 12 : 0);
  const clock = hours * HOUR + Number(minute) * MINUTE + Math.round(Number(second) * SECOND);
  return clock <= DAY ? clock : undefined;
}

/** "12.05" is a date in a column of dates, and a time anywhere else. */
const DOTTED_DATE = { date: /^\D*\d+\.\d+(\.\d+)?$/, time: /^\D*\d+\.\d+\.\d+$/ };

export function parseTime(cell: string, expected: 'date' | 'time'): WrittenTime | undefined {
  if (cell.length > LONGEST_TIME) return undefined;
  const text = inUsualForm(oneLine(fold(cell)));
  const found = CLOCK.exec(text);
  const parts = found?.groups;
  const isDottedDate = DOTTED_DATE[expected].test(text) && !text.endsWith('.00');
  if (!found || !(parts?.past || parts?.half) || isDottedDate) {
    const date = parseDate(text);
    return date && { date };
  }

  const clock = clockOf(parts);
  const before = text.slice(0, found.index);
  const date = parseDate(before);
  // Without a date, "09:00-10:00" is far likelier a range than a time with an offset.
  const isUnderstood = before ? date : !parts.zone?.trim().startsWith('-');
  return isUnderstood && clock !== undefined ? { date, clock, zone: parts.zone } : undefined;
}

const RANGE = /^(?!.*\dT\d)(?:from |de )?(.+?)(?: ?[-–—] ?| to | à )([^-–—]+)$/i;

/** "09:00–10:30", or "2–3.30 pm", whose start shares the end's half of the day. */
export function parseTimeRange(cell: string): [WrittenTime, WrittenTime] | undefined {
  const [, from = '', to = ''] = (cell.length <= LONGEST_TIME && RANGE.exec(oneLine(cell))) || [];
  const end = parseTime(to, 'time');
  if (end?.clock === undefined) return undefined;
  const { clock: endClock, zone } = end;

  const halves = /[ap]\.?m/i.test(to) ? ['pm', 'am'].map((half) => parseTime(`${from} ${half}`, 'time')) : [];
  const start =
    halves.find((time) => time?.clock !== undefined && (endClock - time.clock + DAY) % DAY <= DAY / 2) ??
    parseTime(from, 'time');
  return start && [{ ...start, zone: start.zone ?? zone }, end];
}
