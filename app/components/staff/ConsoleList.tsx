import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/theme';
import { CardList } from '../CardList';
import type { LongListProps } from '../list/props';

export interface ConsoleListProps<Item> extends Omit<LongListProps<Item>, 'renderItem'> {
  row(item: Item): ReactElement;
  /** Rows touch one another and the list's edges, as a table's do. */
  flush?: boolean;
}

export const ConsoleList = <Item extends { id: string | number }>({
  row,
  flush,
  ...list
}: ConsoleListProps<Item>) => (
  <CardList
    {...list}
    keyExtractor={({ id }) => String(id)}
    renderItem={({ item }) => <View style={!flush && styles.row}>{row(item)}</View>}
    tabIndex={0}
    contentContainerStyle={!flush && styles.list}
  />
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { paddingBottom: space.sm },
});
