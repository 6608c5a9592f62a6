import { fold } from '@brassard/domain/text/fold';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { size, space } from '~/theme';
import { EmptyState } from './EmptyState';
import { ActionButton } from './form/ActionButton';
import { SearchBox } from './form/SearchBox';
import { Icon } from './Icon';
import { LongList } from './list/LongList';
import { ListRow } from './ListRow';
import { toggled, type Option } from './options';
import { Sheet } from './Sheet';
import { Row } from './Stack';
import { Txt } from './Txt';

const SEARCH_FROM = 10;
/** A choice further down than this is scrolled to. */
const ROWS_IN_VIEW = 6;
const MARKS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
} as const;

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  selected: readonly Value[];
  /** Several can be ticked, and each tick applies at once. Otherwise a choice closes the sheet. */
  multiple?: boolean;
  onChange(selected: Value[]): void;
  onClose(): void;
}

/** A pick list or a filter. A long one gets a search box. */
export function OptionSheet<Value extends string | number>(props: OptionSheetProps<Value>) {
  const { title, options, selected, multiple, onChange, onClose } = props;
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const shown = useMemo(
    () => options.filter(({ label }) => fold(label).includes(fold(query.trim()))),
    [options, query],
  );
  const [openingRow] = useState(() => {
    const chosen = multiple ? -1 : options.findIndex(({ value }) => selected.includes(value));
    return chosen < ROWS_IN_VIEW ? 0 : chosen - 2;
  });
  const isLong = options.length >= SEARCH_FROM;
  const role = multiple ? 'checkbox' : 'radio';

  function choose(value: Value) {
    onChange(multiple ? toggled(selected, value) : [value]);
    if (!multiple) onClose();
  }

  function row({ value, label, detail, count }: Option<Value>) {
    const isSelected = selected.includes(value);
    return (
      <ListRow
        role={role}
        aria-checked={isSelected}
        title={label}
        detail={detail}
        leading={<Icon name={MARKS[role][isSelected ? 1 : 0]} colour={isSelected ? 'plum' : 'muted'} />}
        trailing={
          count !== undefined && (
            <Txt size="small" colour="muted">
              {count}
            </Txt>
          )
        }
        onPress={() => choose(value)}
      />
    );
  }

  const footer = multiple && (
    <Row>
      <ActionButton
        label={t('common.clear')}
        look="outlined"
        disabled={selected.length === 0}
        onPress={() => onChange([])}
      />
      <ActionButton label={t('common.done')} grow onPress={onClose} />
    </Row>
  );

  return (
    <Sheet title={title} onClose={onClose} scroll={!isLong} footer={footer}>
      {isLong ? (
        <>
          <View style={styles.padded}>
            <SearchBox label={t('common.search')} value={query} onChange={setQuery} />
          </View>
          <LongList
            subject={query}
            data={shown}
            openAt={query ? 0 : openingRow}
            keyExtractor={({ value }) => String(value)}
            heightOf={() => size.button}
            renderItem={({ item }) => row(item)}
            contentContainerStyle={styles.padded}
            ListEmptyComponent={<EmptyState icon="magnify" title={t('common.noOptions')} />}
          />
        </>
      ) : (
        <View>
          {options.map((option) => (
            <View key={option.value}>{row(option)}</View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
