import { withFrame, withMessages, type Chat } from '@brassard/domain/network/chats';
import type { AckFrame, RefusedFrame, SendFrame } from '@brassard/domain/network/frames';
import { changedMessage } from '@brassard/domain/network/messages';
import type { Message } from '@brassard/domain/network/schemas';
import type { Frame } from '@brassard/domain/sync/documents';
import { ServerError } from '../../errors';
import { effect, type WriteKind } from '../../writes';
import { chatsDocument } from './documents';
import { goneIsDone } from './goneIsDone';

export const changeChat = (threadId: string, change: (chat: Chat) => Chat) =>
  effect(chatsDocument, (chats) => chats.map((chat) => (chat.id === threadId ? change(chat) : chat)));

const answers =
  (id: string) =>
  (frame: Frame): frame is AckFrame | RefusedFrame =>
    ['message.ack', 'message.refused'].includes(frame.type) && 'id' in frame && frame.id === id;

export const sendMessage: WriteKind<Omit<Message, 'position'>, Message> = {
  kind: 'network.sendMessage',
  records: ({ id, threadId }) => [`thread/${threadId}`, `message/${id}`],
  async send({ id, threadId, body }, { link }) {
    const answer = await link.request(
      { type: 'message.send', id, threadId, body } satisfies SendFrame,
      answers(id),
    );
    if (answer.type === 'message.ack') return answer.message;
    const { code, reason } = answer;
    throw new ServerError(code === 'too_many_messages' ? 429 : 400, { code, message: reason });
  },
  effects: (message, progress) => [
    changeChat(message.threadId, (chat) => {
      if (progress.state === 'sent') return withMessages(chat, [progress.answer]);
      if (chat.messages.some(({ id }) => id === message.id)) return chat;
      const unsent = { ...message, localState: progress.state, writeId: progress.writeId };
      return { ...chat, unsent: [...(chat.unsent ?? []), unsent] };
    }),
  ],
  describe: ({ body }, t) => t('network.writes.sendMessage', { body }),
};

export const deleteMessage: WriteKind<{ id: string; threadId: string; at: string }> = {
  kind: 'network.deleteMessage',
  records: ({ id }) => [`message/${id}`],
  send: ({ id }, { client }) => client.delete(`/messages/${id}`).catch(goneIsDone),
  effects: (deletion) => [
    changeChat(deletion.threadId, (chat) => withFrame(chat, { ...deletion, type: 'message.deleted' })),
  ],
  describe: (_deletion, t) => t('network.writes.deleteMessage'),
};

export const markRead: WriteKind<{ threadId: string; position: number; at: string }> = {
  kind: 'network.markRead',
  records: ({ threadId }) => [`receipts/${threadId}`],
  send: ({ threadId, position }, { client }) =>
    client.put(`/threads/${threadId}/read`, { position }).catch(goneIsDone),
  effects: ({ threadId, position, at }) => [
    changeChat(threadId, (chat) => ({
      ...chat,
      messages: chat.messages.map((message) =>
        message.senderId === chat.person.id && message.position <= position
          ? changedMessage(message, { type: 'message.read', at })
          : message,
      ),
    })),
  ],
  describe: (_receipt, t) => t('network.writes.markRead'),
};
