import {
  judgeMeetingAnswer,
  meetingSpan,
  meetingTimeProblem,
  otherAttendee,
  suggestStarts,
  type MeetingRecord,
} from '@brassard/domain/network/meetings';
import { mayConnect, mayInvite } from '@brassard/domain/network/privacy';
import {
  answerSchema,
  meetingRequestSchema,
  suggestionQuerySchema,
  type Meeting,
} from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { overlaps } from '@brassard/domain/time/spans';
import { takesEffect } from '../../server/network/pairs';
import { notFound, Refusal } from '../../server/refusal';
import { afterPairChanged, isAccepted, ownMeetings, personFor, tiesTo } from './people';
import { withId, type Records } from './records';
import type { Call, Routes } from './route';

const shown = (call: Call, record: MeetingRecord): Meeting => ({
  ...record,
  person: personFor(call, otherAttendee(record, call.caller.id)),
});

const bookingsOf = (records: Records, delegateId: string) =>
  ownMeetings({ records, caller: withId(records.accounts, delegateId) })
    .filter(isAccepted)
    .map(meetingSpan);

function checkFree(records: Records, meeting: MeetingRecord, who: 'invitee' | 'organiser'): void {
  if (bookingsOf(records, meeting[`${who}Id`]).some((booked) => overlaps(booked, meetingSpan(meeting)))) {
    throw new Refusal(409, `network.errors.${who}_busy`);
  }
}

export const meetingRoutes: Routes = {
  'GET /meetings': (call) => ownMeetings(call).map((record) => shown(call, record)),

  'GET /meetings/suggestions'(call) {
    const { records, caller, query, now } = call;
    const { inviteeId, ...slot } = suggestionQuerySchema.parse(query);
    const booked = [caller.id, inviteeId].flatMap((id) => bookingsOf(records, id));
    const busy = [...booked, ...caller.stars.map(({ sessionId }) => withId(records.sessions, sessionId))];
    return suggestStarts({ ...slot, busy, secret: inviteeId }, records.congress, now);
  },

  'POST /meetings'(call) {
    const { records, caller, now } = call;
    const request = meetingRequestSchema.parse(call.body);
    const repeated = ownMeetings(call).find(({ id }) => id === request.id);
    if (repeated) return shown(call, repeated);

    const ties = tiesTo(call, request.inviteeId);
    if (!mayInvite(ties))
      throw mayConnect(ties) ? new Refusal(403, 'network.errors.not_connected') : notFound();
    const problem = meetingTimeProblem(request, records.congress, now);
    if (problem) throw new Refusal(400, `network.errors.${problem}`);

    const { exhibitorId } = withId(records.accounts, request.inviteeId);
    const record: MeetingRecord = {
      ...request,
      start: toIso(request.start),
      organiserId: caller.id,
      status: 'requested',
      requestedAt: toIso(now),
      exhibitorName: exhibitorId && withId(records.exhibitors, exhibitorId).name,
    };
    checkFree(records, record, 'invitee');
    records.meetings.push(record);
    afterPairChanged(call, record.inviteeId);
    return shown(call, record);
  },

  'PATCH /meetings/:id'(call) {
    const { records, caller, now } = call;
    const record = withId(ownMeetings(call), call.id);
    const { status } = answerSchema.parse(call.body);
    if (!takesEffect(judgeMeetingAnswer(record, caller.id, status, now))) return shown(call, record);
    if (status === 'accepted') {
      checkFree(records, record, 'invitee');
      checkFree(records, record, 'organiser');
    }
    record.status = status;
    afterPairChanged(call, otherAttendee(record, caller.id));
    return shown(call, record);
  },
};
