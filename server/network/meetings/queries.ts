import { otherAttendee, type MeetingRecord } from '@brassard/domain/network/meetings';
import { meetingRequestSchema, type Meeting } from '@brassard/domain/network/schemas';
import type { Span } from '@brassard/domain/time/spans';
import type { Db } from '../../database/connect';
import { notFound } from '../../refusal';
import { withPeople } from '../people/queries';

const COLUMNS = [...Object.keys(meetingRequestSchema.shape), 'organiserId', 'status', 'requestedAt'];

export const selectMeetings = (db: Db) =>
  db('meetings')
    .join('delegates', 'delegates.id', 'inviteeId')
    .join('registrants', 'registrants.id', 'registrantId')
    .leftJoin('exhibitors', 'exhibitors.id', 'exhibitorId')
    .select<MeetingRecord[]>(
      ...COLUMNS.map((column) => `meetings.${column}`),
      'exhibitors.name as exhibitorName',
    );

export const selectOwnMeetings = (db: Db, delegateId: string) =>
  selectMeetings(db).whereRaw('? in ("organiserId", "inviteeId")', [delegateId]);

export const findOwnMeeting = (db: Db, delegateId: string, id: string) =>
  selectOwnMeetings(db, delegateId).where('meetings.id', id).first<MeetingRecord | undefined>();

export async function showMeeting(db: Db, viewerId: string, record: MeetingRecord): Promise<Meeting> {
  const [meeting] = await withPeople(db, viewerId, [record], otherAttendee);
  if (!meeting) throw notFound();
  return meeting;
}

export async function readMeetings(db: Db, viewerId: string): Promise<Meeting[]> {
  const records = await selectOwnMeetings(db, viewerId)
    .where({ deleted: false })
    .orderBy(['start', 'meetings.id']);
  return withPeople(db, viewerId, records, otherAttendee);
}

/**
 * The accepted meetings of both, and the asker's stars. The invitee's stars take no part: an asker who left one
 * time free after another could otherwise tell them all from what is offered.
 */
export const readBusyTimes = (db: Db, askerId: string, inviteeId: string): Promise<Span[]> =>
  db('bookings')
    .whereIn('delegateId', [askerId, inviteeId])
    .select('start', 'end')
    .union(
      db('agendaItems')
        .join('sessions', 'sessions.id', 'sessionId')
        .where({ delegateId: askerId, cancelled: false })
        .select('start', 'end'),
    );
