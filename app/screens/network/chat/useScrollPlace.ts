import { latestOf, type Chat } from '@brassard/domain/network/chats';
import { useEffect, useRef } from 'react';
import type { ChatListHandle, ListedLine } from '~/components/list/ChatList';
import { tellOfMessage } from './useMessageToasts';

/**
 * Sending returns to the end, and loading earlier messages keeps in view the one that was first. A reader further up is
 * told of a reply.
 */
export function useScrollPlace(chat: Chat, lines: ListedLine[]) {
  const list = useRef<ChatListHandle>(null);
  const shown = useRef(chat);

  useEffect(() => {
    const before = shown.current;
    shown.current = chat;
    const [wasFirst] = before.messages;
    const latest = latestOf(chat);
    const stored = chat.messages.at(-1);
    const isReply = stored?.senderId === chat.person.id && stored.id !== before.messages.at(-1)?.id;
    if (isReply && list.current?.hasFollowed() === false)
      tellOfMessage(chat, () => list.current?.showNewest());

    if (latest && 'localState' in latest && latest.id !== latestOf(before)?.id) {
      list.current?.showNewest();
    } else if (wasFirst && wasFirst.id !== chat.messages[0]?.id) {
      const index = lines.findIndex(({ key }) => key === wasFirst.id);
      if (index >= 0) list.current?.showNearTop(index);
    }
  }, [chat, lines]);

  return list;
}
