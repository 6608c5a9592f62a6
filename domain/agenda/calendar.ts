import ical, { ICalEventStatus } from 'ical-generator';
import { MINUTE } from '../time/durations';

export interface CalendarEvent {
  id: string;
  summary: string;
  description: string;
  location: string;
  start: number;
  end: number;
  cancelled: boolean;
  url?: string;
}

/** The library escapes line breaks in an event's text, but lets through control characters that iCalendar forbids. */
const plain = (text: string) => text.replace(/(?![\r\n\t])\p{Cc}/gu, ' ');

/** UIDs stay the same and the sequence rises, so importing a later file updates the events already there. */
export const toCalendar = (name: string, events: readonly CalendarEvent[], now: number): string =>
  ical({
    name: name.replace(/\p{Cc}/gu, ' '),
    prodId: { company: 'Brassard', product: 'Agenda' },
    events: events.map(({ id, summary, description, location, start, end, cancelled, url }) => ({
      id: `${id}@brassard`,
      sequence: Math.floor(now / MINUTE),
      stamp: new Date(now),
      start: new Date(start),
      end: new Date(end),
      summary: plain(summary),
      description: plain(description) || null,
      location: plain(location) || null,
      status: cancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      url,
    })),
  }).toString();
