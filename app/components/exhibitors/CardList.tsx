import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';

export interface CardListHandle {
  jumpTo(index: number): void;
}

interface CardListProps<Item> extends FlashListProps<Item> {
  /** What the list answers, such as a search. When it changes, the list starts from its top again. */
  question?: string;
  ref?: Ref<CardListHandle>;
}

/** A better match must come into view, where FlashList would hold on to the row that was first before. */
const FREE_POSITION = { disabled: true };

export function CardList<Item>({ question, ref, ...props }: CardListProps<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => list.current?.scrollToTop({ animated: false }), [question]);
  useImperativeHandle(ref, () => ({
    jumpTo: (index) => list.current?.scrollToIndex({ index, animated: false }),
  }));
  return (
    <FlashList
      ref={list}
      maintainVisibleContentPosition={FREE_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingHorizontal: space.lg, paddingBottom: space.lg } });
