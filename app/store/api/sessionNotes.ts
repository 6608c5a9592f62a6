import type { Session, SessionNote } from '@brassard/domain/agenda/schemas';
import { toIso } from '@brassard/domain/time/clock';
import { useAccount } from '../context';
import { wholeDocument } from '../documents';
import { useDocument } from '../hooks';
import { submitLatest } from '../submitLatest';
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
  const { outbox, services } = useAccount();
  return (text: string) => {
    const note = { sessionId, title, text, updatedAt: toIso(services.clock.now()) };
    return submitLatest(outbox, saveSessionNote, note, (other) => other.sessionId === sessionId);
  };
}
