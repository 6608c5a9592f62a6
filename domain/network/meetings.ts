import type { CongressSummary } from '../congress/schemas';
import { toIso, toMillis, type Instant } from '../time/clock';
import { congressDays } from '../time/days';
import { MINUTE } from '../time/durations';
import { overlaps, type Span } from '../time/spans';
import { congressTime } from '../time/venueTime';
import type { AnswerVerdict } from './connections';
import { drawLot, seedOf } from './lots';
import type { Answer, Meeting } from './schemas';

export type MeetingRecord = Omit<Meeting, 'person'>;
type Calendar = Pick<CongressSummary, 'timeZone' | 'firstDay' | 'lastDay'>;
type Slot = { start: Instant; durationMin: number };

const MEETING_HOURS = { from: '07:00', to: '20:00' };
/** Suggestions fall outside these hours only when there are too few within them. */
const USUAL_HOURS = { from: '09:00', to: '18:00' };
const START_STEP = 15 * MINUTE;
const SUGGESTIONS = 4;

export const meetingSpan = ({ start, durationMin }: Slot) => ({
  start: toIso(start),
  end: toIso(toMillis(start) + durationMin * MINUTE),
});

export const isOver = (slot: Slot, now: number): boolean => toMillis(meetingSpan(slot).end) <= now;

export const isLive = ({ status }: Pick<Meeting, 'status'>): boolean =>
  status === 'requested' || status === 'accepted';

export const otherAttendee = ({ organiserId, inviteeId }: MeetingRecord, viewerId: string): string =>
  organiserId === viewerId ? inviteeId : organiserId;

export const awaitsAnswerFrom = (meeting: MeetingRecord, delegateId: string, now: number): boolean =>
  meeting.status === 'requested' && meeting.inviteeId === delegateId && !isOver(meeting, now);

type TimeProblem = 'outside_congress' | 'outside_hours' | 'in_the_past';

export function meetingTimeProblem(slot: Slot, congress: Calendar, now: number): TimeProblem | null {
  const time = congressTime(congress);
  const start = toMillis(slot.start);
  const day = time.calendarDay(start);
  if (!congressDays(congress).includes(day)) return 'outside_congress';
  const tooEarly = start < time.instantAt(day, MEETING_HOURS.from);
  const tooLate = start + slot.durationMin * MINUTE > time.instantAt(day, MEETING_HOURS.to);
  if (tooEarly || tooLate) return 'outside_hours';
  return start < now ? 'in_the_past' : null;
}

/** Each quarter of an hour at which a meeting of this length can still start that day. */
export function possibleStarts(day: string, durationMin: number, congress: Calendar, now: number): number[] {
  if (!congressDays(congress).includes(day)) return [];
  const time = congressTime(congress);
  const last = time.instantAt(day, MEETING_HOURS.to) - durationMin * MINUTE;
  const starts = [];
  for (let start = time.instantAt(day, MEETING_HOURS.from); start <= last; start += START_STEP) {
    if (start >= now) starts.push(start);
  }
  return starts;
}

interface SuggestionInput {
  day: string;
  durationMin: number;
  /** The accepted meetings of both people, and the asker's starred sessions. */
  busy: Span[];
  /** Decides which of the free times are offered. The asker must not know it. */
  secret: string;
}

/** A few free times, drawn by lot, so that a time which is not offered says little of anyone's plans. */
export function suggestStarts(input: SuggestionInput, congress: Calendar, now: number): string[] {
  const { day, durationMin, busy, secret } = input;
  const time = congressTime(congress);
  const seed = seedOf(secret);
  const free = possibleStarts(day, durationMin, congress, now + START_STEP)
    .map((start) => {
      const span = meetingSpan({ start, durationMin });
      const usual = time.clock(start) >= USUAL_HOURS.from && time.clock(span.end) <= USUAL_HOURS.to;
      return { ...span, usual, lot: drawLot(seed, start / MINUTE) };
    })
    .filter((slot) => !busy.some((span) => overlaps(slot, span)))
    .sort((a, b) => Number(b.usual) - Number(a.usual) || a.lot - b.lot);

  const chosen: typeof free = [];
  for (const slot of free) {
    if (chosen.length < SUGGESTIONS && !chosen.some((other) => overlaps(slot, other))) chosen.push(slot);
  }
  return chosen.map(({ start }) => start).sort();
}

/** Only the invitee accepts or declines. The organiser cancels, and so may an invitee who has accepted. */
export function judgeMeetingAnswer(
  meeting: MeetingRecord,
  actorId: string,
  answer: Answer,
  now: number,
): AnswerVerdict {
  const isOrganiser = meeting.organiserId === actorId;
  if (isOrganiser && answer !== 'cancelled') return 'notYours';
  if (meeting.status === answer) return 'unchanged';
  if (answer === 'accepted' && isOver(meeting, now)) return 'tooLate';
  if (answer !== 'cancelled') return meeting.status === 'requested' ? 'allowed' : 'tooLate';
  if (!isLive(meeting)) return 'tooLate';
  return isOrganiser || meeting.status === 'accepted' ? 'allowed' : 'notYours';
}

export const MEETING_GROUPS = ['toAnswer', 'accepted', 'requested', 'past', 'declined', 'cancelled'] as const;

export function groupOf(
  meeting: MeetingRecord,
  viewerId: string,
  now: number,
): (typeof MEETING_GROUPS)[number] {
  if (awaitsAnswerFrom(meeting, viewerId, now)) return 'toAnswer';
  return isLive(meeting) && isOver(meeting, now) ? 'past' : meeting.status;
}
