import type { Knex } from 'knex';

export async function createVenue(db: Knex): Promise<void> {
  await db.schema
    .createTable('venuePlans', (table) => {
      table.text('version').primary();
      // Gzipped JSON, ready to send.
      table.binary('plan').notNullable();
      table.binary('models').notNullable();
      table.timestamp('uploadedAt').notNullable();
    })
    .createTable('venue', (table) => {
      table.boolean('onlyRow').primary().defaultTo(true);
      table.check('"onlyRow"');
      table.text('version').references('version').inTable('venuePlans');
      table.timestamp('decidedAt');
    })
    .createTable('boothLinks', (table) => {
      table.text('boothKey').primary();
      table.uuid('hallId').references('id').inTable('halls').onDelete('cascade');
      table.text('code').notNullable();
      table.text('placeId').notNullable();
    });
  await db('venue').insert({ onlyRow: true });
  for (const table of ['venue', 'boothLinks']) {
    await db.raw(`
      create trigger announce after insert or update or delete on "${table}"
        execute function announce_document('venue')
    `);
  }
}
