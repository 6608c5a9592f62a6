import type { MessageChangeFrame } from '@brassard/domain/network/frames';
import { messageSchema, type Message } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { CHANNEL } from '../../sync/events';

export const selectMessages = (db: Db) => db('messages').select<Message[]>(Object.keys(messageSchema.shape));

/** Updates messages of one thread, raises its revision and sends a frame for each, all at once. */
function messageChange(type: MessageChangeFrame['type'], update: string) {
  const isDelivery = type === 'message.delivered';
  const audience = isDelivery ? 'array["senderId"]' : 'members';
  // A delivery need not wait for the disk: if a crash loses it, the phone's next fetch records it again.
  const haste = isDelivery ? `, set_config('synchronous_commit', 'off', true)` : '';
  return prepared(`
    with changed as (update messages ${update} returning id, "threadId", "senderId", position),
      raised as (update threads set revision = revision + 1 where id = (select "threadId" from changed limit 1)
                 returning array["firstId", "secondId"] as members)
    select count(pg_notify('${CHANNEL}', json_build_array('frame', json_build_object('delegateIds', ${audience}, 'frame',
      json_build_object('type', '${type}', 'id', id, 'threadId', "threadId", 'at', :at::text)))::text))
      ${haste}
    from (select * from changed, raised order by position) as "inOrder"`);
}

const UNREAD = `"threadId" = :threadId and "readAt" is null and "senderId" <> :recipientId and position <= :position`;

const deliver = messageChange(
  'message.delivered',
  `set "deliveredAt" = :at where ${UNREAD} and "deliveredAt" is null`,
);
const read = messageChange('message.read', `set "readAt" = :at where ${UNREAD}`);
const erase = messageChange(
  'message.deleted',
  `set body = '', deleted = true where id = :id and not deleted`,
);

export interface Receipt {
  recipientId: string;
  threadId: string;
  /** The receipt covers this message and all before it. */
  position: number;
}

export async function markDelivered(db: Db, receipt: Receipt, now: number): Promise<void> {
  await deliver(db, { ...receipt, at: toIso(now) });
}

export async function markRead(db: Db, receipt: Receipt, now: number): Promise<void> {
  await markDelivered(db, receipt, now);
  await read(db, { ...receipt, at: toIso(now) });
}

export async function eraseMessage(db: Db, id: string, now: number): Promise<void> {
  await erase(db, { id, at: toIso(now) });
}
