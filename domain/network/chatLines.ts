import { toMillis } from '../time/clock';
import { MINUTE } from '../time/durations';
import type { VenueTime } from '../time/venueTime';
import { hasEarlier, stateOf, type Chat, type ShownMessage } from './chats';
import { isLive } from './meetings';
import type { Meeting } from './schemas';

/** Messages closer together than this, from one person and in one state, share one caption. */
const RUN_GAP = 5 * MINUTE;

type AskedMeeting = Meeting & { unsent?: boolean };
type Event = { key: string; at: string } & (
  { kind: 'message'; message: ShownMessage; endsRun: boolean } | { kind: 'meeting'; meeting: Meeting }
);
export type ChatLine = Event | { key: string; kind: 'day'; day: string } | { key: string; kind: 'unread' };

const continues = (message: ShownMessage, next: Event | undefined) =>
  next?.kind === 'message' &&
  next.message.senderId === message.senderId &&
  !next.message.deleted &&
  stateOf(next.message) === stateOf(message) &&
  stateOf(message) !== 'failed' &&
  toMillis(next.at) - toMillis(message.sentAt) < RUN_GAP;

/** Messages keep the server's order, and a meeting goes where it was asked for. */
function eventsOf(chat: Chat, meetings: AskedMeeting[]): Event[] {
  const events = [...chat.messages, ...(chat.unsent ?? [])].map((message): Event => ({
    kind: 'message',
    key: message.id,
    at: message.sentAt,
    message,
    endsRun: true,
  }));
  for (const meeting of meetings) {
    if (meeting.person.id !== chat.person.id || !isLive(meeting)) continue;
    // What is still unsent follows all that the server holds, however slow the phone's clock.
    const waiting = meeting.unsent ? undefined : chat.unsent?.[0]?.id;
    const later = events.findIndex(({ key, at }) => at > meeting.requestedAt || key === waiting);
    const place = later < 0 ? events.length : later;
    if (place === 0 && hasEarlier(chat)) continue;
    events.splice(place, 0, { kind: 'meeting', key: meeting.id, at: meeting.requestedAt, meeting });
  }
  return events;
}

/** What a chat shows from top to bottom: day headings, messages, meetings and where the unread part begins. */
export function chatLines(
  chat: Chat,
  meetings: AskedMeeting[],
  time: VenueTime,
  firstUnreadId?: string,
): ChatLine[] {
  const lines: ChatLine[] = [];
  let lastDay = '';
  eventsOf(chat, meetings).forEach((event, index, events) => {
    const day = time.calendarDay(event.at);
    if (day > lastDay) lines.push({ kind: 'day', key: day, day: (lastDay = day) });
    if (event.key === firstUnreadId) lines.push({ kind: 'unread', key: 'unread' });
    const isInRun = event.kind === 'message' && continues(event.message, events[index + 1]);
    lines.push(isInRun ? { ...event, endsRun: false } : event);
  });
  return lines;
}
