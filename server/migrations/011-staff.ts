import type { Knex } from 'knex';
import { idColumn, linkColumn, textColumn } from './columns';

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
    })
    .createTable('announcements', (table) => {
      idColumn(db, table);
      table.text('title').notNullable();
      table.text('body').notNullable();
      table.text('staffName').notNullable();
      table.timestamp('sentAt').notNullable();
    });

  // Someone who signs in late finds the earlier announcements in their inbox, but is not mailed old news.
  await db.raw(`
    create function hand_over_announcements() returns trigger language plpgsql as $$
    begin
      insert into "inboxItems" ("delegateId", notice, "createdAt", "mailedAt")
        select new.id, jsonb_build_object('kind', 'announcement', 'title', title, 'body', body), "sentAt", "sentAt"
        from announcements;
      return null;
    end $$;
    create trigger hand_over_announcements after insert on delegates for each row
      execute function hand_over_announcements();
  `);
}
