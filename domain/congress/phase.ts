import { DAY } from '../time/durations';

type CongressPhase =
  | { name: 'undated' | 'after' }
  | { name: 'before'; daysToGo: number }
  | { name: 'during'; dayNumber: number };

export function congressPhase(days: string[], today: string): CongressPhase {
  const [firstDay] = days;
  if (!firstDay) return { name: 'undated' };
  if (today < firstDay) return { name: 'before', daysToGo: (Date.parse(firstDay) - Date.parse(today)) / DAY };
  return days.includes(today) ? { name: 'during', dayNumber: days.indexOf(today) + 1 } : { name: 'after' };
}
