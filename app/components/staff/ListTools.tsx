import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '~/theme';
import { Chip } from '../Chip';
import { SearchBox } from '../form/SearchBox';
import type { Option } from '../options';
import { SideScroller } from '../SideScroller';
import { Row } from '../Stack';
import { useIsWide } from './useIsWide';

interface ListToolsProps<Value> {
  search: ComponentProps<typeof SearchBox>;
  filter?: { options: Option<Value>[]; value: Value; onChange(value: NoInfer<Value>): void };
}

/** The search box above a list, with a filter when there is something to choose. */
export function ListTools<Value extends string>({ search, filter }: ListToolsProps<Value>) {
  const chips = filter?.options.map(({ value, label }) => (
    <Chip
      key={value}
      kind="radio"
      label={label}
      selected={value === filter.value}
      onPress={() => filter.onChange(value)}
    />
  ));
  const hasChoice = chips !== undefined && chips.length > 1;
  // A mouse cannot scroll sideways, so a laptop's chips wrap.
  const isOneLine = useIsWide() && hasChoice;

  return (
    <View style={isOneLine && styles.line}>
      <View style={[styles.search, isOneLine && styles.searchInLine]}>
        <SearchBox {...search} />
      </View>
      {isOneLine ? (
        <Row grow wrap style={styles.chips}>
          {chips}
        </Row>
      ) : (
        hasChoice && <SideScroller>{chips}</SideScroller>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingRight: space.lg },
  search: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  searchInLine: { width: 336, paddingRight: space.md },
  chips: { rowGap: 0, alignContent: 'center' },
});
