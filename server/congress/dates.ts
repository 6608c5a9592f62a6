import type { CongressSummary } from '@brassard/domain/congress/schemas';
import type { Language } from '@brassard/domain/fields';

/** Formats `YYYY-MM-DD` days, with the day before the month in English too. */
const dayFormat = (language: Language, dateStyle: 'medium' | 'long') =>
  new Intl.DateTimeFormat(language === 'en' ? 'en-GB' : language, { dateStyle, timeZone: 'UTC' });

export const formatDay = (day: string, language: Language, style: 'medium' | 'long' = 'long'): string =>
  dayFormat(language, style).format(Date.parse(day));

/** Such as "11–14 May 2037". Empty before the congress is set up. */
export const formatCongressDates = ({ firstDay, lastDay }: CongressSummary, language: Language): string =>
  firstDay && lastDay
    ? dayFormat(language, 'long').formatRange(Date.parse(firstDay), Date.parse(lastDay))
    : '';
