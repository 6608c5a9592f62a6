import type { Knex } from 'knex';
import { linkColumn } from './columns';

export async function createImports(db: Knex): Promise<void> {
  for (const name of ['registrants', 'sessions', 'exhibitors']) {
    await db.schema.alterTable(name, (table) => {
      table.text('importKey');
      table.jsonb('lastImport');
      table.boolean('madeByImport').notNullable().defaultTo(false);
    });
  }
  await db.schema
    .alterTable('sessions', (table) => table.unique('importKey'))
    .alterTable('exhibitors', (table) => table.unique('importKey'))
    .alterTable('registrants', (table) => table.text('awaitedExhibitor'))
    .alterTable('stages', (table) => linkColumn(table, 'importedHallId', 'halls'));
}
