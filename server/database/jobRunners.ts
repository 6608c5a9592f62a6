import { SECOND } from '@brassard/domain/time/durations';
import type { Db } from './connect';

export const RUNNER_BEAT = 10 * SECOND;
const LONG_AGO = `now() - interval '1 minute'`;

/** Without this, the queue keeps the jobs of a runner that is gone locked for four hours. */
export async function freeJobsOf(db: Db, runnerIds: string[]): Promise<void> {
  if (runnerIds.length > 0) await db.raw('select graphile_worker.force_unlock_workers(?)', [runnerIds]);
}

/** Says that this runner is alive, and frees the jobs of those that have stopped saying so. */
export async function beat(db: Db, id: string): Promise<void> {
  await db('jobRunners').insert({ id, seenAt: db.fn.now() }).onConflict('id').merge();
  await db('jobRunners').whereRaw(`"seenAt" < ${LONG_AGO}`).delete();
  const silent = await db('graphile_worker.jobs')
    .whereRaw(`locked_at < ${LONG_AGO}`)
    .whereNotIn('locked_by', db('jobRunners').select('id'))
    .pluck<string[]>('locked_by');
  await freeJobsOf(db, silent);
}
