import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { listVisits } from './visitQueries';

export const exportExhibitorsData = async (db: Db, caller: Caller) => ({
  visits: await listVisits(db, caller.id),
});
