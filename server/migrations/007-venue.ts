import type { Knex } from 'knex';

export async function createVenue(db: Knex): Promise<void> {
  await db.schema;
}
