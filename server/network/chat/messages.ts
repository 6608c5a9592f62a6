import type { MessageChangeFrame } from '@brassard/domain/network/frames';
import { messageSchema, type Message } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { batched } from '../../database/batched';
import type { Db } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { CHANNEL } from '../../sync/events';

export const selectMessages = (db: Db) => db('messages').select<Message[]>(Object.keys(messageSchema.shape));

/**
 * Updates messages, raises their threads' revisions and sends a frame for each, all at once.
 * Threads are locked in one order, so that two processes cannot deadlock.
 */
function messageChange(type: MessageChangeFrame['type'], update: string) {
  const isDelivery = type === 'message.delivered';
  const audience = isDelivery ? 'array["senderId"]' : 'members';
  // A delivery need not wait for the disk: if a crash loses it, the phone's next fetch records it again.
  const haste = isDelivery ? `, set_config('synchronous_commit', 'off', true)` : '';
  return prepared(`
    with changed as (update messages ${update} returning id, "threadId", "senderId", position),
      raised as (
        update threads set revision = revision + 1 where id = any(array(
          select id from threads where id = any(array(select "threadId" from changed)) order by id for no key update
        )) returning id as "threadId", array["firstId", "secondId"] as members
      )
    select count(pg_notify('${CHANNEL}', json_build_array('frame', json_build_object('delegateIds', ${audience}, 'frame',
      json_build_object('type', '${type}', 'id', id, 'threadId', "threadId", 'at', :at::text)))::text))
      ${haste}
    from (select * from changed join raised using ("threadId") order by position) as "inOrder"`);
}

const COVERED = `id = any(array(
  select unread.id
  from json_to_recordset(:receipts) as receipt ("recipientId" uuid, "threadId" uuid, position int), lateral (
    select id from messages where "threadId" = receipt."threadId" and "readAt" is null
      and "senderId" <> "recipientId" and position <= receipt.position offset 0
  ) as unread
))`;

const deliver = messageChange(
  'message.delivered',
  `set "deliveredAt" = :at where ${COVERED} and "deliveredAt" is null`,
);
const read = messageChange('message.read', `set "readAt" = :at where ${COVERED} and "readAt" is null`);
const erase = messageChange(
  'message.deleted',
  `set body = '', deleted = true where id = :id and not deleted`,
);

interface Receipt {
  recipientId: string;
  threadId: string;
  /** The receipt covers this message and all before it. */
  position: number;
}

const deliverWithOthers = batched(async (db, receipts: (Receipt & { now: number })[]) => {
  const at = toIso(Math.max(...receipts.map(({ now }) => now)));
  await deliver(db, { receipts: JSON.stringify(receipts), at });
  return () => {};
});

export const markDelivered = (db: Db, receipt: Receipt, now: number): Promise<void> =>
  deliverWithOthers(db, { ...receipt, now });

export async function markRead(db: Db, receipt: Receipt, now: number): Promise<void> {
  await markDelivered(db, receipt, now);
  await read(db, { receipts: JSON.stringify([receipt]), at: toIso(now) });
}

export async function eraseMessage(db: Db, id: string, now: number): Promise<void> {
  await erase(db, { id, at: toIso(now) });
}
