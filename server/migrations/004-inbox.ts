import type { Knex } from 'knex';
import { idColumn, ownerColumn } from './columns';

export async function createInbox(db: Knex): Promise<void> {
  await db.schema.createTable('inboxItems', (table) => {
    idColumn(db, table);
    ownerColumn(table, 'delegateId', 'delegates').index();
    // A notice that names someone goes when their account does.
    table.uuid('aboutDelegateId').references('id').inTable('delegates').onDelete('cascade').index();
    table.jsonb('notice').notNullable();
    table.timestamp('createdAt').notNullable();
    table.timestamp('seenAt');
    table.timestamp('mailedAt');
    table.timestamp('nextMailTryAt');
    // Orders the notices of one instant.
    table.bigIncrements('arrival', { primaryKey: false });
    table.index('createdAt', 'inbox_items_to_mail', {
      predicate: db.whereNull('seenAt').whereNull('mailedAt'),
    });
  });
}
