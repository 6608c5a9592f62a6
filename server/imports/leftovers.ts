import type { ImportedSession } from '@brassard/domain/imports/kinds/sessions';
import type { Db } from '../database/connect';

/** The cells that give a session each of its links. */
const CELLS = { trackId: ['track'], stageId: ['stage', 'hall'] };

/** Even a delete that finds nothing would make every phone fetch the congress again. */
async function deleteAll(db: Db, table: string, ids: string[]): Promise<void> {
  if (ids.length > 0) await db(table).whereRaw('id = any(?)', [ids]).delete();
}

/** A hall that holds nothing and is not on the floor plan would stay among the warnings for good. */
export async function dropEmptiedHalls(db: Db): Promise<void> {
  const emptied = await db('halls')
    .where({ floorPlanNodeId: null })
    .whereNotExists(db('stages').whereRaw('halls.id in ("hallId", "importedHallId")'))
    .whereRaw(
      `not exists (select from exhibitors, jsonb_array_elements(booths) as booth
         where booth ->> 'hallId' = halls.id::text)`,
    )
    .pluck<string[]>('id');
  await deleteAll(db, 'halls', emptied);
}

/** What a misspelling or a wrong file brought would otherwise stay among the filters and interests for good. */
export async function dropEmptied(db: Db, sessionsBefore: ImportedSession[]): Promise<void> {
  async function drop(table: string, link: keyof typeof CELLS, isWanted: string): Promise<void> {
    const usedBefore = [...new Set(sessionsBefore.flatMap((session) => session[link] ?? []))];
    if (usedBefore.length === 0) return;
    // A removed session still shows to those who starred it.
    const shown = db('sessions').whereRaw(
      `("lastImport" ->> 'removed' is null or not cancelled
         or exists (select from "agendaItems" where "sessionId" = sessions.id))`,
    );
    const emptied = await db(table)
      .whereRaw(`id = any(?) and not (${isWanted})`, [usedBefore])
      .whereNotExists(shown.whereRaw('?? = ??', [link, `${table}.id`]))
      .pluck<string[]>('id');
    if (emptied.length === 0) return;

    // Its removed sessions forget these cells, so that a row which comes back brings them anew.
    await db('sessions')
      .whereRaw('?? = any(?)', [link, emptied])
      .update({ lastImport: db.raw('"lastImport" - ?::text[]', [CELLS[link]]) });
    await deleteAll(db, table, emptied);
  }

  await drop('tracks', 'trackId', 'exists (select from delegates where tracks.id = any(interests))');
  await drop(
    'stages',
    'stageId',
    '"floorPlanNodeId" is not null or "hallId" is distinct from "importedHallId"',
  );
  await dropEmptiedHalls(db);
}
