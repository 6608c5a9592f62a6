import { FlashList } from '@shopify/flash-list';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/theme';
import { Chip } from '../Chip';
import type { Option } from '../options';
import { SideScroller } from '../SideScroller';

interface ConsoleListProps<Item> {
  items: readonly Item[];
  row(item: Item): ReactElement;
  empty: ReactElement;
  onEndReached?(): void;
}

export const ConsoleList = <Item extends { id: string | number }>({
  items,
  row,
  empty,
  onEndReached,
}: ConsoleListProps<Item>) => (
  <FlashList
    data={items}
    keyExtractor={({ id }) => String(id)}
    renderItem={({ item }) => <View style={styles.row}>{row(item)}</View>}
    ListEmptyComponent={empty}
    onEndReached={onEndReached}
    maintainVisibleContentPosition={{ disabled: true }}
    keyboardShouldPersistTaps="handled"
    tabIndex={0}
    contentContainerStyle={styles.list}
  />
);

/** Holds the search box above a list. */
export const AboveList = ({ children }: PropsWithChildren) => <View style={styles.above}>{children}</View>;

interface ListFilterProps<Value> {
  options: Option<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export const ListFilter = <Value extends string>({ options, value, onChange }: ListFilterProps<Value>) => (
  <SideScroller>
    {options.map((option) => (
      <Chip
        key={option.value}
        kind="radio"
        label={option.label}
        selected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </SideScroller>
);

const styles = StyleSheet.create({
  list: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  row: { paddingBottom: space.sm },
  above: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
