import { unreadIn, type Chat } from '@brassard/domain/network/chats';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useIsInView } from '~/hooks/useIsInView';
import { useChatActions } from '~/store/api/network/chats';

/** A message counts as read only while its chat is in front of the user. A screen reader then speaks it. */
export function useMarkRead(chat: Chat): void {
  const { readUpTo } = useChatActions(chat.id);
  const isSeen = useIsInView();
  const { position, body } = unreadIn(chat).at(-1) ?? {};
  useEffect(() => {
    if (!isSeen || !position || !body) return;
    AccessibilityInfo.announceForAccessibility(body);
    void readUpTo(position);
  }, [isSeen, position, body, readUpTo]);
}
