import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import { LongList } from '~/components/list/LongList';
import { Sheet } from '~/components/Sheet';
import { useSearch } from '~/hooks/useSearch';
import { space } from '~/theme';
import type { Guide } from '../state/useGuide';
import { searchOf, type Entry } from './entries';
import { EntryRow } from './EntryRow';

interface PlaceListProps {
  guide: Guide;
  /** Leaves out what no route can reach. */
  drawnOnly?: boolean;
  onPick(entry: Entry): void;
}

/** Every hall, service, firm and booth that matches. It is also the whole map for whoever cannot see the picture. */
export function PlaceList({
  guide,
  query,
  header,
  drawnOnly,
  onPick,
}: PlaceListProps & { query: string; header?: ReactElement | null }) {
  const { t } = useTranslation();
  const { results, isComplete } = useSearch(
    searchOf(t, guide.plan, guide.links, guide.congress, guide.directory),
    query,
  );
  const entries = useMemo(
    () => (drawnOnly ? results.filter(({ place }) => place) : results),
    [results, drawnOnly],
  );
  return (
    <LongList
      subject={query}
      data={entries}
      renderItem={({ item }) => <EntryRow entry={item} onPick={onPick} />}
      contentContainerStyle={styles.padded}
      ListHeaderComponent={header}
      ListEmptyComponent={
        isComplete ? (
          <EmptyState icon="map-search-outline" title={t('map.search.none')} message={t('map.search.hint')} />
        ) : null
      }
    />
  );
}

export function PlacePicker({
  title,
  onPick,
  onClose,
  ...list
}: PlaceListProps & { title: string; onClose(): void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  function pick(entry: Entry) {
    onClose();
    onPick(entry);
  }
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <View style={styles.padded}>
        <SearchBox label={t('map.search.label')} value={query} onChange={setQuery} />
      </View>
      <PlaceList {...list} query={query} onPick={pick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ padded: { paddingHorizontal: space.lg, paddingBottom: space.sm } });
