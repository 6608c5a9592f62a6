import type { MessageChangeFrame, NewMessageFrame } from './frames';
import { changedMessage } from './messages';
import { MAX_MESSAGES_IN_A_PAGE, MESSAGES_IN_A_PAGE } from './limits';
import type { Message, Thread } from './schemas';

/** A message that the server does not have. */
export type UnsentMessage = Omit<Message, 'position'> & {
  localState: 'queued' | 'failed';
  writeId: string;
  /** The server's reason, if it refused the message. */
  refusal?: string;
};

export type ShownMessage = Message | UnsentMessage;
export type MessageState = UnsentMessage['localState'] | 'sent' | 'delivered' | 'read';

export function stateOf(message: ShownMessage): MessageState {
  if ('localState' in message) return message.localState;
  if (message.readAt) return 'read';
  return message.deliveredAt ? 'delivered' : 'sent';
}

/** A thread as a phone holds it. */
export interface Chat extends Pick<Thread, 'id' | 'person' | 'open' | 'revision'> {
  /** The latest stretch of its history, oldest first. */
  messages: Message[];
  unsent?: UnsentMessage[];
}

export const latestOf = ({ messages, unsent }: Chat): ShownMessage | undefined =>
  unsent?.at(-1) ?? messages.at(-1);

export const unreadIn = ({ messages, person }: Chat): Message[] =>
  messages.filter(({ senderId, readAt, deleted }) => senderId === person.id && !readAt && !deleted);

export const hasEarlier = ({ messages: [first] }: Chat): boolean => (first?.position ?? 1) > 1;

/** How many of the newest messages bring a chat up to date: all that it holds, all since, and all unread. */
export function lengthToCatchUp({ lastMessage, unreadCount }: Thread, held: Chat | undefined): number {
  const sinceFirstHeld = (lastMessage?.position ?? 0) - (held?.messages[0]?.position ?? Infinity) + 1;
  return Math.min(MAX_MESSAGES_IN_A_PAGE, Math.max(MESSAGES_IN_A_PAGE, unreadCount, sinceFirstHeld));
}

/** A message already held stays as it is, since it may have been read or deleted meanwhile. */
export function withMessages(chat: Chat, arrivals: Message[]): Chat {
  const held = new Set(chat.messages.map(({ id }) => id));
  const added = arrivals.filter(({ id }) => !held.has(id));
  if (added.length === 0) return chat;
  return { ...chat, messages: [...chat.messages, ...added].sort((a, b) => a.position - b.position) };
}

export function withFrame(chat: Chat, frame: NewMessageFrame | MessageChangeFrame): Chat {
  if (frame.type === 'message.new') {
    return frame.message.threadId === chat.id ? withMessages(chat, [frame.message]) : chat;
  }
  if (frame.threadId !== chat.id) return chat;
  const change = <Held extends Omit<Message, 'position'>>(message: Held) =>
    message.id === frame.id ? changedMessage(message, frame) : message;
  return { ...chat, messages: chat.messages.map(change), unsent: chat.unsent?.map(change) };
}
