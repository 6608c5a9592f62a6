import { filterSessions, type SessionFilters } from '@brassard/domain/agenda/filters';
import type { Programme } from '@brassard/domain/agenda/programme';
import { toMillis } from '@brassard/domain/time/clock';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '~/components/EmptyState';
import type { Action } from '~/components/form/ActionButton';
import { Txt } from '~/components/Txt';
import { useSearch } from '~/hooks/useSearch';
import { useRowTranslator } from '~/locales/useLanguage';
import { searchOfSessions } from '~/store/api/agenda';
import { useColours } from '~/theme';
import { SessionList } from '../parts/SessionList';

interface SearchResultsProps {
  programme: Programme;
  now: number;
  query: string;
  filters: SessionFilters;
  clearFilters: Action;
}

/** Covers its parent. Before anything is typed it lists every day, so the first key only redraws rows. */
export function SearchResults({ programme, now, query, filters, clearFilters }: SearchResultsProps) {
  const t = useRowTranslator();
  // What is still to come goes first. It is settled once, so that the passing of time moves no row.
  const [firstToCome] = useState(() =>
    Math.max(
      0,
      programme.sessions.findIndex(({ end }) => toMillis(end) > now),
    ),
  );
  const { results, isComplete } = useSearch(searchOfSessions(programme.sessions), query, firstToCome);
  const shown = useMemo(() => filterSessions(results, filters), [results, filters]);
  const hidden = results.length - shown.length;
  const foundNothing = isComplete && shown.length === 0;

  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: useColours().page }]}>
      <SessionList
        programme={programme}
        data={shown}
        subject={JSON.stringify([query, filters])}
        ListHeaderComponent={
          <View aria-live="polite">
            {foundNothing ? (
              <EmptyState
                icon="magnify"
                title={t('agenda.search.none')}
                message={hidden > 0 ? t('agenda.search.hidden', { count: hidden }) : t('agenda.search.hint')}
                action={hidden > 0 ? clearFilters : undefined}
              />
            ) : (
              <Txt size="small" colour="muted">
                {isComplete
                  ? t('agenda.search.found', { count: shown.length })
                  : t('agenda.search.searching')}
              </Txt>
            )}
          </View>
        }
      />
    </View>
  );
}
