import {
  connectionAsSeen,
  hasExpired,
  otherEnd,
  type ConnectionRecord,
} from '@brassard/domain/network/connections';
import type { Connection } from '@brassard/domain/network/schemas';
import { readCongressSummary } from '../../congress/queries';
import type { Db } from '../../database/connect';
import { preparedAs } from '../../database/prepared';
import { notFound } from '../../refusal';
import { eitherWay } from '../pairs';
import { withPeople } from '../people/queries';

const selectConnections = (db: Db) =>
  db('connections').select<ConnectionRecord[]>('id', 'fromId', 'toId', 'status', 'updatedAt');

const selectOwn = (db: Db, delegateId: string) =>
  selectConnections(db).whereRaw('? in ("fromId", "toId")', [delegateId]);

export const findOwnConnection = (db: Db, delegateId: string, id: string) =>
  selectOwn(db, delegateId)
    .whereRaw('? = any(id || "mergedIds")', [id])
    .first<ConnectionRecord | undefined>();

/** The one request or connection that two people can have at a time. */
export const readStandingRequest = (db: Db, oneId: string, otherId: string) =>
  selectConnections(db)
    .whereIn(['fromId', 'toId'], eitherWay(oneId, otherId))
    .whereNot({ status: 'cancelled' })
    .first<ConnectionRecord | undefined>();

export async function showConnection(
  db: Db,
  viewerId: string,
  record: ConnectionRecord,
): Promise<Connection> {
  const [connection] = await withPeople(db, viewerId, [connectionAsSeen(record, viewerId)], otherEnd);
  if (!connection) throw notFound();
  return connection;
}

export async function readConnections(db: Db, viewerId: string, now: number): Promise<Connection[]> {
  const [congress, records] = await Promise.all([
    readCongressSummary(db),
    selectOwn(db, viewerId)
      .whereNot({ status: 'cancelled' })
      .orderBy('updatedAt', 'desc')
      .orderBy('id')
      .options(preparedAs('connections')),
  ]);
  const current = records
    .filter((record) => !hasExpired(record, congress, now))
    .map((record) => connectionAsSeen(record, viewerId))
    .filter(({ status }) => status !== 'declined');
  return withPeople(db, viewerId, current, otherEnd);
}
