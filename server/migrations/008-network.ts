import type { Knex } from 'knex';
import { idColumn, linkColumn, listColumn, ownerColumn, textColumn } from './columns';

export async function createNetwork(db: Knex): Promise<void> {
  await createMatches(db);
  await createConnections(db);
  await createChat(db);
  await createMeetings(db);
  await createReports(db);
}

const createMatches = (db: Knex) =>
  db.schema
    .alterTable('delegates', (table) => {
      table.timestamp('profileSavedAt').notNullable().defaultTo(db.fn.now()).index();
    })
    .raw('create index on registrants (id) where "withdrawnAt" is not null')
    .createTable('shortlists', (table) => {
      ownerColumn(table, 'delegateId', 'delegates').primary();
      listColumn(table, 'otherIds', 'uuid');
      // Everyone who ranked at least this high at "computedAt" is in the list.
      table.integer('cutoff').notNullable();
      // The version of the owner's profile that the list was made for.
      table.timestamp('madeFor').notNullable();
      table.timestamp('computedAt').notNullable();
    })
    // The profiles that wait to be matched.
    .createTable('savedProfiles', (table) => {
      table.bigIncrements('id');
      table.uuid('delegateId').notNullable();
    })
    .createTable('avoidances', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      ownerColumn(table, 'otherId', 'delegates').index();
      table.text('kind').notNullable();
      table.primary(['delegateId', 'otherId', 'kind']);
    });

const createConnections = (db: Knex) =>
  db.schema
    .createTable('introductions', (table) => {
      ownerColumn(table, 'delegateId', 'delegates');
      ownerColumn(table, 'toId', 'delegates').index();
      table.primary(['delegateId', 'toId']);
    })
    .createTable('connections', (table) => {
      idColumn(db, table);
      ownerColumn(table, 'fromId', 'delegates').index();
      ownerColumn(table, 'toId', 'delegates').index();
      table.check('"fromId" <> "toId"');
      table.text('status').notNullable();
      table.timestamp('updatedAt').notNullable();
      // Later requests between the same two, kept so that sending one again changes nothing.
      listColumn(table, 'mergedIds', 'uuid');
    })
    .raw(
      `create unique index on connections (least("fromId", "toId"), greatest("fromId", "toId"))
       where status <> 'cancelled'`,
    );

const createChat = (db: Knex) =>
  db.schema
    .createTable('threads', (table) => {
      idColumn(db, table);
      ownerColumn(table, 'firstId', 'delegates');
      ownerColumn(table, 'secondId', 'delegates').index();
      table.check('"firstId" < "secondId"');
      table.unique(['firstId', 'secondId']);
      table.boolean('open').notNullable();
      table.integer('revision').notNullable().defaultTo(0);
      table.integer('lastPosition').notNullable().defaultTo(0);
      table.timestamp('lastMessageAt');
    })
    .createTable('messages', (table) => {
      idColumn(db, table);
      ownerColumn(table, 'threadId', 'threads');
      table.integer('position').notNullable();
      table.unique(['threadId', 'position']);
      table.uuid('senderId').notNullable();
      textColumn(table, 'body');
      table.boolean('deleted').notNullable().defaultTo(false);
      table.timestamp('sentAt').notNullable();
      table.timestamp('deliveredAt');
      table.timestamp('readAt');
    })
    .raw('create index on messages ("threadId") where "readAt" is null');

const createMeetings = (db: Knex) =>
  db.schema
    .createTable('meetings', (table) => {
      idColumn(db, table);
      ownerColumn(table, 'organiserId', 'delegates').index();
      ownerColumn(table, 'inviteeId', 'delegates').index();
      table.check('"organiserId" <> "inviteeId"');
      table.timestamp('start').notNullable();
      table.integer('durationMin').notNullable();
      textColumn(table, 'place');
      linkColumn(table, 'hallId', 'halls');
      textColumn(table, 'note');
      table.text('status').notNullable();
      table.timestamp('requestedAt').notNullable().defaultTo(db.fn.now());
      // The emptied row stays, so that a request which arrives again does not bring the meeting back.
      table.boolean('deleted').notNullable().defaultTo(false);
    })
    .createTable('bookings', (table) => {
      ownerColumn(table, 'meetingId', 'meetings');
      ownerColumn(table, 'delegateId', 'delegates').index();
      table.timestamp('start').notNullable();
      table.timestamp('end').notNullable();
      table.primary(['meetingId', 'delegateId']);
    })
    // A range of one id compares ids without the btree_gist extension, which not every host allows.
    .raw('create type uuidrange as range (subtype = uuid)')
    .raw(
      `alter table bookings add constraint no_double_booking exclude using gist (
         uuidrange("delegateId", "delegateId", '[]') with &&, tstzrange(start, "end") with &&)`,
    );

/** Reports hang on registrations, so deleting an account does not make one go away. */
const createReports = (db: Knex) =>
  db.schema.createTable('reports', (table) => {
    idColumn(db, table);
    ownerColumn(table, 'reporterId', 'registrants');
    ownerColumn(table, 'reportedId', 'registrants').index();
    table.uuid('messageId');
    table.text('reason').notNullable();
    textColumn(table, 'note');
    table.timestamp('createdAt').notNullable();
    table.text('outcome');
    table.text('handledBy');
  });
