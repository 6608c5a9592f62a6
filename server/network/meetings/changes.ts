import {
  isLive,
  isOver,
  judgeMeetingAnswer,
  meetingTimeProblem,
  otherAttendee,
  type MeetingRecord,
} from '@brassard/domain/network/meetings';
import { mayConnect, mayInvite, type Ties } from '@brassard/domain/network/privacy';
import type { Answer, MeetingRequest } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { readCongressSummary } from '../../congress/queries';
import type { Db } from '../../database/connect';
import { deliverNotices } from '../../inbox/deliver';
import { settleNotices } from '../../inbox/queries';
import { notFound, Refusal } from '../../refusal';
import { tellChanged } from '../../sync/events';
import { settleThread } from '../chat/threads';
import { lockPair, takesEffect } from '../pairs';
import { introduce, readCounterpart, readPeople } from '../people/queries';
import { book, checkInviteeIsFree } from './bookings';
import { findOwnMeeting, selectOwnMeetings } from './queries';

const NOTICE_KINDS = {
  requested: 'meetingRequested',
  accepted: 'meetingAccepted',
  declined: 'meetingDeclined',
  cancelled: 'meetingCancelled',
} as const;

async function announce(trx: Db, meeting: MeetingRecord, actorId: string, now: number): Promise<void> {
  const otherId = otherAttendee(meeting, actorId);
  await tellChanged(trx, [actorId, otherId], 'meetings');
  if (isOver(meeting, now)) return;
  const [actor] = await readPeople(trx, otherId, [actorId]);
  const notice = {
    kind: NOTICE_KINDS[meeting.status],
    meetingId: meeting.id,
    // A rep who is not discoverable and declines is known only by their firm.
    personName: actor?.name ?? meeting.exhibitorName ?? '',
    start: meeting.start,
  };
  await deliverNotices(trx, [{ delegateIds: [otherId], aboutDelegateId: actorId, notice }], now);
}

export async function checkMayInvite(db: Db, organiserId: string, inviteeId: string): Promise<Ties> {
  if (inviteeId === organiserId) throw new Refusal(400, 'network.errors.yourself');
  const ties = await readCounterpart(db, organiserId, inviteeId);
  if (!mayInvite(ties))
    throw mayConnect(ties) ? new Refusal(403, 'network.errors.not_connected') : notFound();
  return ties;
}

async function readOwnMeeting(trx: Db, delegateId: string, id: string): Promise<MeetingRecord> {
  const meeting = await findOwnMeeting(trx, delegateId, id);
  if (!meeting) throw notFound();
  return meeting;
}

async function lockOwnMeeting(trx: Db, delegateId: string, id: string): Promise<MeetingRecord> {
  const { organiserId, inviteeId } = await readOwnMeeting(trx, delegateId, id);
  await lockPair(trx, organiserId, inviteeId);
  return readOwnMeeting(trx, delegateId, id);
}

export async function requestMeeting(
  trx: Db,
  organiserId: string,
  request: MeetingRequest,
  now: number,
): Promise<MeetingRecord> {
  await lockPair(trx, organiserId, request.inviteeId);
  const repeated = await findOwnMeeting(trx, organiserId, request.id);
  if (repeated) return repeated;

  await checkMayInvite(trx, organiserId, request.inviteeId);
  const problem = meetingTimeProblem(request, await readCongressSummary(trx), now);
  if (problem) throw new Refusal(400, `network.errors.${problem}`);
  await checkInviteeIsFree(trx, request);

  // A request made offline may name a hall that has gone since. Its name is still in `place`.
  const hallId = trx('halls').where({ id: request.hallId }).select('id');
  await trx('meetings').insert({
    ...request,
    hallId,
    organiserId,
    status: 'requested',
    requestedAt: toIso(now),
  });
  await introduce(trx, organiserId, request.inviteeId);
  const meeting = await readOwnMeeting(trx, organiserId, request.id);
  await announce(trx, meeting, organiserId, now);
  return meeting;
}

/** The caller holds the pair's lock. */
async function changeMeeting(
  trx: Db,
  meeting: MeetingRecord,
  actorId: string,
  status: Answer,
  now: number,
): Promise<MeetingRecord> {
  const { id, organiserId, inviteeId } = meeting;
  if (status === 'accepted') {
    await book(trx, meeting);
    await introduce(trx, inviteeId, organiserId);
  } else {
    await trx('bookings').where({ meetingId: id }).delete();
  }
  await trx('meetings').where({ id }).update({ status });
  await settleThread(trx, organiserId, inviteeId);
  await settleNotices(trx, inviteeId, { meetingId: id }, now);
  const changed = { ...meeting, status };
  await announce(trx, changed, actorId, now);
  return changed;
}

/** Declines or cancels a meeting that is still ahead, as the actor could have. The caller holds the pair's lock. */
export async function callOff(trx: Db, meeting: MeetingRecord, actorId: string, now: number): Promise<void> {
  if (!isLive(meeting) || isOver(meeting, now)) return;
  const wasAsked = meeting.inviteeId === actorId && meeting.status === 'requested';
  await changeMeeting(trx, meeting, actorId, wasAsked ? 'declined' : 'cancelled', now);
}

export async function callOffMeetingsOf(db: Db, delegateId: string, now: number): Promise<void> {
  for (const { id } of (await selectOwnMeetings(db, delegateId)).filter(isLive)) {
    await db.transaction(async (trx) =>
      callOff(trx, await lockOwnMeeting(trx, delegateId, id), delegateId, now),
    );
  }
}

export async function answerMeeting(trx: Db, actorId: string, id: string, answer: Answer, now: number) {
  const meeting = await lockOwnMeeting(trx, actorId, id);
  if (!takesEffect(judgeMeetingAnswer(meeting, actorId, answer, now))) return meeting;
  return changeMeeting(trx, meeting, actorId, answer, now);
}

export async function deleteMeeting(trx: Db, actorId: string, id: string, now: number): Promise<void> {
  const meeting = await lockOwnMeeting(trx, actorId, id);
  if (meeting.organiserId !== actorId) throw new Refusal(403, 'network.errors.not_the_organiser');
  if (isLive(meeting)) await changeMeeting(trx, meeting, actorId, 'cancelled', now);
  await trx('meetings').where({ id }).update({ deleted: true, place: '', hallId: null, note: '' });
  await tellChanged(trx, [actorId, meeting.inviteeId], 'meetings');
}
