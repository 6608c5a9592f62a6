import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '~/theme';
import { Frozen } from './Frozen';
import { useFirstRows } from './list/useFirstRows';
import { useOpening } from './list/useOpening';

export interface CardListProps<Item> extends Omit<
  FlashListProps<Item>,
  keyof ReturnType<typeof useOpening>['props']
> {
  /** Names what is listed, such as the search. When it changes, the list opens afresh and reuses its rows. */
  subject?: unknown;
  /** The row at which a new subject opens. */
  openAt?: number;
  ref?: RefObject<FlashListRef<Item> | null>;
}

/** About one card. FlashList's own default doubles the rows that each new day, filter or key has to draw. */
const DRAW_DISTANCE = 150;
/** A better match must come into view, where FlashList would hold on to the row that was first before. */
const STAY_AT_OFFSET = { disabled: true };

/** A virtualised list with a screen's padding. Each row brings the space below it. */
export function CardList<Item>({ subject, openAt = 0, ref, ...props }: CardListProps<Item>) {
  const own = useRef<FlashListRef<Item>>(null);
  const list = ref ?? own;
  const opening = useOpening(list, subject, openAt);
  const firstRows = useFirstRows(subject, openAt, props);

  return (
    <Frozen when={opening.mustMove}>
      <FlashList
        ref={list}
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={STAY_AT_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.spaced}
        ListFooterComponentStyle={styles.spaced}
        // FlashList picks the sticky heading only on a scroll, and turning the screen moves the rows without one.
        onContentSizeChange={props.stickyHeaderIndices && (() => opening.tellOffset())}
        {...props}
        {...opening.props}
        {...firstRows}
      />
    </Frozen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.xs },
  spaced: { paddingBottom: space.md },
});
