import { letterOf } from '@brassard/domain/exhibitors/alphabet';
import type { Directory } from '@brassard/domain/exhibitors/directory';
import {
  applyFilters,
  facetsInUse,
  facetsOf,
  NO_FILTERS,
  type Filters,
} from '@brassard/domain/exhibitors/filters';
import type { Exhibitor } from '@brassard/domain/exhibitors/schemas';
import { summaryOf } from '@brassard/domain/exhibitors/summary';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { CardList } from '~/components/CardList';
import { EmptyState } from '~/components/EmptyState';
import { LetterJump, letterName } from '~/components/exhibitors/LetterJump';
import { ListHeading } from '~/components/ListHeading';
import { NoMatch, SearchBar } from '~/components/exhibitors/SearchBar';
import { Skeleton } from '~/components/Skeleton';
import { Txt } from '~/components/Txt';
import { useSearch } from '~/hooks/useSearch';
import { useRowTranslator } from '~/locales/useLanguage';
import { useCongress } from '~/store/api/congress';
import { space } from '~/theme';
import { FilterChips } from './FilterChips';
import { FIRM_CARD_HEIGHT, FirmCard } from './FirmCard';
import { WalkBanner } from './WalkBanner';

interface ExhibitorListProps {
  directory: Directory;
  /** The hall to start filtered by. */
  hallId: string | undefined;
}

export const ExhibitorList = memo(function ExhibitorList({ directory, hallId }: ExhibitorListProps) {
  const t = useRowTranslator();
  const hall = useCongress().hall(hallId);
  const [view, setView] = useState({
    query: '',
    filters: hall ? { ...NO_FILTERS, hall: [hall.id] } : NO_FILTERS,
    openAt: 0,
  });
  const { query, filters } = view;
  const setQuery = (text: string) => setView({ query: text, filters, openAt: 0 });
  const setFilters = useCallback(
    (chosen: Filters) => setView((last) => ({ ...last, filters: chosen, openAt: 0 })),
    [],
  );
  const { results, isComplete } = useSearch(directory.search, query);
  const shown = useMemo(() => applyFilters(results, filters), [results, filters]);
  const facets = useMemo(() => facetsOf(directory.all), [directory]);
  const isSearching = query.trim() !== '';
  const isFiltered = facetsInUse(filters).length > 0;

  function row({ item: firm, index }: { item: Exhibitor; index: number }) {
    const previous = shown[index - 1];
    const letter = !isSearching && letterOf(firm.name);
    return (
      <>
        {letter && letter !== (previous && letterOf(previous.name)) && (
          <ListHeading title={letterName(letter, t)} />
        )}
        <FirmCard firm={firm} summary={summaryOf(firm, query)} />
      </>
    );
  }

  const tally = (
    <Txt role="status" size="small" colour="muted" style={styles.tally}>
      {shown.length > 0 &&
        t(isSearching ? 'exhibitors.matches' : 'exhibitors.count', { count: shown.length })}
    </Txt>
  );
  const noMatch = isFiltered ? (
    <EmptyState
      icon="filter-off-outline"
      title={t('exhibitors.noMatch.title')}
      message={
        results.length > 0
          ? t('exhibitors.noMatch.filtered', { count: results.length })
          : t('exhibitors.noMatch.search')
      }
      action={{ label: t('exhibitors.filters.clear'), onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <NoMatch onClear={() => setQuery('')} />
  );

  return (
    <>
      <SearchBar label={t('exhibitors.search')} value={query} onChange={setQuery}>
        {!isSearching && (
          <LetterJump sorted={shown} onJump={(openAt) => setView({ query, filters, openAt })} />
        )}
      </SearchBar>
      <FilterChips facets={facets} found={results} filters={filters} onChange={setFilters} />
      <CardList
        subject={view}
        openAt={view.openAt}
        data={shown}
        heightOf={() => FIRM_CARD_HEIGHT}
        renderItem={row}
        ListHeaderComponentStyle={null}
        ListHeaderComponent={
          <>
            {!isSearching && <WalkBanner />}
            {(isSearching || isFiltered) && tally}
          </>
        }
        ListEmptyComponent={isComplete ? noMatch : <Skeleton />}
      />
    </>
  );
});

const styles = StyleSheet.create({ tally: { padding: space.xs, paddingBottom: space.sm } });
