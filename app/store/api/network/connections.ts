import type { Answer, Connection } from '@brassard/domain/network/schemas';
import { useDocument, useSelection, useWrite } from '../../hooks';
import { effect, type WriteKind } from '../../writes';
import { connectionsDocument, personRecord } from './documents';

/** Two people have one connection at most, and the list holds only those that are pending or accepted. */
const changeWith = (personId: string, change: (held: Connection | undefined) => Connection | undefined) =>
  effect(connectionsDocument, (all) => {
    const held = all.find(({ person }) => person.id === personId);
    const changed = change(held);
    const others = all.filter((other) => other !== held);
    return changed?.status === 'pending' || changed?.status === 'accepted' ? [changed, ...others] : others;
  });

export const requestConnection: WriteKind<Connection, Connection> = {
  kind: 'network.requestConnection',
  records: ({ toId }) => [personRecord(toId)],
  send: ({ id, toId }, { client }) => client.post('/connections', { id, toId }),
  effects: (request, { answer }) => [changeWith(request.toId, (held) => held ?? answer ?? request)],
  describe: (_request, t) => t('network.writes.requestConnection'),
};

export const answerConnection: WriteKind<{ id: string; personId: string; status: Answer }> = {
  kind: 'network.answerConnection',
  records: ({ personId }) => [personRecord(personId)],
  send: ({ id, status }, { client }) => client.patch(`/connections/${id}`, { status }),
  effects: ({ personId, status }) => [changeWith(personId, (held) => held && { ...held, status })],
  describe: ({ status }, t) => t(`network.writes.connection.${status}`),
};

export const useConnections = () => useDocument(connectionsDocument);
export const useRequestConnection = () => useWrite(requestConnection);
export const useAnswerConnection = () => useWrite(answerConnection);

export const useConnectionWith = (personId: string): Connection | undefined =>
  useSelection(connectionsDocument, (all) => all?.find(({ person }) => person.id === personId));
