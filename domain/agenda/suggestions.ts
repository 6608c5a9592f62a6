import { toIso } from '../time/clock';
import { clashesWith } from './clashes';
import type { AgendaEntry } from './myAgenda';
import { areRunsOfOne, type Programme } from './programme';
import type { Session } from './schemas';

const MOST_SUGGESTIONS = 6;

/** The next sessions in these tracks that fit around the agenda. One that runs twice is offered once, or not at all if planned. */
export function suggestSessions(
  { sessions }: Programme,
  entries: readonly AgendaEntry[],
  trackIds: readonly string[],
  now: number,
): Session[] {
  const from = toIso(now);
  const tracks = new Set<string | null>(trackIds);
  const planned = entries.flatMap((entry) =>
    entry.kind === 'session' && !entry.cancelled ? entry.session : [],
  );
  const suggested: Session[] = [];
  for (const session of sessions) {
    if (session.start <= from || !tracks.has(session.trackId)) continue;
    if (clashesWith(session, entries).length > 0) continue;
    if ([...planned, ...suggested].some((other) => areRunsOfOne(session, other))) continue;
    if (suggested.push(session) === MOST_SUGGESTIONS) break;
  }
  return suggested;
}
