import type { Knex } from 'knex';

export async function createNetwork(db: Knex): Promise<void> {
  await db.schema;
}
