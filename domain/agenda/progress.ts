import { toMillis } from '../time/clock';
import { MINUTE } from '../time/durations';
import type { Span } from '../time/spans';
import type { AgendaEntry } from './myAgenda';
import type { Programme } from './programme';

const ITEMS_ON_HOME = 3;

export type Progress = 'upcoming' | 'live' | 'finished';

export const progressOf = ({ start, end }: Span, now: number): Progress =>
  now < toMillis(start) ? 'upcoming' : now < toMillis(end) ? 'live' : 'finished';

export const minutesBetween = (from: number, to: number): number => Math.ceil((to - from) / MINUTE);

type ProgrammePhase = 'before' | 'during' | 'evening' | 'after';

/** The evening begins when the day's last session ends. */
export function programmePhase({ days, onDay, time }: Programme, now: number): ProgrammePhase {
  const today = time.programmeDay(now);
  if (days.every((day) => today < day)) return 'before';
  if (onDay(today).some((session) => progressOf(session, now) !== 'finished')) return 'during';
  return days.some((day) => today < day) ? 'evening' : 'after';
}

/** Today's next three entries, running ones included. Once today has none, those of the next day that has any. */
export function nextEntries(
  entries: readonly AgendaEntry[],
  { time }: Programme,
  now: number,
): AgendaEntry[] {
  const ahead = entries.filter(({ end, cancelled }) => end > now && !cancelled);
  const lastDay = time.programmeDay(Math.max(now, ahead[0]?.start ?? now));
  return ahead.filter(({ start }) => time.programmeDay(start) <= lastDay).slice(0, ITEMS_ON_HOME);
}
