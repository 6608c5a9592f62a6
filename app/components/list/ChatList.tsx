import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface ChatListHandle {
  /** Whether the reader was at the end when the latest lines came. */
  hasFollowed(): boolean;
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
  const isAtEnd = useRef(true);
  useImperativeHandle(ref, () => ({
    hasFollowed: () => isAtEnd.current,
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
      onScroll={({ nativeEvent: { contentSize, contentOffset, layoutMeasurement: view } }) => {
        const below = contentSize.height - contentOffset.y - view.height;
        isAtEnd.current = below <= view.height * FOLLOW_NEWEST.autoscrollToBottomThreshold;
      }}
      maintainVisibleContentPosition={FOLLOW_NEWEST}
      contentContainerStyle={contentStyle}
    />
  );
}
