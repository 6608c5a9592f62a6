import type { RefusedFrame } from '@brassard/domain/network/frames';
import { newMessage } from '@brassard/domain/network/messages';
import type { Message, MessageDraft } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { batched } from '../../database/batched';
import type { Db } from '../../database/connect';
import { prepared } from '../../database/prepared';
import { CHANNEL } from '../../sync/events';
import { MESSAGES_A_MINUTE } from '../limits';
import { selectMessages } from './messages';
import { ownThreads } from './threads';

declare module '../../sync/events' {
  interface BusEvents {
    messageStored: {
      memberIds: string[];
      position: number;
      /** A body that would not fit in an event is left empty, and read by the process that needs it. */
      message: Omit<Message, 'position'>;
      /** Names the socket that sent it, which needs no copy. */
      origin: string;
    };
  }
}

const MAX_EVENT_BYTES = 7500;
const UNIQUE_VIOLATION = '23505';

/**
 * One statement checks the right to chat, numbers the messages, stores them and tells every process.
 * Threads are locked in one order, so that two processes cannot deadlock.
 */
const insertMessages = prepared<{ threadId: string; position: number }>(`
  with numbered as (
    select * from (
      select * from json_to_recordset(:drafts) as draft (
        id uuid, "threadId" uuid, "senderId" uuid, body text, "sentAt" timestamptz, event text, origin text)
      order by "threadId"
    ) as draft, lateral (
      select "lastPosition" + 1 as position, array["firstId", "secondId"] as members from threads
      where id = draft."threadId" and open and draft."senderId" in ("firstId", "secondId")
        and (select id from messages where id = draft.id) is null
        and (select "sentAt" > draft."sentAt" - interval '1 minute' from messages
             where "threadId" = threads.id and position = "lastPosition" + 1 - ${MESSAGES_A_MINUTE}) is not true
      for no key update
    ) as thread
  ), stored as (
    insert into messages (id, "threadId", position, "senderId", body, "sentAt")
    select id, "threadId", position, "senderId", body, "sentAt" from numbered
  ), raised as (
    update threads set revision = revision + 1,
      ("lastPosition", "lastMessageAt") = (select position, "sentAt" from numbered where "threadId" = threads.id)
    where id = any(array(select "threadId" from numbered))
  )
  select "threadId", position, pg_notify('${CHANNEL}', json_build_array('messageStored', json_build_object(
    'memberIds', members, 'position', position, 'message', event::json, 'origin', origin))::text)
  from numbered`);

// PostgreSQL lets only one transaction that notifies commit at a time, so messages that come together share one.
const store = batched(
  async (db, drafts: (Omit<Message, 'position'> & { event: string; origin: string })[]) => {
    const stored = await insertMessages(db, { drafts: JSON.stringify(drafts) });
    return ({ threadId }) => stored.find((one) => one.threadId === threadId);
  },
  ({ threadId }) => threadId,
);

/** The stored message, which is the first one if this id came before, or the reason why it was refused. */
export async function storeMessage(
  db: Db,
  senderId: string,
  draft: MessageDraft,
  now: number,
  origin = '',
): Promise<Message | RefusedFrame['code']> {
  // Half of an emoji is not JSON to PostgreSQL. Encoding turns it into the replacement character.
  const message = newMessage({ ...draft, body: String(Buffer.from(draft.body)) }, senderId, toIso(now));
  const whole = JSON.stringify(message);
  const event = Buffer.byteLength(whole) < MAX_EVENT_BYTES ? whole : JSON.stringify({ ...message, body: '' });

  const stored = await store(db, { ...message, event, origin }).catch((error: NodeJS.ErrnoException) => {
    // The same message came in on another socket at the same instant.
    if (error.code === UNIQUE_VIOLATION) return undefined;
    throw error;
  });
  if (stored) return { ...message, position: stored.position };

  const { id, threadId } = draft;
  const [earlier] = await selectMessages(db).where({ id, threadId, senderId });
  if (earlier) return earlier;
  const isWelcome = await ownThreads(db, senderId)
    .where({ id: threadId, open: true })
    .whereNotExists(db('messages').where({ id }))
    .first('id');
  return isWelcome ? 'too_many_messages' : 'chat_not_allowed';
}
