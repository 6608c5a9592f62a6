import type { AgendaItem, SessionNote } from '@brassard/domain/agenda/schemas';
import { groupBy } from '@brassard/domain/groupBy';
import { batched } from '../database/batched';
import { ownRows } from '../database/batchedRows';
import type { Db } from '../database/connect';
import { prepared } from '../database/prepared';
import { notFound } from '../refusal';
import { tellChanged } from '../sync/events';

const selectStars = prepared<AgendaItem>(`
  select "delegateId", "sessionId", "addedAt", "keptClashes" from "agendaItems"
  where "delegateId" = any(:delegateIds) order by "addedAt", "sessionId"`);

async function readAgendas(db: Db, delegateIds: string[]) {
  const agendas = groupBy(await selectStars(db, { delegateIds }), ({ delegateId }) => delegateId);
  return (delegateId: string) => agendas.get(delegateId) ?? [];
}

export const readAgenda = batched(readAgendas);

export const readNotes = ownRows<SessionNote>(
  'select * from "sessionNotes" where "delegateId" = asked.id order by "sessionId"',
);

// In one order, so that two processes' batches cannot deadlock.
const insertStars = prepared(`
  insert into "agendaItems" ("delegateId", "sessionId", "addedAt")
  select * from json_to_recordset(:stars) as star ("delegateId" uuid, "sessionId" uuid, "addedAt" timestamptz)
  where (select true from sessions where id = "sessionId")
  order by 1, 2 on conflict do nothing`);

/** Gives the delegate's agenda afterwards. Adds nothing if the session does not exist. */
export const addStar = batched(async (db, stars: Omit<AgendaItem, 'keptClashes'>[]) => {
  const delegateIds = [...new Set(stars.map(({ delegateId }) => delegateId))];
  await insertStars(db, { stars: JSON.stringify(stars) });
  const [agendaOf] = await Promise.all([
    readAgendas(db, delegateIds),
    tellChanged(db, delegateIds, 'agenda'),
  ]);
  return ({ delegateId }) => agendaOf(delegateId);
});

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
