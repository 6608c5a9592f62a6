import { randomUUID } from 'node:crypto';
import { firmFinder, type FirmName } from '@brassard/domain/imports/kinds/firmNames';
import {
  planRegistrants,
  registrantRecords,
  type RegistrationList,
} from '@brassard/domain/imports/kinds/registrants';
import { toIso } from '@brassard/domain/time/clock';
import { newBadgeNumbers } from '../../account/badgeNumbers';
import type { Db } from '../../database/connect';
import { afterStandingChanged, STANDING_FIELDS } from '../../network/standing';
import { tellChanged } from '../../sync/events';
import { markRemoved, PROVENANCE_COLUMNS, saveAll, updateAll } from '../batchWrites';
import type { Importer } from '../importer';

const readFirmNames = (db: Db): Promise<FirmName[]> =>
  db('exhibitors')
    .select('name', ...PROVENANCE_COLUMNS)
    .orderBy('id');

const readList = async (db: Db): Promise<RegistrationList> => ({
  registrants: await db('registrants').orderBy(['name', 'email']),
  firms: await readFirmNames(db),
});

/** Their badge, or the booth that they may edit, has changed. */
async function tellTheirPhones(db: Db, registrants: { id: string }[]): Promise<void> {
  if (registrants.length === 0) return;
  const ids = registrants.map(({ id }) => id);
  await tellChanged(db, await db('delegates').whereRaw('"registrantId" = any(?)', [ids]).pluck('id'), 'me');
}

/** Links reps who were imported before their firm was. */
export async function linkWaitingReps(db: Db): Promise<void> {
  const waiting = await db('registrants')
    .where({ exhibitorId: null })
    .whereNotNull('awaitedExhibitor')
    .select<{ id: string; awaitedExhibitor: string }[]>('id', 'awaitedExhibitor');
  if (waiting.length === 0) return;

  const findFirm = firmFinder(await readFirmNames(db));
  const links = waiting.flatMap(({ id, awaitedExhibitor }) => {
    const firm = findFirm(awaitedExhibitor);
    return firm ? [{ id, exhibitorId: firm.id, awaitedExhibitor: null }] : [];
  });
  await updateAll(db, 'registrants', links);
  await tellTheirPhones(db, links);
  await afterStandingChanged(db, links);
}

/** The reps of firms that are about to be deleted are linked again if their firm comes back. */
export async function makeRepsWait(db: Db, firmIds: string[]): Promise<void> {
  const firmName = db.raw('(select name from exhibitors where id = "exhibitorId")');
  const reps = await db('registrants')
    .whereRaw('"exhibitorId" = any(?)', [firmIds])
    .update({ exhibitorId: null, awaitedExhibitor: firmName })
    .returning<{ id: string }[]>('id');
  await tellTheirPhones(db, reps);
  await afterStandingChanged(db, reps);
}

export const registrantImporter: Importer = {
  tables: ['registrants'],
  readRecords: async (db) => registrantRecords(await readList(db)),

  async plan(db, table) {
    const list = await readList(db);
    const plan = planRegistrants(table, list, randomUUID);
    return {
      ...plan,

      async save() {
        const given = plan.registrants.map(({ badgeNumber }) => badgeNumber).filter(Boolean);
        const fresh = await newBadgeNumbers(db, plan.registrants.length - given.length, given);
        for (const person of plan.registrants) person.badgeNumber ||= fresh.pop() ?? '';
        await saveAll(db, 'registrants', plan.registrants, list.registrants);

        const saved = new Map(plan.registrants.map((person) => [person.id, person]));
        const before = list.registrants.filter(({ id }) => saved.has(id));
        await tellTheirPhones(db, before);
        await afterStandingChanged(
          db,
          before.filter((was) => STANDING_FIELDS.some((field) => was[field] !== saved.get(was.id)?.[field])),
        );
      },

      // Withdrawn, not deleted: the organiser keeps the CME record.
      async removeMissing(now) {
        await markRemoved(db, 'registrants', plan, { withdrawnAt: toIso(now) }, toIso(now));
        await afterStandingChanged(db, plan.missing);
      },
    };
  },
};
