import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/theme';
import { ListHeading } from '../ListHeading';

export interface Group<Item> {
  title?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> {
  groups: Group<Item>[];
  keyOf(item: Item): string;
  children(item: Item): ReactElement;
  gap?: keyof typeof space;
  /** It brings its own margin above, so that one which shows nothing takes no room. */
  header?: ReactElement | null;
  empty: ReactElement | null;
}

type Line<Item> = { key: string; count: number } | { key: string; item: Item };

/** A virtualised list under headings. A group with no items is left out. */
export function GroupedList<Item>({
  groups,
  keyOf,
  children,
  gap = 'md',
  header,
  empty,
}: GroupedListProps<Item>) {
  const lines = groups.flatMap(({ title, items }): Line<Item>[] => [
    ...(title && items.length > 0 ? [{ key: title, count: items.length }] : []),
    ...items.map((item) => ({ key: keyOf(item), item })),
  ]);
  return (
    <FlashList
      data={lines}
      keyExtractor={({ key }) => key}
      getItemType={(line) => ('item' in line ? 'item' : 'heading')}
      renderItem={({ item: line }) =>
        'item' in line ? (
          <View style={{ paddingTop: space[gap] }}>{children(line.item)}</View>
        ) : (
          <View style={styles.heading}>
            <ListHeading title={line.key} count={line.count} />
          </View>
        )
      }
      // What arrives at the top is what matters most, so it must not be scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingBottom: space.lg },
  heading: { marginTop: space.sm, marginBottom: -space.sm },
});
