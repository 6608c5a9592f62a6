import type { RefusedFrame } from '@brassard/domain/network/frames';
import { newMessage } from '@brassard/domain/network/messages';
import type { Message, MessageDraft } from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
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

/** One statement checks the right to chat, numbers the message, stores it and tells every process. */
const store = prepared<{ position: number }>(`
  with thread as (
    update threads set "lastPosition" = "lastPosition" + 1, revision = revision + 1, "lastMessageAt" = :sentAt
    where id = :threadId and open and :senderId in ("firstId", "secondId")
      and not exists (select from messages where id = :id)
      and not exists (select from messages
                      where "threadId" = threads.id and position = threads."lastPosition" + 1 - ${MESSAGES_A_MINUTE}
                        and "sentAt" > :sentAt::timestamptz - interval '1 minute')
    returning "lastPosition" as position, array["firstId", "secondId"] as members
  ), stored as (
    insert into messages (id, "threadId", position, "senderId", body, "sentAt")
    select :id, :threadId, position, :senderId, :body, :sentAt from thread
  )
  select position, pg_notify('${CHANNEL}', json_build_array('messageStored', json_build_object(
    'memberIds', members, 'position', position, 'message', :event::json, 'origin', :origin::text))::text)
  from thread`);

/** The stored message, which is the first one if this id came before, or the reason why it was refused. */
export async function storeMessage(
  db: Db,
  senderId: string,
  draft: MessageDraft,
  now: number,
  origin = '',
): Promise<Message | RefusedFrame['code']> {
  const message = newMessage(draft, senderId, toIso(now));
  const whole = JSON.stringify(message);
  const event = Buffer.byteLength(whole) < MAX_EVENT_BYTES ? whole : JSON.stringify({ ...message, body: '' });

  const [stored] = await store(db, { ...message, event, origin }).catch((error: NodeJS.ErrnoException) => {
    // The same message came in on another socket at the same instant.
    if (error.code === UNIQUE_VIOLATION) return [];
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
