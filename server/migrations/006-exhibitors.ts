import type { Knex } from 'knex';

export async function createExhibitors(db: Knex): Promise<void> {
  await db.schema;
}
