import type { AckFrame, MessageChangeFrame, RefusedFrame, SendFrame } from '@brassard/domain/network/frames';
import { unreadIn } from '@brassard/domain/network/chats';
import { changedMessage, newMessage } from '@brassard/domain/network/messages';
import { mayChat } from '@brassard/domain/network/privacy';
import {
  historyQuerySchema,
  messageDraftSchema,
  messageSchema,
  type Message,
  type Thread,
} from '@brassard/domain/network/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { translator } from '../../server/locales';
import { ownThreads, personFor, tiesTo, type Viewpoint } from './people';
import { withId, type ThreadRecord } from './records';
import type { Context, Routes } from './route';

type Sender = Context & Viewpoint;

const otherMember = ({ caller }: Viewpoint, { memberIds }: ThreadRecord): string =>
  memberIds.find((id) => id !== caller.id) ?? caller.id;

function shown(view: Viewpoint, record: ThreadRecord): Thread {
  const otherId = otherMember(view, record);
  const chat = { ...record, person: personFor(view, otherId), open: mayChat(tiesTo(view, otherId)) };
  const { messages, ...thread } = chat;
  const lastMessage = messages.at(-1) ?? null;
  return {
    ...thread,
    lastMessage,
    lastMessageAt: lastMessage?.sentAt ?? null,
    unreadCount: unreadIn(chat).length,
  };
}

export function changeMessages(
  { records, now, tell }: Context,
  type: MessageChangeFrame['type'],
  messages: Message[],
): void {
  for (const message of messages) {
    const thread = withId(records.threads, message.threadId);
    const frame = { type, id: message.id, threadId: thread.id, at: toIso(now) };
    Object.assign(message, changedMessage(message, frame));
    thread.revision++;
    tell(type === 'message.delivered' ? [message.senderId] : thread.memberIds, frame);
  }
}

/** Stores a message once however often it is sent, and passes it on. */
export function storeMessage(sender: Sender, frame: SendFrame): AckFrame | RefusedFrame {
  const { id, threadId } = frame;
  const { caller, now, tell } = sender;
  const refused = (code: RefusedFrame['code']): RefusedFrame => {
    return {
      type: 'message.refused',
      id,
      code,
      reason: translator(caller.language)(`network.errors.${code}`),
    };
  };
  const draft = messageDraftSchema.safeParse(frame).data;
  if (!draft) return refused('invalid_message');
  const thread = ownThreads(sender).find((one) => one.id === threadId);
  const repeated = thread?.messages.find((one) => one.id === id);
  if (repeated) return { type: 'message.ack', id, message: repeated };
  if (!thread || !shown(sender, thread).open) return refused('chat_not_allowed');

  const message = { ...newMessage(draft, caller.id, toIso(now)), position: thread.messages.length + 1 };
  thread.messages.push(message);
  thread.revision++;
  tell([otherMember(sender, thread)], { type: 'message.new', message });
  return { type: 'message.ack', id, message };
}

const received = ({ caller }: Viewpoint, messages: Message[], notYet: 'deliveredAt' | 'readAt') =>
  messages.filter((message) => message.senderId !== caller.id && !message[notYet]);

export const chatRoutes: Routes = {
  'GET /threads': (call) => ownThreads(call).map((thread) => shown(call, thread)),

  'GET /threads/:id/messages'(call) {
    const { before = Infinity, limit } = historyQuerySchema.parse(call.query);
    const { messages } = withId(ownThreads(call), call.id);
    const page = messages.filter(({ position }) => position < before).slice(-limit);
    changeMessages(call, 'message.delivered', received(call, page, 'deliveredAt'));
    return page;
  },

  'PUT /threads/:id/read'(call) {
    const { position } = messageSchema.pick({ position: true }).parse(call.body);
    const covered = withId(ownThreads(call), call.id).messages.slice(0, position);
    changeMessages(call, 'message.read', received(call, covered, 'readAt'));
  },

  'DELETE /messages/:id'(call) {
    const sent = ownThreads(call)
      .flatMap(({ messages }) => messages)
      .filter(({ senderId }) => senderId === call.caller.id);
    changeMessages(call, 'message.deleted', [withId(sent, call.id)]);
  },
};
