import { useVirtualizer } from '@tanstack/react-virtual';
import { useCallback, useImperativeHandle, useLayoutEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChatListProps, ListedLine } from './ChatList';
import { jumpToEnd, useFocusedRow } from './listKeyboard';
import './longList.css';

const USUAL_HEIGHT = 64;
const NEAR_END = 150;
const NEAR_TOP = 80;

/** A keyboard or a longer draft takes room from the list. */
function whenShrunk(scroller: HTMLElement, listener: (loss: number) => void): () => void {
  let height = scroller.clientHeight;
  const observer = new ResizeObserver(() => {
    if (scroller.clientHeight < height) listener(height - scroller.clientHeight);
    height = scroller.clientHeight;
  });
  observer.observe(scroller);
  return () => observer.disconnect();
}

/** Its rows stand in their order, for screen readers and the Tab key. FlashList's are shuffled as it recycles them. */
export function ChatList<Line extends ListedLine>({
  ref,
  lines,
  renderLine,
  contentStyle,
}: ChatListProps<Line>) {
  const scroller = useRef<HTMLDivElement>(null);
  const { onFocus, rowsToDraw } = useFocusedRow();
  const list = useVirtualizer<HTMLElement, Element>({
    count: lines.length,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((index: number) => lines[index]?.key ?? index, [lines]),
    estimateSize: () => USUAL_HEIGHT,
    initialOffset: () => lines.length * USUAL_HEIGHT,
    overscan: 4,
    rangeExtractor: rowsToDraw,
    anchorTo: 'end',
    scrollEndThreshold: NEAR_END,
    scrollPaddingStart: NEAR_TOP,
  });
  // The library's own following misses a line that arrives above an unsent one.
  const arrival = useMemo(() => ({ count: lines.length, wasAtEnd: list.isAtEnd() }), [list, lines.length]);

  useImperativeHandle(ref, () => ({
    hasFollowed: () => arrival.wasAtEnd,
    showNewest: () => list.scrollToEnd(),
    showNearTop: (index) => list.scrollToIndex(index, { align: 'start' }),
  }));
  useLayoutEffect(() => {
    list.scrollToEnd();
    if (scroller.current)
      return whenShrunk(scroller.current, (loss) => list.isAtEnd(NEAR_END + loss) && list.scrollToEnd());
  }, [list]);
  useLayoutEffect(() => {
    if (arrival.wasAtEnd) list.scrollToEnd();
  }, [list, arrival]);

  const rows = list.getVirtualItems();
  return (
    <div
      ref={scroller}
      onFocus={onFocus}
      onKeyDown={(event) => jumpToEnd(list, event)}
      className="list list-from-bottom"
    >
      <View style={[contentStyle, styles.content, { height: list.getTotalSize() }]}>
        {rows.map(({ key, index, start }, place) => (
          <div
            key={key}
            ref={list.measureElement}
            data-index={index}
            className="list-row"
            style={{ marginTop: start - (rows[place - 1]?.end ?? 0) }}
          >
            {renderLine(lines[index] as Line)}
          </div>
        ))}
      </View>
    </div>
  );
}

// Rows that have grown do not move the end until they are measured.
const styles = StyleSheet.create({ content: { marginTop: 'auto', overflow: 'hidden' } });
