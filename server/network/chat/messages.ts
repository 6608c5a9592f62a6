import type { MessageChangeFrame } from '@brassard/domain/network/frames';
import { messageSchema, type Message } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Knex } from 'knex';
import type { Db } from '../../database/connect';
import { CHANNEL } from '../../sync/events';

export const selectMessages = (db: Db) => db('messages').select<Message[]>(Object.keys(messageSchema.shape));

/** Runs the update, raises its threads' revisions and sends a frame for each message, all at once. */
async function changeMessages(
  db: Db,
  type: MessageChangeFrame['type'],
  update: Knex.QueryBuilder,
  at: string,
) {
  const audience = type === 'message.delivered' ? 'array["senderId"]' : 'members';
  await db.raw(
    `with changed as (:update),
       raised as (update threads set revision = revision + 1 where id in (select "threadId" from changed)
                  returning id, array["firstId", "secondId"] as members)
     select pg_notify(:channel, json_build_array('frame', json_build_object('delegateIds', ${audience}, 'frame',
       json_build_object('type', :type::text, 'id', changed.id, 'threadId', "threadId", 'at', :at::text)))::text)
     from changed join raised on raised.id = "threadId" order by position`,
    { update: update.returning(['id', 'threadId', 'senderId', 'position']), channel: CHANNEL, type, at },
  );
}

export interface Receipt {
  recipientId: string;
  threadId: string;
  /** The receipt covers this message and all before it. */
  position: number;
}

const unreadUpTo = (db: Db, { recipientId, threadId, position }: Receipt) =>
  db('messages')
    .where({ threadId, readAt: null })
    .whereNot({ senderId: recipientId })
    .where('position', '<=', position);

export function markDelivered(db: Db, receipt: Receipt, now: number): Promise<void> {
  const deliveredAt = toIso(now);
  const update = unreadUpTo(db, receipt).whereNull('deliveredAt').update({ deliveredAt });
  return changeMessages(db, 'message.delivered', update, deliveredAt);
}

export async function markRead(db: Db, receipt: Receipt, now: number): Promise<void> {
  const readAt = toIso(now);
  await markDelivered(db, receipt, now);
  await changeMessages(db, 'message.read', unreadUpTo(db, receipt).update({ readAt }), readAt);
}

export function eraseMessage(db: Db, id: string, now: number): Promise<void> {
  const update = db('messages').where({ id, deleted: false }).update({ body: '', deleted: true });
  return changeMessages(db, 'message.deleted', update, toIso(now));
}
