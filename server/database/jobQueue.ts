import { toIso, type Instant } from '@brassard/domain/time/clock';
import type { Db } from './connect';

interface JobOptions {
  runAt?: Instant;
  /**
   * While a job with this key waits, adding another changes nothing. One added at the instant that a worker
   * takes the first is dropped too, so use a key only where that is harmless.
   */
  key?: string;
}

/** Joins the transaction, if `db` is one. An area names its jobs by merging into `GraphileWorker.Tasks`. */
export async function addJob<Name extends keyof GraphileWorker.Tasks>(
  db: Db,
  name: Name,
  payload: GraphileWorker.Tasks[Name],
  { runAt, key }: JobOptions = {},
): Promise<void> {
  await db.raw(
    `select 1 from graphile_worker.add_job(?, ?::json, run_at => ?, job_key => ?, job_key_mode => 'preserve_run_at')`,
    [name, JSON.stringify(payload), runAt === undefined ? null : toIso(runAt), key ?? null],
  );
}
