import type { Knex } from 'knex';

export async function countRows(query: Knex.QueryBuilder): Promise<number> {
  const { count } = await query.count().first<{ count: number }>();
  return count;
}
