import { DateTime } from 'luxon';
import type { Language } from '../fields';

// Not Luxon's stand-alone tokens, `ccc` and `LLL`: in French, Hermes on iOS can give null for them.
const PATTERNS = {
  /** Tue */
  weekday: 'EEE',
  /** Tuesday */
  weekdayLong: 'EEEE',
  /** 11 May */
  dayMonth: 'd MMM',
  /** Tue 11 May */
  short: 'EEE d MMM',
  /** Tuesday 11 May */
  long: 'EEEE d MMMM',
  /** 11 May 2027 */
  withYear: 'd MMMM yyyy',
  /** May 2027 */
  month: 'MMMM yyyy',
};
export type DayStyle = keyof typeof PATTERNS;

const formatted = new Map<string, string>();

/** `day` is `YYYY-MM-DD`. */
export function formatDay(day: string, style: DayStyle, locale: Language): string {
  const key = `${day} ${style} ${locale}`;
  const text = formatted.get(key) ?? DateTime.fromISO(day, { zone: 'utc', locale }).toFormat(PATTERNS[style]);
  formatted.set(key, text);
  return text;
}

/** "10–13 May 2027", naming the month twice only when it changes. */
export function formatDayRange(firstDay: string, lastDay: string, locale: Language): string {
  const last = formatDay(lastDay, 'withYear', locale);
  if (firstDay === lastDay) return last;
  return firstDay.slice(0, 7) === lastDay.slice(0, 7)
    ? `${Number(firstDay.slice(8))}–${last}`
    : `${formatDay(firstDay, 'withYear', locale).replace(` ${lastDay.slice(0, 4)}`, '')} – ${last}`;
}
