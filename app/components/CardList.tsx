import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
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

/** A virtualised list with a screen's padding. Each row brings the space below it. */
export function CardList<Item>({ subject, ref, ...props }: CardListProps<Item>) {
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
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { paddingBottom: space.md },
});
