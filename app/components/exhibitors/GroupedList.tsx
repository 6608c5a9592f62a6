import type { FlashListProps } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { CardList } from '../CardList';
import { ListHeading } from '../ListHeading';

export interface Group<Item> {
  title: string;
  items: readonly Item[];
}

interface GroupedListProps<Item> extends Pick<
  FlashListProps<unknown>,
  'ListHeaderComponent' | 'ListEmptyComponent'
> {
  groups: Group<Item>[];
  subject?: string;
  children(item: Item): ReactElement;
}

/** Cards under counted headings. An empty group is left out. */
export function GroupedList<Item extends { id: string }>({
  groups,
  children,
  ...props
}: GroupedListProps<Item>) {
  const rows = useMemo(
    () =>
      groups
        .filter(({ items }) => items.length > 0)
        .flatMap((group) => [undefined, ...group.items].map((item) => ({ group, item }))),
    [groups],
  );
  return (
    <CardList
      {...props}
      ListHeaderComponentStyle={null}
      data={rows}
      keyExtractor={({ group, item }) => item?.id ?? group.title}
      getItemType={({ item }) => (item ? 'card' : 'heading')}
      renderItem={({ item: { group, item } }) =>
        item ? children(item) : <ListHeading title={group.title} count={group.items.length} />
      }
    />
  );
}
