import type { Db } from '../database/connect';
import { addJob } from '../database/jobQueue';
import { prepared } from '../database/prepared';
import { tellViewersOf } from './documents';

const stamp = prepared(`
  with stamped as (update delegates set "profileSavedAt" = clock_timestamp() where id = :delegateId returning id)
  insert into "savedProfiles" ("delegateId") select id from stamped`);

/** Runs in the transaction that saves a profile. */
export async function afterProfileSaved(trx: Db, delegateId: string): Promise<void> {
  await stamp(trx, { delegateId });
  await tellViewersOf(trx, delegateId);
  await addJob(trx, 'matchSavedProfiles', {});
}
