import { INBOX_LENGTH, inboxItemSchema, type InboxItem, type Notice } from '@brassard/domain/inbox/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { columnsOf, ownRows } from '../database/batchedRows';
import type { Db } from '../database/connect';
import { tellChanged } from '../sync/events';

const NEWEST_FIRST = `
  select ${columnsOf(inboxItemSchema)} from "inboxItems" where "delegateId" = asked.id
  order by "createdAt" desc, arrival desc`;

export const readInbox = ownRows<InboxItem>(`${NEWEST_FIRST} limit ${INBOX_LENGTH}`);
export const readWholeInbox = ownRows<InboxItem>(NEWEST_FIRST);

const unseenOf = (db: Db, delegateId: string) => db('inboxItems').where({ delegateId, seenAt: null });

export async function markSeen(db: Db, delegateId: string, ids: string[], now: number): Promise<void> {
  await unseenOf(db, delegateId)
    .whereIn('id', ids)
    .update({ seenAt: toIso(now) });
}

/** Marks the notices that have these fields as seen, so that a request already answered is never mailed. */
export async function settleNotices(
  db: Db,
  delegateId: string,
  fields: Partial<Notice>,
  now: number,
): Promise<void> {
  const settled = await unseenOf(db, delegateId)
    .whereJsonSupersetOf('notice', fields)
    .update({ seenAt: toIso(now) });
  if (settled > 0) await tellChanged(db, [delegateId], 'inbox');
}
