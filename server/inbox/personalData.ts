import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { selectInbox } from './queries';

export const exportInboxData = async (db: Db, caller: Pick<Caller, 'id'>) => ({
  inbox: await selectInbox(db, caller.id),
});
