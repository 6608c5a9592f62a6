import type { Language } from '@brassard/domain/fields';
import { formatDay, formatDayRange, type DayStyle } from '@brassard/domain/time/formatDay';
import memoizeOne from 'memoize-one';
import { useTranslation } from 'react-i18next';
import { countryName, countryOptions } from './countries';
import { currentLanguage } from './i18n';

const formatsIn = memoizeOne((language: Language) => ({
  language,
  day: (day: string, style: DayStyle) => formatDay(day, style, language),
  dayRange: (firstDay: string, lastDay: string) => formatDayRange(firstDay, lastDay, language),
  // Hermes builds a native formatter for each call of `toLocaleString`.
  number: new Intl.NumberFormat(language).format,
  country: (code: string) => countryName(code, language),
  countryOptions: () => countryOptions(language),
}));

export type Format = ReturnType<typeof formatsIn>;

/** Days, numbers and countries in the user's language. Times of day come from the congress's `time`. */
export function useFormat(): Format {
  useTranslation();
  return formatsIn(currentLanguage());
}
