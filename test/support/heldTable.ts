import { expect, vi } from 'vitest';
import type { Db } from '../../server/database/connect';

export const eventually = <Result>(check: () => Result | Promise<Result>) =>
  vi.waitFor(check, { timeout: 20_000, interval: 50 });

/** Stops whatever touches a table, so that a test can act while a request or a job is under way. */
export async function holdTable(db: Db, table: string) {
  const trx = await db.transaction();
  await trx.raw('lock table ??', table);
  const { pid } = await trx.first<{ pid: number }>(trx.raw('pg_backend_pid() as pid'));
  const waiters = () => db('pg_stat_activity').whereRaw('? = any(pg_blocking_pids(pid))', [pid]);
  return {
    reached: () => eventually(async () => expect(await waiters()).not.toEqual([])),
    release: () => trx.commit(),
  };
}
