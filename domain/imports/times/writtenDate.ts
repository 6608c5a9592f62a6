import { Info } from 'luxon';
import { LANGUAGES } from '../../fields';
import { fold } from '../../text/fold';

/** A date as a cell gives it, before the file's order and the congress's days have settled what it means. */
export type WrittenDate =
  | { form: 'calendar'; year?: number; month: number; day: number }
  | { form: 'eitherOrder'; year?: number; first: number; second: number }
  | { form: 'weekday'; weekday: number }
  | { form: 'congressDay'; position: number };

/** Each name, and each of its abbreviations, with its number from 1. "Jui" could be two months, so it is none. */
function numberedNames(namesIn: (locale: string) => string[]): Map<string, number> {
  const numbers = new Map<string, number>();
  for (const locale of LANGUAGES) {
    namesIn(locale)
      .map(fold)
      .forEach((name, index) => {
        for (let length = 3; length <= name.length; length++) numbers.set(name.slice(0, length), index + 1);
      });
  }
  numbers.delete('jui');
  return numbers;
}
const MONTHS = numberedNames((locale) => Info.months('long', { locale }));
const WEEKDAYS = numberedNames((locale) => Info.weekdays('long', { locale }));

const FILLER = new Set(['st', 'nd', 'rd', 'th', 'er', 'of', 'the', 'le', 'at', 'a', '年', '月', '日']);
const isYear = (token = '') => /^\d{4}$/.test(token);
const isShortNumber = (token = '') => /^\d{1,2}$/.test(token);
const fullYear = (token?: string) => (token ? Number(token) + (isYear(token) ? 0 : 2000) : undefined);

function fromParts(parts: string[]): WrittenDate | undefined {
  const [first = '', second = '', third] = parts;
  if (parts.length > 3 || (third && !isYear(third) && !isShortNumber(third))) return undefined;
  if (isYear(first)) {
    const month = MONTHS.get(second) ?? Number(second);
    return month && isShortNumber(third)
      ? { form: 'calendar', year: Number(first), month, day: Number(third) }
      : undefined;
  }
  const year = fullYear(third);
  if (isShortNumber(first) && isShortNumber(second)) {
    return { form: 'eitherOrder', year, first: Number(first), second: Number(second) };
  }
  const month = MONTHS.get(first) ?? MONTHS.get(second);
  const day = [first, second].find(isShortNumber);
  return month && day ? { form: 'calendar', year, month, day: Number(day) } : undefined;
}

/** Takes folded text. */
export function parseDate(text: string): WrittenDate | undefined {
  const spelledOut = text.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3');
  const tokens = (spelledOut.match(/\d+|\p{L}+|:/gu) ?? []).filter((token) => !FILLER.has(token));
  const [first = '', ...rest] = tokens;
  if (/^(day|jour)$/.test(first) && rest.length === 1)
    return { form: 'congressDay', position: Number(rest[0]) };

  // "Mar" is March, unless a month follows: then it is the French for Tuesday.
  const weekday =
    MONTHS.has(first) && rest.length < 3 && !rest.some((token) => MONTHS.has(token))
      ? undefined
      : WEEKDAYS.get(first);
  if (!weekday) return fromParts(tokens);
  return rest.length === 0 ? { form: 'weekday', weekday } : fromParts(rest);
}
