import { differences, unseenChanges } from '@brassard/domain/agenda/changes';
import { otherRuns, sessionsOfSpeaker } from '@brassard/domain/agenda/programme';
import { progressOf } from '@brassard/domain/agenda/progress';
import { MAX_SESSION_NOTE_LENGTH } from '@brassard/domain/agenda/limits';
import { dotted } from '@brassard/domain/text/dotted';
import { useMemo } from 'react';
import { View } from 'react-native';
import { Callout } from '~/components/Callout';
import { NoteBox } from '~/components/form/NoteBox';
import { ListGroup, ListRow } from '~/components/ListRow';
import { Monogram } from '~/components/Monogram';
import { SectionHeading } from '~/components/SectionHeading';
import { Column } from '~/components/Stack';
import { useGo } from '~/navigation/hooks';
import { useIsStarred } from '~/store/api/agenda';
import { useSaveSessionNote, useSessionNotes } from '~/store/api/sessionNotes';
import { useNewItems } from '../../inbox/useNewItems';
import { changeLines } from '../../inbox/wording';
import { useMarks } from '../parts/marks';
import type { SessionProps } from '../parts/props';
import { useWords } from '../parts/useWords';

const RUNS_SHOWN = 5;

/** The old time or room beside the new. Showing it marks the change as seen. */
export function ChangeCallout({ session }: SessionProps) {
  const words = useWords();
  const news = useNewItems((notice) => notice.kind === 'sessionChanged' && notice.sessionId === session.id);
  if (session.cancelled) {
    return (
      <Callout
        tone="red"
        icon="cancel"
        title={words.t('agenda.detail.cancelled')}
        message={words.t('agenda.detail.cancelledHint')}
      />
    );
  }
  const change = unseenChanges(news).get(session.id);
  const [difference] = change ? differences(change) : [];
  if (!change || !difference) return null;
  return (
    <Callout
      tone="red"
      icon="swap-horizontal"
      title={words.t(`agenda.change.kinds.${difference}`)}
      message={changeLines(change, words).join('\n')}
    />
  );
}

export function Speakers({ session, programme }: SessionProps) {
  const { t } = useWords();
  const go = useGo();
  const speakers = useMemo(
    () =>
      [...new Set(session.speakerNames)].map((name) => ({
        name,
        count: sessionsOfSpeaker(programme, name).filter((other) => other !== session).length,
      })),
    [session, programme],
  );
  if (speakers.length === 0) return null;
  return (
    <View>
      {speakers.map(({ name, count }) => (
        <ListRow
          key={name}
          leading={<Monogram name={name} size={40} />}
          title={name}
          detail={count > 0 ? t('agenda.speaker.more', { count }) : t('agenda.speaker.title')}
          onPress={() => go('Speaker', { name })}
        />
      ))}
    </View>
  );
}

function RunRow({ session, programme }: Omit<SessionProps, 'now'>) {
  const words = useWords();
  const go = useGo();
  const [mark] = useMarks(session, words);
  const state = useIsStarred(session.id)
    ? dotted(words.t('agenda.detail.starred'), mark?.label)
    : (mark?.label ?? words.t('agenda.detail.free'));
  return (
    <ListRow
      title={words.dayAndSpan(session)}
      detail={dotted(programme.stageOf(session)?.name, state)}
      onPress={() => go('Session', { id: session.id })}
    />
  );
}

export function OtherRuns({ session, programme, now }: SessionProps) {
  const { t } = useWords();
  const runs = otherRuns(programme, session).filter((run) => progressOf(run, now) !== 'finished');
  if (runs.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title={t('agenda.detail.otherRuns')} />
      <ListGroup>
        {runs.slice(0, RUNS_SHOWN).map((run) => (
          <RunRow key={run.id} session={run} programme={programme} />
        ))}
      </ListGroup>
    </Column>
  );
}

/** Waits for the saved notes, so that typing can never replace a note that has not been fetched yet. */
export function PrivateNote({ session }: SessionProps) {
  const notes = useSessionNotes().data;
  const save = useSaveSessionNote(session);
  const text = notes?.find(({ sessionId }) => sessionId === session.id)?.text ?? '';
  return notes && <NoteBox key={session.id} text={text} maxLength={MAX_SESSION_NOTE_LENGTH} onSave={save} />;
}
