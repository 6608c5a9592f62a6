import type { Knex } from 'knex';
import { idColumn, linkColumn, listColumn, ownerColumn, textColumn } from './columns';

export async function createCme(db: Knex): Promise<void> {
  await db.schema
    .createTable('walletPasses', (table) => {
      ownerColumn(table, 'delegateId', 'delegates').primary();
      table.uuid('serial').notNullable().defaultTo(db.raw('gen_random_uuid()'));
      table.timestamp('issuedAt').notNullable();
    })
    .createTable('doorCodes', (table) => {
      table.text('code').primary();
      ownerColumn(table, 'sessionId', 'sessions').index();
      table.timestamp('inForceFrom');
      table.timestamp('replacedAt');
      table.unique(['sessionId'], { predicate: db.whereNull('replacedAt') });
    })
    // One row for each try. It is confirmed when it has no rejection.
    .createTable('attendances', (table) => {
      idColumn(db, table);
      // Neither reference cascades: no deletion elsewhere may take someone's hours along.
      table.uuid('registrantId').notNullable().references('id').inTable('registrants').index();
      table.uuid('sessionId').notNullable().references('id').inTable('sessions').index();
      table.text('source').notNullable();
      table.timestamp('scannedAt').notNullable();
      table.timestamp('receivedAt').notNullable();
      table.text('rejection');
      textColumn(table, 'staffNote');
      listColumn(table, 'allowedWith', 'uuid');
      table.boolean('toldInInbox').notNullable().defaultTo(false);
      table.unique(['sessionId', 'registrantId'], {
        predicate: db.whereRaw(`rejection is null or rejection = 'byStaff'`),
      });
    })
    .createTable('attendanceChanges', (table) => {
      idColumn(db, table);
      table.bigIncrements('position', { primaryKey: false });
      ownerColumn(table, 'attendanceId', 'attendances').index();
      table.text('action').notNullable();
      table.text('rejection');
      linkColumn(table, 'staffId', 'registrants');
      table.text('staffName');
      textColumn(table, 'reason');
      table.timestamp('at').notNullable();
    })
    .createTable('refusedScans', (table) => {
      ownerColumn(table, 'registrantId', 'registrants');
      table.uuid('id').notNullable();
      table.text('source').notNullable();
      table.text('refusal').notNullable();
      table.timestamp('at').notNullable();
      table.primary(['registrantId', 'id', 'source']);
    });

  // An attendance takes its hours from the workshop, so a change to either reaches the attendee's phones.
  await db.raw(`
    create function announce_attendance() returns trigger language plpgsql as $$
    begin
      perform pg_notify('brassard', json_build_array('attendanceChanged', id)::text)
        from delegates where "registrantId" = new."registrantId";
      return null;
    end $$;
    create trigger announce after insert or update on attendances for each row
      execute function announce_attendance();

    create function announce_attended_session() returns trigger language plpgsql as $$
    begin
      perform pg_notify('brassard', json_build_array('attendanceChanged', delegates.id)::text)
        from attendances join delegates using ("registrantId") where "sessionId" = new.id;
      return null;
    end $$;
    create trigger announce_to_attendees after update on sessions for each row
      when (old."isWorkshop" and
        (old.title, old.start, old."end", old."cmeHours") <> (new.title, new.start, new."end", new."cmeHours"))
      execute function announce_attended_session();
  `);
}
