import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';

export async function exportAgendaData(db: Db, caller: Pick<Caller, 'id'>) {
  const withSession = (table: string, ...columns: string[]) =>
    db(table)
      .join('sessions', 'sessions.id', 'sessionId')
      .where({ delegateId: caller.id })
      .select<object[]>(
        'sessionId',
        'title',
        'start',
        'end',
        ...columns.map((column) => `${table}.${column}`),
      )
      .orderBy('start');
  return {
    agenda: await withSession('agendaItems', 'addedAt', 'keptClashes'),
    sessionNotes: await withSession('sessionNotes', 'text', 'updatedAt'),
  };
}
