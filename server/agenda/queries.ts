import type { AgendaItem, SessionNote } from '@brassard/domain/agenda/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

export const readAgenda = (db: Db, delegateId: string): Promise<AgendaItem[]> =>
  db('agendaItems').where({ delegateId }).orderBy(['addedAt', 'sessionId']);

export const readNotes = (db: Db, delegateId: string): Promise<SessionNote[]> =>
  db('sessionNotes').where({ delegateId }).orderBy('sessionId');

/** Adds nothing if the session does not exist. */
export async function addStar(db: Db, delegateId: string, sessionId: string, now: number): Promise<void> {
  await db.raw(
    `insert into "agendaItems" ("delegateId", "sessionId", "addedAt")
     select ?, id, ? from sessions where id = ? on conflict do nothing`,
    [delegateId, toIso(now), sessionId],
  );
}

export async function saveNote(db: Db, delegateId: string, note: SessionNote): Promise<void> {
  const { sessionId, text } = note;
  if (text.trim() === '') {
    await db('sessionNotes').where({ delegateId, sessionId }).delete();
    return;
  }
  if (!(await db('sessions').where({ id: sessionId }).first('id'))) throw notFound();
  await db('sessionNotes')
    .insert({ delegateId, ...note })
    .onConflict(['delegateId', 'sessionId'])
    .merge()
    .whereNot('sessionNotes.text', text);
}
