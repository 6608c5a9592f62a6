import { visitSchema, type Visit, type VisitChange } from '@brassard/domain/exhibitors/schemas';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

const VISIT_COLUMNS = Object.keys(visitSchema.shape);

export const readVisits = (db: Db, delegateId: string): Promise<Visit[]> =>
  db('visits')
    .select<Visit[]>(VISIT_COLUMNS)
    .where({ delegateId })
    .whereRaw(`(saved or visited or note <> '')`)
    .orderBy('exhibitorId');

/** The firm must be in the directory, or have been when the delegate first marked it. */
export async function changeVisit(
  db: Db,
  key: { delegateId: string; exhibitorId: string },
  change: VisitChange,
): Promise<Visit> {
  const named =
    (await db('exhibitors').where({ id: key.exhibitorId }).first('name as exhibitorName')) ??
    (await db('visits').where(key).first('exhibitorName'));
  if (!named) throw notFound();

  await db('visits')
    .insert({ ...key, ...named, ...change })
    .onConflict(['delegateId', 'exhibitorId'])
    .merge();
  return db('visits').where(key).first<Visit>(VISIT_COLUMNS);
}
