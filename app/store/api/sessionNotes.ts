import type { Session, SessionNote } from '@brassard/domain/agenda/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { useServices } from '../context';
import { wholeDocument } from '../documents';
import { useDocument, useWrite } from '../hooks';
import { effect, type WriteKind } from '../writes';

export const sessionNotesDocument = wholeDocument<SessionNote[]>('sessionNotes', '/agenda/notes');

export const saveSessionNote: WriteKind<SessionNote & { title: string }> = {
  kind: 'agenda.saveNote',
  records: ({ sessionId }) => [`session note ${sessionId}`],
  send: ({ sessionId, text }, { client }) => client.put(`/agenda/notes/${sessionId}`, { text }),
  effects: ({ title, ...note }) => [
    effect(sessionNotesDocument, (notes) => {
      const others = notes.filter(({ sessionId }) => sessionId !== note.sessionId);
      return note.text.trim() === '' ? others : [...others, note];
    }),
  ],
  describe: ({ title }, t) => t('agenda.writes.note', { title }),
};

export const useSessionNotes = () => useDocument(sessionNotesDocument);

export function useSaveSessionNote({ id: sessionId, title }: Session) {
  const { clock } = useServices();
  const save = useWrite(saveSessionNote);
  return (text: string) => save({ sessionId, title, text, updatedAt: toIso(clock.now()) });
}
