import { otherAttendee, type MeetingRecord } from '@brassard/domain/network/meetings';
import { meetingRequestSchema, type Meeting } from '@brassard/domain/network/schemas';
import type { Span } from '@brassard/domain/time/spans';
import { batchedRows, columnsOf, ownRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { notFound } from '../../refusal';
import { withPeople } from '../people/queries';

const OWN_MEETINGS = `
  select ${columnsOf(meetingRequestSchema)}, "organiserId", status, "requestedAt",
    (select exhibitors.name from delegates
       join registrants on registrants.id = "registrantId" join exhibitors on exhibitors.id = "exhibitorId"
     where delegates.id = "inviteeId") as "exhibitorName"
  from (
    select * from meetings where "organiserId" = asked.id union all select * from meetings where "inviteeId" = asked.id
  ) as meetings`;

export const selectOwnMeetings = ownRows<MeetingRecord>(
  `${OWN_MEETINGS} where not deleted order by start, id`,
);

const selectOwnMeeting = batchedRows<{ id: string; meetingId: string }, MeetingRecord>(
  'id uuid, "meetingId" uuid',
  `${OWN_MEETINGS} where id = asked."meetingId"`,
);

export const findOwnMeeting = async (db: Db, delegateId: string, meetingId: string) =>
  (await selectOwnMeeting(db, { id: delegateId, meetingId })).at(0);

export async function showMeeting(db: Db, viewerId: string, record: MeetingRecord): Promise<Meeting> {
  const [meeting] = await withPeople(db, viewerId, [record], otherAttendee);
  if (!meeting) throw notFound();
  return meeting;
}

export async function readMeetings(db: Db, viewerId: string): Promise<Meeting[]> {
  const records = await selectOwnMeetings(db, viewerId);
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
