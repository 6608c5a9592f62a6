import { randomUUID } from 'node:crypto';
import { mayChat, personAsSeen, type Ties } from '@brassard/domain/network/privacy';
import type { Person } from '@brassard/domain/network/schemas';
import { withId } from './records';
import { changed, type Call } from './route';

export type Viewpoint = Pick<Call, 'records' | 'caller'>;

export const ownConnections = ({ records, caller }: Viewpoint) =>
  records.connections.filter(({ fromId, toId }) => [fromId, toId].includes(caller.id));

export const ownMeetings = ({ records, caller }: Viewpoint) =>
  records.meetings.filter(({ organiserId, inviteeId }) => [organiserId, inviteeId].includes(caller.id));

export const ownThreads = ({ records, caller }: Viewpoint) =>
  records.threads.filter(({ memberIds }) => memberIds.includes(caller.id));

export const isAccepted = ({ status }: { status: string }): boolean => status === 'accepted';

export function tiesTo(view: Viewpoint, otherId: string): Ties {
  const { discoverable, exhibitorId } = withId(view.records.accounts, otherId);
  const connections = ownConnections(view).filter(({ fromId, toId }) => [fromId, toId].includes(otherId));
  const meetings = ownMeetings(view).filter((one) => [one.organiserId, one.inviteeId].includes(otherId));
  const [connected, meetingAccepted] = [connections.some(isAccepted), meetings.some(isAccepted)];
  const hasApproached =
    connections.some(({ fromId }) => fromId === otherId) ||
    meetings.some((one) => one.organiserId === otherId);
  return {
    discoverable,
    connected,
    meetingAccepted,
    introduced: connected || meetingAccepted || hasApproached,
    isRep: exhibitorId !== null,
    viewerIsRep: view.caller.exhibitorId !== null,
    outOfReach: false,
    blockedByViewer: false,
  };
}

export const personFor = (view: Viewpoint, otherId: string): Person =>
  personAsSeen({ ...withId(view.records.accounts, otherId), ...tiesTo(view, otherId) });

/** Tells both people, and gives them their thread once they may chat. */
export function afterPairChanged(call: Call, otherId: string): void {
  const memberIds = [call.caller.id, otherId].sort();
  const hasThread = ownThreads(call).some((thread) => thread.memberIds.includes(otherId));
  if (!hasThread && mayChat(tiesTo(call, otherId))) {
    call.records.threads.push({ id: randomUUID(), memberIds, revision: 0, messages: [] });
  }
  call.tell(memberIds, changed('connections', 'matches', 'meetings', 'threads'));
}
