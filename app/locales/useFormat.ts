import type { Language } from '@brassard/domain/fields';
import { formatDay, formatDayRange, type DayStyle } from '@brassard/domain/time/formatDay';
import memoizeOne from 'memoize-one';
import { countryName, countryOptions } from './countries';
import { useLanguage } from './useLanguage';

// Hermes builds a native formatter for each call of `toLocaleString`.
const numberFormat = memoizeOne((language: Language) => new Intl.NumberFormat(language));

const formatsIn = memoizeOne((language: Language) => ({
  language,
  day: (day: string, style: DayStyle) => formatDay(day, style, language),
  dayRange: (firstDay: string, lastDay: string) => formatDayRange(firstDay, lastDay, language),
  number: (value: number) => numberFormat(language).format(value),
  country: (code: string) => countryName(code, language),
  countryOptions: () => countryOptions(language),
}));

export type Format = ReturnType<typeof formatsIn>;

/** Days, numbers and countries in the user's language. Times of day come from the congress's `time`. */
export const useFormat = (): Format => formatsIn(useLanguage());
