import type { Language } from '../fields';
import { formatDayRange } from '../time/formatDay';
import type { CongressSummary } from './schemas';

/** Empty before the congress is set up. */
export const formatCongressDates = ({ firstDay, lastDay }: CongressSummary, language: Language): string =>
  firstDay && lastDay ? formatDayRange(firstDay, lastDay, language) : '';
