import { NO_FILTERS } from '@brassard/domain/agenda/filters';
import type { Programme } from '@brassard/domain/agenda/programme';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DayPicker } from '~/components/agenda/DayPicker';
import { Chip } from '~/components/Chip';
import { EmptyState } from '~/components/EmptyState';
import { Offstage } from '~/components/Offstage';
import { Screen } from '~/components/Screen';
import { SideScroller } from '~/components/SideScroller';
import { Column, Row } from '~/components/Stack';
import { useProgramme } from '~/store/api/agenda';
import { useNow } from '~/store/useNow';
import { size, space } from '~/theme';
import { Loaded } from '../Loaded';
import { AgendaHeader } from './browse/AgendaHeader';
import { FilterChips } from './browse/FilterChips';
import { ProgrammeDay } from './browse/ProgrammeDay';
import { SearchResults } from './browse/SearchResults';
import { useAgendaView } from './browse/useAgendaView';
import { ClashBar } from './mine/ClashBar';
import { MyDay } from './mine/MyDay';
import { DeviceTimeNote } from './parts/DeviceTimeNote';

function PublishedAgenda({ programme }: { programme: Programme }) {
  const { t } = useTranslation();
  const now = useNow();
  const view = useAgendaView(programme, now);
  const { day, isMine, setMine, filters, setFilters, query, setQuery, asList, setAsList } = view;
  const isSearching = query !== undefined;
  const shown = { programme, day, now };
  const clearFilters = useMemo(
    () => ({ label: t('agenda.filters.clear'), onPress: () => setFilters(NO_FILTERS) }),
    [t, setFilters],
  );
  const mineChip = (
    <Chip
      label={t('agenda.mine')}
      icon={isMine ? 'star' : 'star-outline'}
      selected={isMine}
      onPress={() => setMine(!isMine)}
    />
  );

  return (
    <Screen
      header={<AgendaHeader {...{ query, setQuery, isMine, asList, setAsList }} />}
      scroll={false}
      width={asList || isMine || isSearching ? 'column' : 'full'}
    >
      <Column gap="sm" style={styles.controls}>
        {!isSearching && (
          <DayPicker
            days={programme.days}
            today={programme.time.programmeDay(now)}
            selected={day}
            onSelect={view.setDay}
          />
        )}
        {isMine ? (
          <Row wrap style={styles.padded}>
            {mineChip}
            <ClashBar {...shown} />
          </Row>
        ) : (
          <SideScroller>
            {!isSearching && mineChip}
            <FilterChips
              programme={programme}
              among={isSearching ? programme.sessions : programme.onDay(day)}
              filters={filters}
              onChange={setFilters}
            />
          </SideScroller>
        )}
        <DeviceTimeNote
          asDifference
          at={programme.onDay(day)[0]?.start ?? now}
          style={[styles.padded, styles.note]}
        />
      </Column>
      <Column grow>
        <Offstage when={isSearching}>
          {isMine ? (
            <MyDay
              {...shown}
              asList={asList}
              action={{ label: t('agenda.browse'), onPress: () => setMine(false) }}
            />
          ) : (
            <ProgrammeDay {...shown} asList={asList} filters={filters} action={clearFilters} />
          )}
        </Offstage>
        {isSearching && (
          <SearchResults programme={programme} query={query} filters={filters} clearFilters={clearFilters} />
        )}
      </Column>
    </Screen>
  );
}

export function AgendaScreen() {
  const { t } = useTranslation();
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

const styles = StyleSheet.create({
  controls: { maxWidth: size.column, paddingVertical: space.xs },
  padded: { paddingHorizontal: space.lg },
  note: { marginTop: -space.xs },
});
