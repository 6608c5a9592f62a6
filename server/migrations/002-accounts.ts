import type { Knex } from 'knex';
import { idColumn, linkColumn, listColumn, ownerColumn, textColumn } from './columns';

export async function createAccounts(db: Knex): Promise<void> {
  await db.schema
    .createTable('registrants', (table) => {
      idColumn(db, table);
      table.text('email').notNullable().unique();
      table.text('name').notNullable();
      textColumn(table, 'organisation');
      textColumn(table, 'country');
      table.text('category').notNullable().defaultTo('delegate');
      // Checked at the end of a statement, so that one import can swap two numbers.
      table.text('badgeNumber').notNullable().unique({ deferrable: 'immediate' });
      linkColumn(table, 'exhibitorId', 'exhibitors').index();
      table.boolean('isStaff').notNullable().defaultTo(false);
      table.timestamp('withdrawnAt');
    })
    .createTable('delegates', (table) => {
      idColumn(db, table);
      ownerColumn(table, 'registrantId', 'registrants').unique();
      table.text('name').notNullable();
      textColumn(table, 'organisation');
      textColumn(table, 'country');
      table.text('role').notNullable().defaultTo('other');
      listColumn(table, 'interests', 'uuid');
      listColumn(table, 'goals', 'text');
      textColumn(table, 'bio');
      table.boolean('discoverable').notNullable().defaultTo(false);
      table.boolean('profileComplete').notNullable().defaultTo(false);
      table.text('language').notNullable().defaultTo('en');
      table.boolean('mailDigest').notNullable().defaultTo(true);
      table.timestamp('createdAt').notNullable().defaultTo(db.fn.now());
    })
    .createTable('signInCodes', (table) => {
      ownerColumn(table, 'registrantId', 'registrants').primary();
      table.text('codeHash');
      table.timestamp('sentAt').notNullable();
      table.integer('wrongTries').notNullable().defaultTo(0);
      table.timestamp('lockedUntil');
    })
    .createTable('tokens', (table) => {
      table.text('hash').primary();
      ownerColumn(table, 'delegateId', 'delegates').index();
      table.timestamp('expiresAt').notNullable();
    })
    .createTable('writeTries', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      table.uuid('writeId').notNullable();
      table.bigint('latestTry').notNullable();
      table.timestamp('expiresAt').notNullable();
      table.primary(['delegateId', 'writeId']);
    })
    .createTable('rateLimits', (table) => {
      table.text('key').primary();
      table.integer('count').notNullable();
      table.timestamp('resetsAt').notNullable();
    });

  // Whoever changes an email or withdraws a registration, its phones are signed out on every process.
  await db.raw(`
    create function sign_out_registrant() returns trigger language plpgsql as $$
    begin
      delete from "signInCodes" where "registrantId" = new.id;
      delete from tokens using delegates where delegates.id = "delegateId" and "registrantId" = new.id;
      return null;
    end $$;
    create trigger sign_out after update on registrants for each row
      when (old.email <> new.email or (old."withdrawnAt" is null and new."withdrawnAt" is not null))
      execute function sign_out_registrant();

    create function announce_ended_token() returns trigger language plpgsql as $$
    begin
      perform pg_notify('brassard', json_build_array('tokenEnded', old.hash)::text);
      return null;
    end $$;
    create trigger announce after delete on tokens for each row execute function announce_ended_token();
  `);
}
