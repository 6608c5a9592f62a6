import type { Knex } from 'knex';

export async function createCme(db: Knex): Promise<void> {
  await db.schema;
}
