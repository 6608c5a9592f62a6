import {
  latestOf,
  unreadIn,
  withMessages,
  type Chat,
  type ShownMessage,
  type UnsentMessage,
} from '@brassard/domain/network/chats';
import { newMessage } from '@brassard/domain/network/messages';
import { toIso } from '@brassard/domain/time/clock';
import { useMemo } from 'react';
import type { Account } from '../../account';
import { useAccount } from '../../context';
import { useDocument, useLocalValue, useSaved, useSelection, useWritesOf } from '../../hooks';
import { useLiveAction } from '../../live';
import type { LocalValue } from '../../localValues';
import { changeChat, deleteMessage, markRead, sendMessage } from './chatWrites';
import { avoidedDocument, chatsDocument, fetchMessages } from './documents';

const lastActive = (chat: Chat) => Date.parse(latestOf(chat)?.sentAt ?? '') || 0;

export const useAllChats = () => useDocument(chatsDocument);

/** The latest first, without those that are blocked or that closed before anything was said. */
export function useListedChats() {
  const chats = useAllChats();
  const avoided = useSaved(avoidedDocument);
  return useMemo(() => {
    const blocked = new Set(avoided?.filter(({ kind }) => kind === 'blocked').map(({ person }) => person.id));
    const data = chats.data
      ?.filter((chat) => !blocked.has(chat.person.id) && (chat.open || latestOf(chat)))
      .sort((a, b) => lastActive(b) - lastActive(a));
    return { ...chats, data };
  }, [chats, avoided]);
}

export const useUnreadChatCount = (): number =>
  useListedChats().data?.filter((chat) => unreadIn(chat).length > 0).length ?? 0;

export const useOpenChatIdWith = (personId: string): string | undefined =>
  useSelection(
    chatsDocument,
    (chats) => chats?.find(({ person, open }) => open && person.id === personId)?.id,
  );

export function useDraft(threadId: string) {
  const draft = useMemo<LocalValue<string>>(
    () => ({ name: `draft/${threadId}`, owner: 'account', initial: '' }),
    [threadId],
  );
  return useLocalValue(draft);
}

/** Messages that the server refused stay in their chat, so that their text is not lost. */
export function useRefusedMessages(threadId: string): UnsentMessage[] {
  const writes = useWritesOf(sendMessage);
  return useMemo(
    () =>
      writes.flatMap(({ id, payload, refusal }) =>
        refusal && payload.threadId === threadId
          ? { ...payload, localState: 'failed' as const, writeId: id, refusal: refusal.message }
          : [],
      ),
    [writes, threadId],
  );
}

function chatActions({ outbox, connection, services, delegate }: Account, threadId: string) {
  const now = () => toIso(services.clock.now());
  return {
    send: (body: string) =>
      outbox.submit(sendMessage, newMessage({ id: services.newId(), threadId, body }, delegate.id, now())),
    retry: ({ writeId }: UnsentMessage) => outbox.retry(writeId),
    readUpTo: (position: number) => outbox.submit(markRead, { threadId, position, at: now() }),
    /** The server is asked even about an unsent message, because it may be only the acknowledgement that was lost. */
    async remove(message: ShownMessage): Promise<void> {
      const isAtRest = 'writeId' in message && (message.localState === 'failed' || !connection.isOnline());
      if (isAtRest) await outbox.discard(message.writeId);
      await outbox.submit(deleteMessage, { id: message.id, threadId, at: now() });
    },
  };
}

export function useChatActions(threadId: string) {
  const account = useAccount();
  return useMemo(() => chatActions(account, threadId), [account, threadId]);
}

export function useEarlierMessages({ id, messages }: Chat) {
  const { cache } = useAccount();
  return useLiveAction(async (client) => {
    const page = await fetchMessages(client, id, { before: messages[0]?.position });
    const { document, apply } = changeChat(id, (chat) => withMessages(chat, page));
    await cache.update(document, apply);
  });
}
