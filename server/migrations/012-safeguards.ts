import type { Knex } from 'knex';
import { ownerColumn, textColumn } from './columns';

export async function addSafeguards(db: Knex): Promise<void> {
  await db.schema
    .alterTable('tokens', (table) => table.text('stubHash').unique())
    .alterTable('sessions', (table) => table.timestamp('cancelledAt'))
    // The reported message's text, until the report is closed.
    .alterTable('reports', (table) => textColumn(table, 'quote'))
    .createTable('jobRunners', (table) => {
      table.text('id').primary();
      table.timestamp('seenAt').notNullable();
    })
    // Every address with which someone has held console rights.
    .createTable('consoleAddresses', (table) => {
      table.text('email').notNullable();
      ownerColumn(table, 'registrantId', 'registrants');
      table.primary(['registrantId', 'email']);
    });

  await db.raw(`
    update reports set quote = body from messages where messages.id = "messageId" and outcome is null;

    insert into "consoleAddresses"
      select email, id from registrants where "isStaff" or id in (select "staffId" from "staffLog");

    create function note_console_address() returns trigger language plpgsql as $$
    begin
      insert into "consoleAddresses" values (new.email, new.id) on conflict do nothing;
      return null;
    end $$;
    create trigger note_console_address after insert or update of email, "isStaff" on registrants for each row
      when (new."isStaff") execute function note_console_address();
  `);
}
