import { latestOf, type Chat } from '@brassard/domain/network/chats';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef } from 'react';

/** Sending returns to the end, and loading earlier messages keeps in view the one that was first. */
export function useScrollPlace<Line extends { key: string }>(chat: Chat, lines: Line[]) {
  const list = useRef<FlashListRef<Line>>(null);
  const shown = useRef(chat);

  useEffect(() => {
    const before = shown.current;
    shown.current = chat;
    const [wasFirst] = before.messages;
    const latest = latestOf(chat);

    if (latest && 'localState' in latest && latest.id !== latestOf(before)?.id) {
      list.current?.scrollToEnd({ animated: false });
    } else if (wasFirst && wasFirst.id !== chat.messages[0]?.id) {
      const index = lines.findIndex(({ key }) => key === wasFirst.id);
      if (index >= 0) void list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false });
    }
  }, [chat, lines]);

  return list;
}
