import type { Knex } from 'knex';

export async function createImports(db: Knex): Promise<void> {
  await db.schema;
}
