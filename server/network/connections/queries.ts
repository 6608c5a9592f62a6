import {
  connectionAsSeen,
  hasExpired,
  otherEnd,
  type ConnectionRecord,
} from '@brassard/domain/network/connections';
import type { Connection } from '@brassard/domain/network/schemas';
import { readCongressSummary } from '../../congress/queries';
import { ownRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { notFound } from '../../refusal';
import { withPeople } from '../people/queries';

const selectConnections = (db: Db) =>
  db('connections').select<ConnectionRecord[]>('id', 'fromId', 'toId', 'status', 'updatedAt');

const selectStanding = ownRows<ConnectionRecord>(`
  select id, "fromId", "toId", status, "updatedAt" from connections
  where asked.id in ("fromId", "toId") and status <> 'cancelled' order by "updatedAt" desc, id`);

export const findOwnConnection = (db: Db, delegateId: string, id: string) =>
  selectConnections(db)
    .whereRaw('? in ("fromId", "toId")', [delegateId])
    .whereRaw('? = any(id || "mergedIds")', [id])
    .first<ConnectionRecord | undefined>();

/** The one request or connection that two people can have at a time. */
export const readStandingRequest = (db: Db, oneId: string, otherId: string) =>
  selectConnections(db)
    .whereIn(
      ['fromId', 'toId'],
      [
        [oneId, otherId],
        [otherId, oneId],
      ],
    )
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
  const [congress, records] = await Promise.all([readCongressSummary(db), selectStanding(db, viewerId)]);
  const current = records
    .filter((record) => !hasExpired(record, congress, now))
    .map((record) => connectionAsSeen(record, viewerId))
    .filter(({ status }) => status !== 'declined');
  return withPeople(db, viewerId, current, otherEnd);
}
