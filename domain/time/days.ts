import { toIso } from './clock';
import { DAY } from './durations';

export const addDays = (day: string, count: number): string =>
  toIso(Date.parse(day) + count * DAY).slice(0, 10);

/** Every day of the congress, or none before it is set up. */
export function congressDays({
  firstDay,
  lastDay,
}: {
  firstDay: string | null;
  lastDay: string | null;
}): string[] {
  if (!firstDay || !lastDay) return [];
  const length = (Date.parse(lastDay) - Date.parse(firstDay)) / DAY + 1;
  return Array.from({ length }, (_, index) => addDays(firstDay, index));
}
