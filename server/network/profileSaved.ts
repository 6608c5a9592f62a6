import type { Db } from '../database/connect';
import { tellChanged } from '../sync/events';

/** Runs in the transaction that saves a profile. */
export async function afterProfileSaved(trx: Db, delegateId: string): Promise<void> {
  await tellChanged(trx, [delegateId], 'matches');
}
