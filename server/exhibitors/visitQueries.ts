import { visitSchema, type Visit, type VisitChange } from '@brassard/domain/exhibitors/schemas';
import { columnsOf, ownRows } from '../database/batchedRows';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

export const readVisits = ownRows<Visit>(`
  select ${columnsOf(visitSchema)} from visits
  where "delegateId" = asked.id and (saved or visited or note <> '') order by "exhibitorId"`);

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
  return db('visits').where(key).first<Visit>();
}
