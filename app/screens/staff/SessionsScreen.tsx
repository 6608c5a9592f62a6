import type { Session } from '@brassard/domain/agenda/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { findProgrammeFaults, PROGRAMME_FAULTS } from '@brassard/domain/staff/programme';
import { toMillis } from '@brassard/domain/time/clock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchBox } from '~/components/form/SearchBox';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { AboveList, ConsoleList, ListFilter } from '~/components/staff/ConsoleList';
import { ConsoleRow } from '~/components/staff/ConsoleRow';
import type { TagProps } from '~/components/Tag';
import { useSearch } from '~/hooks/useSearch';
import { useFormat } from '~/locales/useFormat';
import { useGo, useParams } from '~/navigation/hooks';
import { useCongress } from '~/store/api/congress';
import { useAllSessions } from '~/store/api/staffConsole';
import { useNow } from '~/store/useNow';
import { Loaded } from '../Loaded';
import { NoMatch, NotImported } from './parts/NothingListed';
import { useWhen } from '~/screens/useWhen';

/** Each mark that some session has, with those that have it. A mark is both a tag and a filter. */
function useMarks(sessions: Session[]) {
  const congress = useCongress();
  return useMemo(() => {
    const marked = {
      ...findProgrammeFaults(sessions, congress),
      cancelled: sessions.filter(({ cancelled }) => cancelled),
    };
    return [...PROGRAMME_FAULTS, 'cancelled' as const]
      .map((mark) => ({ mark, sessions: new Set(marked[mark]) }))
      .filter(({ mark }) => marked[mark].length > 0);
  }, [sessions, congress]);
}

function SessionList({ all }: { all: Session[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { moment } = useWhen();
  const go = useGo();
  const { time, days, stage } = useCongress();
  const today = time.programmeDay(useNow());
  const [query, setQuery] = useState('');
  const [wanted, setWanted] = useState(useParams<'StaffSessions'>()?.show ?? today);

  const sessions = useMemo(() => [...all].sort((a, b) => toMillis(a.start) - toMillis(b.start)), [all]);
  const marks = useMarks(sessions);
  const search = useMemo(
    () =>
      createSearch(sessions, [
        ({ title }) => title,
        ({ speakerNames }) => speakerNames.join(', '),
        ({ stageId }) => stage(stageId)?.name ?? '',
      ]),
    [sessions, stage],
  );
  const { results } = useSearch(search, query);

  const filters = [
    ...marks.map(({ mark }) => ({ value: mark, label: t(`staff.sessions.marks.${mark}`) })),
    { value: '', label: t('staff.sessions.all') },
    ...days.map((day) => ({
      value: day,
      label: day === today ? t('common.today') : format.day(day, 'short'),
    })),
  ];
  const show = filters.some(({ value }) => value === wanted) ? wanted : '';
  const marked = marks.find(({ mark }) => mark === show)?.sessions;
  const isShown = (session: Session) =>
    !show || (marked?.has(session) ?? time.programmeDay(session.start) === show);

  const tagsOf = (session: Session): (TagProps | false)[] => [
    session.isWorkshop && { label: t('staff.fields.isWorkshop'), tone: 'navy' },
    ...marks.map(
      ({ mark, sessions }): TagProps | false =>
        sessions.has(session) && {
          label: t(`staff.sessions.marks.${mark}`),
          tone: mark === 'cancelled' ? 'red' : 'amber',
        },
    ),
  ];

  function searchAllDays(text: string) {
    if (!query) setWanted('');
    setQuery(text);
  }

  return (
    <>
      <AboveList>
        <SearchBox label={t('staff.sessions.search')} value={query} onChange={searchAllDays} />
      </AboveList>
      <ListFilter options={filters} value={show} onChange={setWanted} />
      <ConsoleList
        key={show + query}
        items={(query.trim() ? results : sessions).filter(isShown)}
        empty={<NoMatch />}
        row={(session) => (
          <ConsoleRow
            title={session.title}
            facts={[
              `${moment(session.start)}–${time.clock(session.end)}`,
              stage(session.stageId)?.name ?? t('staff.session.noStage'),
            ]}
            tags={tagsOf(session)}
            onPress={() => go('StaffSession', { id: session.id })}
          />
        )}
      />
    </>
  );
}

export function SessionsScreen() {
  const { t } = useTranslation();
  const go = useGo();
  const add = <IconButton icon="plus" label={t('staff.session.add')} onPress={() => go('StaffNewSession')} />;
  return (
    <Screen title={t('staff.menu.sessions')} actions={add} scroll={false} width="wide">
      <Loaded from={useAllSessions()} padded>
        {(all) => (all.length > 0 ? <SessionList all={all} /> : <NotImported kind="sessions" />)}
      </Loaded>
    </Screen>
  );
}
