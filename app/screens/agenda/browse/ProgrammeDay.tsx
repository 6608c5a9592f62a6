import { filterSessions, type SessionFilters } from '@brassard/domain/agenda/filters';
import { byStart } from '@brassard/domain/agenda/programme';
import type { Session } from '@brassard/domain/agenda/schemas';
import { memo, useMemo } from 'react';
import { EmptyState } from '~/components/EmptyState';
import { useRowTranslator } from '~/locales/useLanguage';
import { useAgendaSelection } from '~/store/api/agenda';
import type { DayProps, DayViewProps } from '../parts/props';
import { DayList } from './DayList';
import { Timetable } from './Timetable';

/** A cancelled session stays in its place for those who starred it. */
function useSessionsOfDay({ programme, day }: DayProps): Session[] {
  const held = programme.onDay(day);
  const cancelled = useAgendaSelection(({ entries }) =>
    entries.flatMap((entry) =>
      entry.cancelled && entry.kind === 'session' && programme.time.programmeDay(entry.start) === day
        ? entry.session
        : [],
    ),
  );
  return useMemo(
    () => (cancelled.length > 0 ? [...held, ...cancelled].sort(byStart) : held),
    [held, cancelled],
  );
}

export const ProgrammeDay = memo(function ProgrammeDay({
  asList,
  action,
  filters,
  ...props
}: DayViewProps & { filters: SessionFilters }) {
  const t = useRowTranslator();
  const all = useSessionsOfDay(props);
  const sessions = useMemo(() => filterSessions(all, filters), [all, filters]);
  const subject = JSON.stringify([props.day, filters]);

  if (all.length === 0)
    return (
      <EmptyState
        icon="calendar-blank-outline"
        title={t('agenda.empty.day')}
        message={t('agenda.empty.dayHint')}
      />
    );
  if (sessions.length === 0) {
    return (
      <EmptyState
        icon="filter-outline"
        title={t('agenda.empty.filtered')}
        message={t('agenda.empty.filteredHint')}
        action={action}
      />
    );
  }
  return asList ? (
    <DayList {...props} sessions={sessions} subject={subject} />
  ) : (
    <Timetable key={subject} {...props} sessions={sessions} />
  );
});
