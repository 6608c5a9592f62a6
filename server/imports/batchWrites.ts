import type { Plan } from '@brassard/domain/imports/merge';
import type { Db } from '../database/connect';

/** All rows travel as one JSON parameter, so a statement is short however many there are. */
const givenRows = (db: Db, table: string, rows: object[]) =>
  db.raw('jsonb_populate_recordset(null::??, ?) as given', [table, JSON.stringify(rows)]);

export async function insertAll(db: Db, table: string, rows: object[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]);
  await db.raw('insert into ?? (??) select ?? from ?', [table, columns, columns, givenRows(db, table, rows)]);
}

export async function updateAll(db: Db, table: string, rows: { id: string }[]): Promise<void> {
  if (!rows[0]) return;
  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  await db.raw('update ?? as stored set (??) = row(??) from ? where given.id = stored.id', [
    table,
    columns,
    columns.map((column) => `given.${column}`),
    givenRows(db, table, rows),
  ]);
}

/** Updates come first, since a new row may take a unique value that an old one gives up. */
export async function saveAll(
  db: Db,
  table: string,
  rows: { id: string }[],
  existing: { id: string }[],
): Promise<void> {
  const existingIds = new Set(existing.map(({ id }) => id));
  await updateAll(
    db,
    table,
    rows.filter(({ id }) => existingIds.has(id)),
  );
  await insertAll(
    db,
    table,
    rows.filter(({ id }) => !existingIds.has(id)),
  );
}

/** Also remembers their `removed` value as this import's doing, so that a record comes back when its row does. */
export async function markRemoved(
  db: Db,
  table: string,
  { missing }: Plan,
  change: object,
  removed: string,
): Promise<void> {
  await db(table)
    .whereRaw('id = any(?)', [missing.map(({ id }) => id)])
    .update({ ...change, lastImport: db.raw('"lastImport" || ?', [{ removed }]) });
}

export const PROVENANCE_COLUMNS = ['id', 'importKey', 'lastImport', 'madeByImport'];
