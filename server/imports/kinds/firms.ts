import { randomUUID } from 'node:crypto';
import type { FirmKind } from '@brassard/domain/imports/kinds/firmNames';
import { firmRecords, planFirms, type Directory } from '@brassard/domain/imports/kinds/firms';
import type { Db } from '../../database/connect';
import { saveLinksByName } from '../../venue/links';
import { insertAll, saveAll } from '../batchWrites';
import type { Importer } from '../importer';
import { dropEmptiedHalls } from '../leftovers';
import { linkWaitingReps, makeRepsWait } from './registrants';

const readDirectory = async (db: Db): Promise<Directory> => ({
  firms: await db('exhibitors').orderBy(['name', 'id']),
  halls: await db('halls').select('id', 'name'),
});

/** What a firm loses when one kind of file drops it while the other still lists it. */
const DROPPED = { exhibitors: { booths: '[]' }, sponsors: { sponsorTier: 'none' } };

export const firmImporter = (kind: FirmKind): Importer => ({
  tables: ['registrants', 'exhibitors'],
  readRecords: async (db) => firmRecords(kind, await readDirectory(db)),

  async plan(db, table) {
    const directory = await readDirectory(db);
    const plan = planFirms(kind, table, directory, randomUUID);
    return {
      ...plan,

      async save() {
        await insertAll(db, 'halls', plan.halls);
        if (plan.halls.length > 0) await saveLinksByName(db);
        await saveAll(db, 'exhibitors', plan.firms, directory.firms);
        await linkWaitingReps(db);
        await dropEmptiedHalls(db);
      },

      async removeMissing() {
        const missing = () => db('exhibitors').whereRaw('id = any(?)', [plan.missing.map(({ id }) => id)]);
        await missing().update({ ...DROPPED[kind], lastImport: db.raw('"lastImport" - ?::text', [kind]) });
        const unlisted = () => missing().where({ lastImport: '{}' });
        await makeRepsWait(db, await unlisted().pluck('id'));
        await unlisted().delete();
        await dropEmptiedHalls(db);
      },
    };
  },
});
