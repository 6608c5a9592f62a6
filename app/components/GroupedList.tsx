import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/theme';
import { CardList } from './CardList';
import type { LongListProps } from './list/props';
import { ListHeading } from './ListHeading';

export interface Group<Item> {
  title?: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> extends Pick<
  LongListProps<unknown>,
  'ListHeaderComponent' | 'ListFooterComponent' | 'ListEmptyComponent'
> {
  groups: Group<Item>[];
  keyOf(item: Item): string;
  subject?: string;
  /** The space around cards that bring none of their own. */
  gap?: 'sm' | 'md';
  /** A guess, by which the first cards to draw are counted. */
  cardHeight?: number;
  children(item: Item): ReactElement;
}

const HEADING_HEIGHT = 32;

type Line<Item> = { title: string; count: number } | { item: Item };

/** Cards under counted headings. An empty group is left out. */
export function GroupedList<Item>({
  groups,
  keyOf,
  gap,
  cardHeight = 100,
  children,
  ...props
}: GroupedListProps<Item>) {
  const lines = useMemo(
    () =>
      groups.flatMap(({ title, items }): Line<Item>[] => [
        ...(title && items.length > 0 ? [{ title, count: items.length }] : []),
        ...items.map((item) => ({ item })),
      ]),
    [groups],
  );
  const card = (item: Item) => (gap ? <View style={styles[gap]}>{children(item)}</View> : children(item));
  const startsWithHeading = lines[0] && 'title' in lines[0];
  return (
    <CardList
      {...props}
      {...(gap && { contentContainerStyle: startsWithHeading ? styles.underHeading : styles.padded })}
      ListHeaderComponentStyle={null}
      data={lines}
      keyExtractor={(line) => ('item' in line ? keyOf(line.item) : line.title)}
      getItemType={(line) => ('item' in line ? 'card' : 'heading')}
      heightOf={(line) => ('item' in line ? cardHeight : HEADING_HEIGHT)}
      renderItem={({ item: line }) => ('item' in line ? card(line.item) : <ListHeading {...line} />)}
    />
  );
}

const styles = StyleSheet.create({
  sm: { paddingBottom: space.sm },
  md: { paddingBottom: space.md },
  padded: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  underHeading: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
