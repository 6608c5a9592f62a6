import type { Knex } from 'knex';
import { ownerColumn } from './columns';

export async function createAgenda(db: Knex): Promise<void> {
  await db.schema
    .createTable('agendaItems', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      ownerColumn(table, 'sessionId', 'sessions').index();
      table.timestamp('addedAt').notNullable();
      table.jsonb('keptClashes').notNullable().defaultTo('[]');
      table.primary(['delegateId', 'sessionId']);
    })
    .createTable('sessionNotes', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      ownerColumn(table, 'sessionId', 'sessions').index();
      table.text('text').notNullable();
      table.timestamp('updatedAt').notNullable();
      table.primary(['delegateId', 'sessionId']);
    });
}
