import type { Knex } from 'knex';
import { idColumn, linkColumn, listColumn, textColumn } from './columns';

export async function createCongress(db: Knex): Promise<void> {
  await db.schema
    .createTable('congress', (table) => {
      table.boolean('onlyRow').primary().defaultTo(true);
      table.check('"onlyRow"');
      textColumn(table, 'name');
      textColumn(table, 'venueName');
      table.text('timeZone').notNullable().defaultTo('UTC');
      table.date('firstDay');
      table.date('lastDay');
      for (const name of ['helpText', 'contact', 'privacyNotice', 'terms', 'certificateWording']) {
        textColumn(table, name);
      }
    })
    .createTable('tracks', (table) => {
      idColumn(db, table);
      table.text('name').notNullable().unique();
      table.text('colour').notNullable();
    })
    .createTable('halls', (table) => {
      idColumn(db, table);
      table.text('name').notNullable().unique();
      table.integer('level').notNullable().defaultTo(0);
      table.text('floorPlanNodeId');
    })
    .createTable('stages', (table) => {
      idColumn(db, table);
      table.text('name').notNullable();
      linkColumn(table, 'hallId', 'halls');
      table.text('floorPlanNodeId');
    })
    .createTable('sessions', (table) => {
      idColumn(db, table);
      table.text('title').notNullable();
      textColumn(table, 'description');
      table.timestamp('start').notNullable();
      table.timestamp('end').notNullable();
      table.check('"start" < "end"');
      linkColumn(table, 'trackId', 'tracks');
      linkColumn(table, 'stageId', 'stages');
      listColumn(table, 'speakerNames', 'text');
      table.boolean('isWorkshop').notNullable().defaultTo(false);
      table.decimal('cmeHours', 3, 2).notNullable().defaultTo(0).checkBetween([0, 8]);
      table.integer('capacity').checkPositive();
      table.integer('checkInWindowMin').notNullable().defaultTo(15);
      table.text('series');
      table.boolean('cancelled').notNullable().defaultTo(false);
    })
    .createTable('exhibitors', (table) => {
      idColumn(db, table);
      table.text('name').notNullable();
      textColumn(table, 'description');
      textColumn(table, 'website');
      textColumn(table, 'country');
      listColumn(table, 'categories', 'text');
      table.jsonb('booths').notNullable().defaultTo('[]');
      table.text('sponsorTier').notNullable().defaultTo('none');
      table.text('logoPath');
    });
  await db('congress').insert({ onlyRow: true });
}
