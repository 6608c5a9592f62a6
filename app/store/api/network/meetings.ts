import { awaitsAnswerFrom, meetingSpan } from '@brassard/domain/network/meetings';
import type { Answer, Meeting, SuggestionQuery } from '@brassard/domain/network/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import memoizeOne from 'memoize-one';
import type { Account } from '../../account';
import { useAccount } from '../../context';
import { useDocument, useIsOnline, useSelection, useWrite, useWritesOf } from '../../hooks';
import { useLive } from '../../live';
import { useNow } from '../../useNow';
import { effect, type WriteKind } from '../../writes';
import { meetingsDocument, personRecord } from './documents';
import { goneIsDone } from './goneIsDone';

/** Online, a request or an acceptance waits this long to hear whether the time is free. */
export const FOR_A_VERDICT = { waitMs: 5 * SECOND };

interface MeetingName {
  id: string;
  personId: string;
}

export const requestMeeting: WriteKind<Meeting, Meeting> = {
  kind: 'network.requestMeeting',
  records: ({ inviteeId }) => [personRecord(inviteeId)],
  send: ({ person, exhibitorName, organiserId, status, requestedAt, ...request }, { client }) =>
    client.post('/meetings', request),
  effects: (meeting, { answer }) => [
    effect(meetingsDocument, (all) =>
      all.some(({ id }) => id === meeting.id) ? all : [...all, answer ?? { ...meeting, unsent: true }],
    ),
  ],
  describe: (_meeting, t) => t('network.writes.requestMeeting'),
};

export const answerMeeting: WriteKind<MeetingName & { status: Answer }> = {
  kind: 'network.answerMeeting',
  records: ({ personId }) => [personRecord(personId)],
  send({ id, status }, { client }) {
    const sent = client.patch(`/meetings/${id}`, { status });
    return status === 'accepted' ? sent : sent.catch(goneIsDone);
  },
  effects: ({ id, status }) => [
    effect(meetingsDocument, (all) => all.map((held) => (held.id === id ? { ...held, status } : held))),
  ],
  describe: ({ status }, t) => t(`network.writes.meeting.${status}`),
};

export const deleteMeeting: WriteKind<MeetingName> = {
  kind: 'network.deleteMeeting',
  records: ({ personId }) => [personRecord(personId)],
  send: ({ id }, { client }) => client.delete(`/meetings/${id}`).catch(goneIsDone),
  effects: ({ id }) => [effect(meetingsDocument, (all) => all.filter((held) => held.id !== id))],
  describe: (_meeting, t) => t('network.writes.meeting.deleted'),
};

export const useMeetings = () => useDocument(meetingsDocument);
export const useRequestMeeting = () => useWrite(requestMeeting);
export const useAnswerMeeting = () => useWrite(answerMeeting);
export const useDeleteMeeting = () => useWrite(deleteMeeting);

/** Requests made offline that the server then refused. Each keeps its text until it is sent again or discarded. */
export const useReturnedRequests = () => useWritesOf(requestMeeting).filter(({ refusal }) => refusal);

export type AcceptedMeeting = Meeting & { end: string };

const acceptedOf = memoizeOne((all: Meeting[] = []): AcceptedMeeting[] =>
  all
    .filter(({ status }) => status === 'accepted')
    .map((meeting) => ({ ...meeting, ...meetingSpan(meeting) })),
);

export const readAcceptedMeetings = (account: Account) => acceptedOf(account.read(meetingsDocument));

export function useMeetingsToAnswer(): Meeting[] {
  const { id } = useAccount().delegate;
  const now = useNow();
  return useSelection(meetingsDocument, (all = []) =>
    all.filter((meeting) => awaitsAnswerFrom(meeting, id, now)),
  );
}

/** Undefined until the server has answered this very question. */
export function useSuggestedStarts(query: SuggestionQuery) {
  const enabled = useIsOnline() && query.inviteeId !== '';
  const { data, isPlaceholderData, isError } = useLive<string[]>('/meetings/suggestions', { query, enabled });
  return { starts: isPlaceholderData ? undefined : data, isAvailable: enabled && !isError };
}
