import { meetingSpan, type MeetingRecord } from '@brassard/domain/network/meetings';
import type { MeetingRequest } from '@brassard/domain/network/schemas';
import type { Db } from '../../database/connect';
import { Refusal } from '../../refusal';

const inviteeBusy = () => new Refusal(409, 'network.errors.invitee_busy');

export async function checkInviteeIsFree(db: Db, request: MeetingRequest): Promise<void> {
  const { start, end } = meetingSpan(request);
  const overlapping = await db('bookings')
    .where({ delegateId: request.inviteeId })
    .where('start', '<', end)
    .where('end', '>', start)
    .first('meetingId');
  if (overlapping) throw inviteeBusy();
}

/** The table's constraint decides. Everyone books in the order of ids, so two acceptances cannot deadlock. */
export async function book(trx: Db, meeting: MeetingRecord): Promise<void> {
  const { id: meetingId, organiserId, inviteeId } = meeting;
  const rows = await trx('bookings')
    .insert(
      [organiserId, inviteeId]
        .sort()
        .map((delegateId) => ({ meetingId, delegateId, ...meetingSpan(meeting) })),
    )
    .onConflict()
    .ignore()
    .returning<{ delegateId: string }[]>('delegateId');
  const booked = rows.map(({ delegateId }) => delegateId);
  if (!booked.includes(inviteeId)) throw inviteeBusy();
  if (!booked.includes(organiserId)) throw new Refusal(409, 'network.errors.organiser_busy');
}
