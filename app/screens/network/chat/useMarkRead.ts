import { unreadIn, type Chat } from '@brassard/domain/network/chats';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import { useChatActions } from '~/store/api/network/chats';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A message counts as read only while its chat is in front of the user. A screen reader then speaks it. */
export function useMarkRead(chat: Chat): void {
  const { readUpTo } = useChatActions(chat.id);
  const isInFront = useSyncExternalStore(watchAppState, () => AppState.currentState !== 'background');
  const isSeen = useIsFocused() && isInFront;
  const { position, body } = unreadIn(chat).at(-1) ?? {};
  useEffect(() => {
    if (!isSeen || !position || !body) return;
    AccessibilityInfo.announceForAccessibility(body);
    void readUpTo(position);
  }, [isSeen, position, body, readUpTo]);
}
