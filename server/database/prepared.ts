import { hash } from 'node:crypto';
import type { Knex } from 'knex';
import type { Db } from './connect';

/** A statement with `:named` values that each connection parses and plans once. It is for the busiest queries. */
export function prepared<Row>(sql: string) {
  const name = hash('sha1', sql, 'base64url');
  return async (db: Db, values: Knex.ValueDict): Promise<Row[]> =>
    (await db.raw<{ rows: Row[] }>(sql, values).options({ name })).rows;
}
