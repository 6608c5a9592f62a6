import type { IndexedCongress } from '../congress/indexCongress';
import type { Hall, Stage, Track } from '../congress/schemas';
import type { VenueTime } from '../time/venueTime';
import type { Session } from './schemas';

export interface Programme {
  time: VenueTime;
  isPublished: boolean;
  /** Every session that takes place, by start time. */
  sessions: Session[];
  /** The congress's days, and any other day that has a session. */
  days: string[];
  tracks: Track[];
  stages: Stage[];
  onDay(day: string): Session[];
  /** Finds cancelled sessions too. */
  session(id: string): Session | undefined;
  trackOf(session: Session): Track | undefined;
  stageOf(session: Session): Stage | undefined;
  hallOf(session: Session): Hall | undefined;
}

const NO_SESSIONS: Session[] = [];

export const byStart = (a: Session, b: Session): number =>
  a.start === b.start ? 0 : a.start < b.start ? -1 : 1;

/** Built once for each version of the programme. */
export function indexProgramme(all: readonly Session[], congress: IndexedCongress): Programme {
  const { time, track, stage, hall } = congress;
  const byId = new Map<string, Session>();
  for (const session of all) byId.set(session.id, session);
  const sessions = all.filter((session) => !session.cancelled).sort(byStart);

  const byDay = new Map<string, Session[]>();
  let sameDay: Session[] = [];
  let lastStart = '';
  for (const session of sessions) {
    if (session.start !== lastStart) {
      lastStart = session.start;
      const day = time.programmeDay(lastStart);
      byDay.set(day, (sameDay = byDay.get(day) ?? []));
    }
    sameDay.push(session);
  }

  return {
    time,
    isPublished: all.length > 0,
    sessions,
    days: [...new Set([...congress.days, ...byDay.keys()])].sort(),
    tracks: congress.tracks,
    stages: congress.stages,
    onDay: (day) => byDay.get(day) ?? NO_SESSIONS,
    session: (id) => byId.get(id),
    trackOf: ({ trackId }) => track(trackId),
    stageOf: ({ stageId }) => stage(stageId),
    hallOf: ({ stageId }) => hall(stage(stageId)?.hallId),
  };
}

/** Today during the congress, and otherwise the first day that has a session. */
export function openingDay({ days, sessions, time }: Programme, now: number): string {
  const today = time.programmeDay(now);
  return days.includes(today) ? today : time.programmeDay(sessions[0]?.start ?? now);
}

export const sessionsOfSpeaker = ({ sessions }: Programme, name: string): Session[] =>
  sessions.filter(({ speakerNames }) => speakerNames.includes(name));

const speakersOf = ({ speakerNames }: Session) => [...speakerNames].sort().join(';');

export const areRunsOfOne = (a: Session, b: Session): boolean =>
  a.series && b.series ? a.series === b.series : a.title === b.title && speakersOf(a) === speakersOf(b);

export const otherRuns = ({ sessions }: Programme, session: Session): Session[] =>
  sessions.filter((other) => other.id !== session.id && areRunsOfOne(session, other));
