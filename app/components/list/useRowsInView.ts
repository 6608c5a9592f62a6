import { useVirtualizer, type Range, type VirtualItem, type Virtualizer } from '@tanstack/react-virtual';
import { useCallback, type KeyboardEvent, type RefObject } from 'react';
import { jumpToEnd, useFocusedRow } from './listKeyboard';
import type { LongListProps } from './props';
import { useFirstFrame } from './useFirstFrame';

/** Most subjects, such as each key of a search, are never scrolled. */
const ROWS_BEYOND_VIEW = { atFirst: 1, onceScrolled: 4 };
const USUAL_HEIGHT = 72;
/** The virtualizer's first item is the list's header, so each row's number there is one more than its index. */
const HEADER = 0;

/**
 * Whether a row lies above what the reader was looking at. The library's own test goes by places that are out of date
 * once a first row has been measured.
 */
function isAboveReader(
  { index }: VirtualItem,
  _growth: number,
  list: Virtualizer<HTMLElement, Element>,
): boolean {
  if (!list.scrollOffset) return false;
  const held =
    list.scrollDirection === 'backward'
      ? list.range?.endIndex
      : list.getVirtualItemForOffset(list.scrollOffset)?.index;
  return index < (held ?? HEADER);
}

/** The rows to draw, each with the space to leave for the others. */
export function useRowsInView<Item>(scroller: RefObject<HTMLElement | null>, props: LongListProps<Item>) {
  const { data, keyExtractor, stickyHeaderIndices: headings = [] } = props;
  const { onFocus, rowsToDraw } = useFocusedRow();
  const itemAt = (index: number) => data[index] as Item;
  const heightAt = (index: number) => props.heightOf?.(itemAt(index)) ?? USUAL_HEIGHT;
  const keyAt = useCallback(
    (index: number) => (keyExtractor && index >= 0 ? keyExtractor(data[index] as Item) : index),
    [data, keyExtractor],
  );
  const opening = useFirstFrame(scroller, props, { keyAt, heightAt });
  const headingOver = (number: number) => headings.filter((index) => index < number).at(-1) ?? -1;

  function numbersToDraw(range: Range): number[] {
    const isScrolled = Math.abs(range.startIndex - opening.row) > 1;
    const overscan = isScrolled ? ROWS_BEYOND_VIEW.onceScrolled : ROWS_BEYOND_VIEW.atFirst;
    return rowsToDraw({ ...range, overscan }, [HEADER, headingOver(range.startIndex) + 1]);
  }

  const virtualizer = useVirtualizer({
    enabled: opening.isOver,
    count: data.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((number: number) => keyAt(number - 1), [keyAt]),
    estimateSize: (number) => (number === HEADER ? 0 : heightAt(number - 1)),
    initialRect: { width: 0, height: opening.guessed },
    initialOffset: ({ measurementsCache }) => (opening.row && measurementsCache[opening.row + 1]?.start) ?? 0,
    rangeExtractor: numbersToDraw,
    // This is what makes it follow the first row in view by its key. It is never taken to be at its end.
    anchorTo: props.holdsPlace ? 'end' : 'start',
    scrollEndThreshold: -1,
  });
  virtualizer.shouldAdjustScrollPositionOnItemSizeChange = isAboveReader;

  const row = (index: number) => ({ index, item: itemAt(index), key: opening.reactKeyOf(keyAt(index)) });
  const placed = virtualizer.getVirtualItems();
  if (!opening.isOver)
    return {
      rows: opening.indexes.map((index) => ({ ...row(index), spaceAbove: 0, isSticky: false })),
      keyboard: { onFocus },
    };

  const stuck = headingOver(virtualizer.range?.startIndex ?? HEADER);
  return {
    rows: placed.slice(1).map(({ index: number, start }, before) => ({
      ...row(number - 1),
      spaceAbove: start - (placed[before]?.end ?? 0),
      isSticky: number > stuck && headings.includes(number - 1),
    })),
    spaceBelow: virtualizer.getTotalSize() - (placed.at(-1)?.end ?? 0),
    measure: virtualizer.measureElement,
    keyboard: { onFocus, onKeyDown: (event: KeyboardEvent) => jumpToEnd(virtualizer, event) },
  };
}
