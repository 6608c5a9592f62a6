import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { readVisits } from './visitQueries';

export const exportExhibitorsData = async (db: Db, caller: Caller) => ({
  visits: await readVisits(db, caller.id),
});
