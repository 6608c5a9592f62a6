import type { Programme } from '@brassard/domain/agenda/programme';
import type { SessionNote } from '@brassard/domain/agenda/schemas';
import { createSearch } from '@brassard/domain/search/createSearch';
import { useMemo, useState } from 'react';
import { NoticeCard, type NoticeCardProps } from '~/components/agenda/NoticeCard';
import { CardList } from '~/components/CardList';
import { EmptyState } from '~/components/EmptyState';
import { SearchBox } from '~/components/form/SearchBox';
import { IconButton } from '~/components/IconButton';
import { Screen } from '~/components/Screen';
import { Column, Row } from '~/components/Stack';
import { useSearch } from '~/hooks/useSearch';
import { useGo } from '~/navigation/hooks';
import { saveFile } from '~/services/saveFile';
import { useProgramme } from '~/store/api/agenda';
import { useExhibitors, useVisits } from '~/store/api/exhibitors';
import { useSessionNotes } from '~/store/api/sessionNotes';
import { useNow } from '~/store/useNow';
import { toastError } from '../errors';
import { Loaded } from '../Loaded';
import { DeviceTimeNote } from './parts/DeviceTimeNote';
import { useWords } from './parts/useWords';

type Note = NoticeCardProps & { id: string };

/** Notes on sessions, the latest first, and then notes on firms. */
function useAllNotes(sessionNotes: SessionNote[], programme: Programme): Note[] {
  const { t, dayAndSpan } = useWords();
  const go = useGo();
  const visits = useVisits();
  const directory = useExhibitors().data;
  return useMemo(() => {
    const onSessions = [...sessionNotes]
      .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt))
      .flatMap(({ sessionId: id, text }): Note[] => {
        const session = programme.session(id);
        if (!session) return [];
        const onPress = () => go('Session', { id });
        return [
          {
            id,
            icon: 'presentation',
            tone: 'plum',
            title: session.title,
            text,
            caption: dayAndSpan(session),
            onPress,
          },
        ];
      });
    const onFirms = [...visits.values()]
      .filter(({ note }) => note.trim() !== '')
      .map(({ exhibitorId: id, exhibitorName: title, note: text }): Note => {
        const onPress = directory?.exhibitor(id) && (() => go('Exhibitor', { id }));
        return {
          id,
          icon: 'storefront-outline',
          tone: 'green',
          title,
          text,
          caption: t('agenda.notes.booth'),
          onPress,
        };
      });
    return [...onSessions, ...onFirms];
  }, [sessionNotes, programme, visits, directory, go, t, dayAndSpan]);
}

const exportNotes = async (notes: Note[]) =>
  saveFile({
    name: 'notes.txt',
    mimeType: 'text/plain',
    content: notes.map(({ title, caption, text }) => `${title}\n${caption}\n\n${text}\n`).join('\n\n'),
  });

function Notes({ sessionNotes, programme }: { sessionNotes: SessionNote[]; programme: Programme }) {
  const { t } = useWords();
  const now = useNow();
  const [query, setQuery] = useState('');
  const notes = useAllNotes(sessionNotes, programme);
  const search = useMemo(() => createSearch(notes, [({ title }) => title, ({ text }) => text]), [notes]);
  const { results, isComplete } = useSearch(search, query);
  if (notes.length === 0)
    return (
      <EmptyState
        icon="note-text-outline"
        title={t('agenda.notes.none')}
        message={t('agenda.notes.noneHint')}
      />
    );
  return (
    <CardList
      data={results}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <NoticeCard {...item} />}
      ListHeaderComponent={
        <Row>
          <Column grow>
            <SearchBox label={t('agenda.notes.search')} value={query} onChange={setQuery} />
          </Column>
          <IconButton
            icon="tray-arrow-down"
            label={t('agenda.notes.export')}
            onPress={() => exportNotes(notes).catch(toastError)}
          />
        </Row>
      }
      ListFooterComponent={<DeviceTimeNote asDifference at={now} />}
      ListEmptyComponent={isComplete ? <EmptyState icon="magnify" title={t('common.noOptions')} /> : null}
    />
  );
}

export function NotesScreen() {
  const { t } = useWords();
  const [notes, programme] = [useSessionNotes(), useProgramme()];
  return (
    <Screen title={t('more.notes')} scroll={false}>
      <Loaded from={notes} padded>
        {(sessionNotes) => (
          <Loaded from={programme} padded>
            {(loaded) => <Notes sessionNotes={sessionNotes} programme={loaded} />}
          </Loaded>
        )}
      </Loaded>
    </Screen>
  );
}
