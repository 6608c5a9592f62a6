import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { useSettled } from '~/hooks/useSettled';
import { space } from '~/theme';

export interface CardListProps<Item> extends FlashListProps<Item> {
  /** Names what is listed, such as the search. When it changes, the list returns to its top and reuses its rows. */
  subject?: unknown;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** About one card. FlashList's own default doubles the rows that each new day, filter or key has to draw. */
const DRAW_DISTANCE = 150;
/** A better match must come into view, where FlashList would hold on to the row that was first before. */
const STAY_AT_OFFSET = { disabled: true };

/** More than anyone can scroll past before the rest follows. */
const FIRST_ROWS = 300;
const UNSEEN = Symbol();

/** FlashList plans a place for every row before it draws one, so a new subject's first frames get only its first rows. */
function useFirstRows<Item>(subject: unknown, props: FlashListProps<Item>) {
  const { data, stickyHeaderIndices, initialScrollIndex } = props;
  const end = useSettled(subject, UNSEEN) === subject ? Infinity : (initialScrollIndex ?? 0) + FIRST_ROWS;
  return useMemo(() => {
    if (!data || data.length <= end) return undefined;
    return {
      data: data.slice(0, end),
      stickyHeaderIndices: stickyHeaderIndices?.filter((index) => index < end),
    };
  }, [data, stickyHeaderIndices, end]);
}

/** A virtualised list with a screen's padding. Each row brings the space below it. */
export function CardList<Item>({ subject, ref, ...props }: CardListProps<Item>) {
  const firstRows = useFirstRows(subject, props);
  const own = useRef<FlashListRef<Item>>(null);
  const list = ref ?? own;
  const listed = useRef(subject);
  useLayoutEffect(() => {
    if (listed.current !== subject) list.current?.scrollToOffset({ offset: 0, animated: false });
    listed.current = subject;
  }, [list, subject]);

  return (
    <FlashList
      ref={list}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={STAY_AT_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.spaced}
      ListFooterComponentStyle={styles.spaced}
      {...props}
      {...firstRows}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { paddingBottom: space.md },
});
