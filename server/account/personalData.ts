import { exportAgendaData } from '../agenda/personalData';
import type { Caller } from '../auth/tokens';
import { exportCmeData } from '../cme/personalData';
import type { Db } from '../database/connect';
import { readVisits } from '../exhibitors/visitQueries';
import { readWholeInbox } from '../inbox/queries';
import { exportNetworkData } from '../network/personalData';
import { readDelegate } from './queries';

/** All that the server holds about someone, as JSON that a person can read. */
export async function writePersonalData({ caller, now }: { caller: Caller; now: number }, db: Db) {
  const data = {
    profile: await readDelegate(db, caller.id),
    registration: await db('registrants')
      .where({ id: caller.registrantId })
      .first<object>('email', 'name', 'organisation', 'country', 'category', 'badgeNumber'),
    ...(await exportAgendaData(db, caller)),
    inbox: await readWholeInbox(db, caller.id),
    visits: await readVisits(db, caller.id),
    ...(await exportNetworkData(db, caller, now)),
    ...(await exportCmeData(db, caller)),
  };
  return JSON.stringify(data, null, 2);
}
