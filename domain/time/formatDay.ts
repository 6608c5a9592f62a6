import dayjs from 'dayjs';
import french from 'dayjs/locale/fr.js';
import type { Language } from '../fields';

// Day.js brings its own names. Luxon asks Intl for them, whose first use holds up a start.
const LOCALES = { en: 'en', fr: french };

const PATTERNS = {
  /** Tue */
  weekday: 'ddd',
  /** Tuesday */
  weekdayLong: 'dddd',
  /** 11 May */
  dayMonth: 'D MMM',
  /** Tue 11 May */
  short: 'ddd D MMM',
  /** Tuesday 11 May */
  long: 'dddd D MMMM',
  /** 11 May 2027 */
  withYear: 'D MMMM YYYY',
  /** May 2027 */
  month: 'MMMM YYYY',
};
export type DayStyle = keyof typeof PATTERNS;

const formatted = new Map<string, string>();

/** `day` is `YYYY-MM-DD`. */
export function formatDay(day: string, style: DayStyle, locale: Language): string {
  const key = `${day} ${style} ${locale}`;
  const text = formatted.get(key) ?? dayjs(day).locale(LOCALES[locale]).format(PATTERNS[style]);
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
