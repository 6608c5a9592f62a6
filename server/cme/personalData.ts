import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { readRecord } from './attendanceQueries';

export const exportCmeData = async (db: Db, { id, registrantId }: Caller) => ({
  attendances: await readRecord(db, registrantId),
  walletPasses: await db('walletPasses')
    .where({ delegateId: id })
    .select<{ serial: string; issuedAt: string }[]>('serial', 'issuedAt'),
});
