import type { Db } from '../database/connect';
import { addJob } from '../database/jobQueue';
import { tellViewersOf } from './documents';

/** Runs in the transaction that saves a profile. */
export async function afterProfileSaved(trx: Db, delegateId: string): Promise<void> {
  await trx('delegates').where({ id: delegateId }).update('profileSavedAt', trx.raw('clock_timestamp()'));
  await tellViewersOf(trx, delegateId);
  await trx('savedProfiles').insert({ delegateId });
  await addJob(trx, 'matchSavedProfiles', {});
}
