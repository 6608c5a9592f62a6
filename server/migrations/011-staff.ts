import type { Knex } from 'knex';
import { linkColumn, textColumn } from './columns';

export async function createStaff(db: Knex): Promise<void> {
  await db.schema
    .createTable('staffLog', (table) => {
      table.bigIncrements('id');
      linkColumn(table, 'staffId', 'registrants');
      table.text('staffName').notNullable();
      table.text('action').notNullable();
      textColumn(table, 'subject');
      table.jsonb('details').notNullable().defaultTo('{}');
      table.timestamp('at').notNullable().defaultTo(db.fn.now());
    })
    .createTable('incidents', (table) => {
      table.text('kind').primary();
      textColumn(table, 'detail');
      table.timestamp('at').notNullable();
    });
}
