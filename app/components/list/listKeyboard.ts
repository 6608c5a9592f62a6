// How a browser's long lists answer the keyboard.
import { defaultRangeExtractor, type Range, type Virtualizer } from '@tanstack/react-virtual';
import { useState, type FocusEvent, type KeyboardEvent } from 'react';

/** The Tab key needs the next control to be there, and the next row may be a heading. */
const ROWS_AROUND_FOCUS = 2;

/** Keeps the row that has the keyboard drawn, however far the list is scrolled. */
export function useFocusedRow() {
  const [focused, setFocused] = useState<number>();
  return {
    onFocus({ target }: FocusEvent) {
      const row = target.matches(':focus-visible') ? target.closest<HTMLElement>('.list-row') : null;
      setFocused(row ? Number(row.dataset.index) : undefined);
    },
    /** In order: the rows of the range, those around the focus, and any `others`. */
    rowsToDraw(range: Range, others: number[] = []): number[] {
      const row = Math.min(focused ?? -1, range.count - 1);
      const around = { ...range, startIndex: row, endIndex: row, overscan: ROWS_AROUND_FOCUS };
      const rows = (row < 0 ? [range] : [range, around]).flatMap(defaultRangeExtractor);
      return [...new Set([...others, ...rows])].sort((a, b) => a - b);
    },
  };
}

/** For Home and End. The browser's own glide would stop at the first row that has to be measured. */
export function jumpToEnd(list: Virtualizer<HTMLElement, Element>, event: KeyboardEvent): void {
  if (event.key !== 'Home' && event.key !== 'End') return;
  // A row's sheet is elsewhere in the page, but its keys come here too.
  if (!document.activeElement?.matches('.list, .list :not(input, textarea)')) return;
  event.preventDefault();
  if (event.key === 'End') list.scrollToEnd();
  else list.scrollToIndex(0, { align: 'start' });
}
