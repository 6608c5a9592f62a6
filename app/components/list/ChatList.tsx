import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ChatListHandle {
  showNewest(): void;
  showNearTop(index: number): void;
}

export interface ListedLine {
  key: string;
  kind: string;
}

export interface ChatListProps<Line> {
  ref: Ref<ChatListHandle>;
  lines: Line[];
  renderLine(line: Line): ReactElement;
  contentStyle: StyleProp<ViewStyle>;
}

const FOLLOW_NEWEST = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

/** A long list that opens at its end, and follows new lines while the reader is there. */
export function ChatList<Line extends ListedLine>({
  ref,
  lines,
  renderLine,
  contentStyle,
}: ChatListProps<Line>) {
  const list = useRef<FlashListRef<Line>>(null);
  useImperativeHandle(ref, () => ({
    showNewest: () => list.current?.scrollToEnd({ animated: false }),
    showNearTop: (index) => void list.current?.scrollToIndex({ index, viewPosition: 0.2, animated: false }),
  }));

  return (
    <FlashList
      ref={list}
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => renderLine(item)}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      contentContainerStyle={contentStyle}
    />
  );
}
