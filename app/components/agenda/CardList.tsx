import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';

export interface CardListProps<Item> extends FlashListProps<Item> {
  /** Names what is listed, such as the search. When it changes, the list returns to its top and reuses its rows. */
  subject?: unknown;
}

const STAY_AT_OFFSET = { disabled: true };

/** A virtualised list with a screen's padding. Each row brings the space below it. */
export function CardList<Item>({ subject, ...props }: CardListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const listed = useRef(subject);
  useLayoutEffect(() => {
    if (listed.current !== subject) list.current?.scrollToOffset({ offset: 0, animated: false });
    listed.current = subject;
  }, [subject]);

  return (
    <FlashList
      ref={list}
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
