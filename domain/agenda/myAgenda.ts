import type { Meeting } from '../network/schemas';
import { toMillis } from '../time/clock';
import { overlapMinutes } from '../time/spans';
import { clashesWith, findClashes, type Clash, type Commitment } from './clashes';
import { otherRuns, type Programme } from './programme';
import { MAX_KEPT_CLASHES } from './limits';
import type { AgendaItem, KeptClashes, Session } from './schemas';

interface EntryFields {
  id: string;
  start: number;
  end: number;
  place: string;
  stageId: string | null;
  hallId: string | null;
  cancelled: boolean;
}

export interface SessionEntry extends EntryFields {
  kind: 'session';
  title: string;
  session: Session;
  keptClashes: KeptClashes;
}

export interface MeetingEntry extends EntryFields {
  kind: 'meeting';
  /** The other person's name. */
  title: string;
  personId: string;
}

export type AgendaEntry = SessionEntry | MeetingEntry;

export interface MyAgenda {
  /** Starred sessions and accepted meetings, by start time. */
  entries: AgendaEntry[];
  clashes: Clash<AgendaEntry>[];
}

const sessionEntry = (
  programme: Programme,
  session: Session,
  keptClashes: KeptClashes = [],
): SessionEntry => ({
  kind: 'session',
  id: session.id,
  title: session.title,
  start: toMillis(session.start),
  end: toMillis(session.end),
  place: programme.stageOf(session)?.name ?? '',
  stageId: session.stageId,
  hallId: programme.hallOf(session)?.id ?? null,
  cancelled: session.cancelled,
  session,
  keptClashes,
});

export const meetingEntry = (meeting: Meeting & { end: string }): MeetingEntry => ({
  kind: 'meeting',
  id: meeting.id,
  title: meeting.person.name ?? '',
  personId: meeting.person.id,
  start: toMillis(meeting.start),
  end: toMillis(meeting.end),
  place: meeting.place,
  stageId: null,
  hallId: meeting.hallId,
  cancelled: false,
});

export function buildMyAgenda(
  programme: Programme,
  stars: readonly Pick<AgendaItem, 'sessionId' | 'keptClashes'>[],
  meetings: readonly MeetingEntry[],
): MyAgenda {
  const starred = stars.flatMap(({ sessionId, keptClashes }) => {
    const session = programme.session(sessionId);
    return session ? sessionEntry(programme, session, keptClashes) : [];
  });
  const entries = [...starred, ...meetings].sort((a, b) => a.start - b.start || a.end - b.end);
  return { entries, clashes: findClashes(entries) };
}

const accepts = (entry: AgendaEntry, other: AgendaEntry, overlap: number) =>
  entry.kind === 'meeting' ||
  entry.keptClashes.some(({ withId, minutes }) => withId === other.id && minutes >= overlap);

/** Whether the delegate chose to keep both. Taking either star away forgets the choice. */
export const isKept = ({ first, second, minutes }: Clash<AgendaEntry>): boolean =>
  accepts(first, second, minutes) && accepts(second, first, minutes);

/** The clashes that still want a decision: those to come, and any on the day that the delegate is looking at. */
export const openClashes = (
  { clashes }: MyAgenda,
  { time }: Programme,
  now: number,
  day?: string,
): Clash<AgendaEntry>[] =>
  clashes.filter(
    (clash) =>
      !isKept(clash) &&
      (Math.min(clash.first.end, clash.second.end) > now || time.programmeDay(clash.second.start) === day),
  );

/** `would` is for a session that is not in the agenda. */
export function clashMarkOf(item: Commitment, { entries }: MyAgenda): 'open' | 'kept' | 'would' | undefined {
  const own = entries.find(({ id }) => id === item.id);
  const others = clashesWith(item, entries);
  if (others.length === 0) return undefined;
  if (!own) return 'would';
  return others.every((other) => isKept({ first: own, second: other, minutes: overlapMinutes(own, other) }))
    ? 'kept'
    : 'open';
}

/** What each star of a clash records when both are kept. */
export function keepingBoth({
  first,
  second,
  minutes,
}: Clash<AgendaEntry>): { entry: SessionEntry; keptClashes: KeptClashes }[] {
  function record(entry: AgendaEntry, { id: withId }: AgendaEntry) {
    if (entry.kind === 'meeting') return [];
    const others = entry.keptClashes.filter((kept) => kept.withId !== withId);
    return [{ entry, keptClashes: [...others, { withId, minutes }].slice(-MAX_KEPT_CLASHES) }];
  }
  return [...record(first, second), ...record(second, first)];
}

/** The other runs of a session that are still to come, and would clash with nothing once this one is dropped. */
export function freeRuns(
  programme: Programme,
  session: Session,
  entries: readonly AgendaEntry[],
  now: number,
): Session[] {
  const rest = entries.filter(({ id }) => id !== session.id);
  return otherRuns(programme, session).filter(
    (run) => toMillis(run.start) > now && clashesWith(run, rest).length === 0,
  );
}
