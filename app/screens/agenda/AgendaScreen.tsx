import { NO_FILTERS } from '@brassard/domain/agenda/filters';
import type { Programme } from '@brassard/domain/agenda/programme';
import { useMemo } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { Frozen } from '~/components/Frozen';
import { Offstage } from '~/components/Offstage';
import { Screen } from '~/components/Screen';
import { Column } from '~/components/Stack';
import { useIndexAhead } from '~/hooks/useSearch';
import { useRowTranslator } from '~/locales/useLanguage';
import { searchOfSessions, useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { Loaded } from '../Loaded';
import { AgendaControls } from './browse/AgendaControls';
import { AgendaHeader } from './browse/AgendaHeader';
import { BackAtNow } from './browse/BackAtNow';
import { DayPages } from './browse/DayPages';
import { ProgrammeDay } from './browse/ProgrammeDay';
import { SearchResults } from './browse/SearchResults';
import { useAgendaView } from './browse/useAgendaView';
import { MyDay } from './mine/MyDay';

function PublishedAgenda({ programme }: { programme: Programme }) {
  const t = useRowTranslator();
  const now = useNow();
  const { day, setDay, isMine, setMine, filters, setFilters, query, setQuery, asList, setAsList } =
    useAgendaView(programme, now);
  useIndexAhead(searchOfSessions(programme.sessions));
  const isSearching = query !== undefined;
  const shown = { programme, day, now };
  const clearFilters = useMemo(
    () => ({ label: t('agenda.filters.clear'), onPress: () => setFilters(NO_FILTERS) }),
    [t, setFilters],
  );
  const programmeOf = (one: string) => (
    <ProgrammeDay {...shown} day={one} asList={asList} filters={filters} action={clearFilters} />
  );

  return (
    <Screen
      header={<AgendaHeader {...{ query, setQuery, isMine, asList, setAsList }} />}
      scroll={false}
      width={asList || isMine || isSearching ? 'column' : 'full'}
    >
      <AgendaControls {...shown} {...{ setDay, isMine, setMine, filters, setFilters, isSearching }} />
      <Column grow>
        <Offstage when={isSearching}>
          <Frozen when={isSearching}>
            <BackAtNow now={now} isToday={day === programme.time.programmeDay(now)}>
              {isMine ? (
                <MyDay
                  {...shown}
                  asList={asList}
                  action={{ label: t('agenda.browse'), onPress: () => setMine(false) }}
                />
              ) : asList ? (
                <DayPages days={programme.days} day={day}>
                  {programmeOf}
                </DayPages>
              ) : (
                programmeOf(day)
              )}
            </BackAtNow>
          </Frozen>
        </Offstage>
        {isSearching && <SearchResults {...{ programme, now, query, filters, clearFilters }} />}
      </Column>
    </Screen>
  );
}

export function AgendaScreen() {
  const t = useRowTranslator();
  const programme = useProgramme();
  if (programme.data?.isPublished) return <PublishedAgenda programme={programme.data} />;
  return (
    <Screen root title={t('common.tabs.Agenda')}>
      <Loaded from={programme}>
        {() => (
          <EmptyState
            icon="calendar-clock-outline"
            title={t('common.notPublished')}
            message={t('agenda.notPublished')}
          />
        )}
      </Loaded>
    </Screen>
  );
}
