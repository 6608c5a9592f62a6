import { progressOf } from '@brassard/domain/agenda/progress';
import type { Session } from '@brassard/domain/agenda/schemas';
import { findProgrammeFaults, PROGRAMME_FAULTS } from '@brassard/domain/staff/programme';
import { toMillis } from '@brassard/domain/time/clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListScreen } from '~/components/staff/ListScreen';
import type { TagProps } from '~/components/Tag';
import { useGo, useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useAllSessions } from '~/store/api/staffConsole';
import { Loaded } from '../Loaded';
import { useWhen } from '../useWhen';
import { NotImported } from './parts/NothingListed';
import { SearchedList, type ListFilter } from './parts/SearchedList';

/** A mark is both a tag and a filter. */
function useMarks(sessions: Session[]): ListFilter<Session>[] {
  const { t } = useTranslation();
  const congress = useCongress();
  return useMemo(() => {
    const marked = {
      ...findProgrammeFaults(sessions, congress),
      cancelled: sessions.filter(({ cancelled }) => cancelled),
    };
    return [...PROGRAMME_FAULTS, 'cancelled' as const].map((value) => {
      const kept = new Set(marked[value]);
      return { value, label: t(`staff.sessions.marks.${value}`), keeps: (session) => kept.has(session) };
    });
  }, [sessions, congress, t]);
}

function SessionList({ all }: { all: Session[] }) {
  const { t } = useTranslation();
  const { now, day, moment } = useWhen();
  const go = useGo();
  const { time, days, stage, track } = useCongress();
  const today = time.programmeDay(now);
  const sessions = useMemo(() => [...all].sort((a, b) => toMillis(a.start) - toMillis(b.start)), [all]);
  const marks = useMarks(sessions);
  const fields = useMemo(
    (): ((session: Session) => string)[] => [
      ({ title }) => title,
      ({ speakerNames }) => speakerNames.join(', '),
      ({ stageId }) => stage(stageId)?.name ?? '',
    ],
    [stage],
  );

  const filters: ListFilter<Session>[] = [
    {
      value: 'ahead',
      label: t('staff.sessions.ahead'),
      keeps: ({ start, end }) => toMillis(end) > now && time.programmeDay(start) === today,
    },
    ...marks,
    ...days.map((value) => ({
      value,
      label: day(value),
      keeps: ({ start }: Session) => time.programmeDay(start) === value,
    })),
  ];
  const tags = (session: Session): (TagProps | false)[] => [
    !session.cancelled &&
      progressOf(session, now) === 'live' && { label: t('agenda.live'), tone: 'red', icon: 'access-point' },
    session.isWorkshop && { label: t('staff.fields.isWorkshop'), tone: 'navy' },
    ...marks
      .filter(({ keeps }) => keeps(session))
      .map(({ value, label }): TagProps => ({ label, tone: value === 'cancelled' ? 'red' : 'amber' })),
  ];

  return (
    <SearchedList
      items={sessions}
      searchLabel={t('staff.sessions.search')}
      fields={fields}
      filters={filters}
      firstFilter={useParams<'StaffSessions'>()?.show ?? 'ahead'}
      columns={[
        { heading: t('staff.fields.title'), share: 6, text: ({ title }) => title },
        {
          heading: t('staff.columns.time'),
          share: 3.5,
          text: ({ start, end }) => `${moment(start)}–${time.clock(end)}`,
        },
        {
          heading: t('staff.fields.stageId'),
          share: 2.5,
          text: ({ stageId }) => stage(stageId)?.name ?? t('staff.session.noStage'),
        },
        {
          heading: t('staff.fields.trackId'),
          share: 3.5,
          text: ({ trackId }) => track(trackId)?.name ?? '',
          onCard: false,
        },
      ]}
      tags={tags}
      onOpen={({ id }) => go('StaffSession', { id })}
      empty={<NotImported kind="sessions" />}
    />
  );
}

export function SessionsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  return (
    <ListScreen
      title={t('staff.menu.sessions')}
      add={{ icon: 'plus', label: t('staff.session.add'), onPress: () => go('StaffNewSession') }}
    >
      <Loaded from={useAllSessions()} padded>
        {(all) => <SessionList all={all} />}
      </Loaded>
    </ListScreen>
  );
}
