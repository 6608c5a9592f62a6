import { toIso } from '../time/clock';
import { HOUR, MINUTE } from '../time/durations';
import type { AgendaEntry } from './myAgenda';
import type { Session } from './schemas';

/** Anything shorter is a changeover, not free time. */
const SHORTEST_FREE_GAP = 20 * MINUTE;
/** No walk inside one convention centre takes longer. */
const LONGEST_WALK = HOUR;

export interface Gap {
  start: number;
  end: number;
}

/** The free time between one day's entries, which come by start time. With `from`, all that is left before the last. */
export function freeGaps(entries: readonly AgendaEntry[], from?: number): Gap[] {
  const gaps: Gap[] = [];
  let busyUntil = from;
  for (const { start, end, cancelled } of entries) {
    if (cancelled) continue;
    if (busyUntil !== undefined && start - busyUntil >= SHORTEST_FREE_GAP)
      gaps.push({ start: busyUntil, end: start });
    busyUntil = Math.max(busyUntil ?? end, end);
  }
  return gaps;
}

/** Sessions in these tracks that lie wholly inside the gap and have not begun. */
export function sessionsThatFit(
  gap: Gap,
  sessions: readonly Session[],
  trackIds: readonly string[],
  now: number,
): Session[] {
  const [from, until] = [toIso(Math.max(gap.start, now)), toIso(gap.end)];
  const tracks = new Set<string | null>(trackIds);
  return sessions.filter(({ start, end, trackId }) => tracks.has(trackId) && start >= from && end <= until);
}

export interface TightWalk {
  walkMinutes: number;
  gapMinutes: number;
}

/** By the id of the entry that would be reached late: each walk that takes longer than the gap before it. */
export function tightWalks(
  entries: readonly AgendaEntry[],
  minutesOnFoot: (from: AgendaEntry, to: AgendaEntry) => number | null,
): Map<string, TightWalk> {
  const held = entries.filter(({ cancelled }) => !cancelled);
  const walks = new Map<string, TightWalk>();
  for (const to of held) {
    const ended = held.filter(({ end }) => end <= to.start && to.start - end < LONGEST_WALK);
    // After a clash the delegate could be coming from either side of it.
    const lastStart = Math.max(...ended.map(({ start }) => start));
    let worst = 0;
    for (const from of ended.filter(({ end }) => end > lastStart)) {
      const walkMinutes = minutesOnFoot(from, to) ?? 0;
      const gapMinutes = Math.floor((to.start - from.end) / MINUTE);
      if (walkMinutes - gapMinutes <= worst) continue;
      worst = walkMinutes - gapMinutes;
      walks.set(to.id, { walkMinutes, gapMinutes });
    }
  }
  return walks;
}
