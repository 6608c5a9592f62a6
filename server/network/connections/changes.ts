import {
  answeredConnection,
  hasExpired,
  isUnaccepted,
  judgeConnectionAnswer,
  type ConnectionRecord,
} from '@brassard/domain/network/connections';
import { mayConnect } from '@brassard/domain/network/privacy';
import type { Answer, ConnectionRequest } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { readCongressSummary } from '../../congress/queries';
import type { Db } from '../../database/connect';
import { deliverNotices } from '../../inbox/deliver';
import { settleNotices } from '../../inbox/queries';
import { notFound, Refusal } from '../../refusal';
import { tellChanged } from '../../sync/events';
import { settleThread } from '../chat/threads';
import { lockPair, takesEffect } from '../pairs';
import { introduce, readCounterpart } from '../people/queries';
import { findOwnConnection, readStandingRequest } from './queries';

type Approach = 'connectionRequested' | 'connectionAccepted';

async function approach(trx: Db, kind: Approach, personId: string, toId: string, now: number) {
  await introduce(trx, personId, toId);
  const { name } = await trx('delegates').where({ id: personId }).first<{ name: string }>('name');
  const notice = { kind, personId, personName: name };
  await deliverNotices(trx, [{ delegateIds: [toId], aboutDelegateId: personId, notice }], now);
}

/** The caller holds the pair's lock. */
export async function changeConnection(
  trx: Db,
  connection: ConnectionRecord,
  answer: Answer,
  now: number,
): Promise<ConnectionRecord> {
  const changed = answeredConnection(connection, answer, toIso(now));
  const { id, fromId, toId, status, updatedAt } = changed;
  await trx('connections').where({ id }).update({ status, updatedAt });
  await settleNotices(trx, toId, { kind: 'connectionRequested', personId: fromId }, now);

  if (answer === 'declined') {
    // Even a bare "something changed" would tell the sender.
    await tellChanged(trx, [toId], 'connections');
    return changed;
  }
  if (answer === 'accepted') await approach(trx, 'connectionAccepted', toId, fromId, now);
  await settleThread(trx, fromId, toId);
  await tellChanged(trx, [fromId, toId], 'connections', 'matches');
  return changed;
}

const lapseIfExpired = async (trx: Db, connection: ConnectionRecord, now: number) =>
  hasExpired(connection, await readCongressSummary(trx), now)
    ? changeConnection(trx, connection, 'cancelled', now)
    : connection;

export async function requestConnection(
  trx: Db,
  fromId: string,
  { id, toId }: ConnectionRequest,
  now: number,
): Promise<ConnectionRecord> {
  if (toId === fromId) throw new Refusal(400, 'network.errors.yourself');
  await lockPair(trx, fromId, toId);
  const repeated = await findOwnConnection(trx, fromId, id);
  if (repeated) return repeated;
  if (!mayConnect(await readCounterpart(trx, fromId, toId))) throw notFound();

  const found = await readStandingRequest(trx, fromId, toId);
  const standing = found && (await lapseIfExpired(trx, found, now));
  if (standing && standing.status !== 'cancelled') {
    await trx('connections')
      .where({ id: standing.id })
      .update('mergedIds', trx.raw('"mergedIds" || ?::uuid', [id]));
    const askedEachOther = standing.toId === fromId && isUnaccepted(standing);
    return askedEachOther ? changeConnection(trx, standing, 'accepted', now) : standing;
  }

  const connection: ConnectionRecord = { id, fromId, toId, status: 'pending', updatedAt: toIso(now) };
  await trx('connections').insert(connection);
  await approach(trx, 'connectionRequested', fromId, toId, now);
  await tellChanged(trx, [fromId, toId], 'connections');
  return connection;
}

export async function answerConnection(
  trx: Db,
  actorId: string,
  id: string,
  answer: Answer,
  now: number,
): Promise<ConnectionRecord> {
  const pair = await findOwnConnection(trx, actorId, id);
  if (pair) await lockPair(trx, pair.fromId, pair.toId);
  const found = pair && (await findOwnConnection(trx, actorId, id));
  if (!found) throw notFound();

  const connection = await lapseIfExpired(trx, found, now);
  if (!takesEffect(judgeConnectionAnswer(connection, actorId, answer))) return connection;
  if (answer === 'accepted' && !mayConnect(await readCounterpart(trx, actorId, connection.fromId))) {
    throw new Refusal(409, 'network.errors.no_longer_open');
  }
  return changeConnection(trx, connection, answer, now);
}
