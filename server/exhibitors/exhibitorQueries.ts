import { exhibitorSchema, type Exhibitor } from '@brassard/domain/exhibitors/schemas';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

const DERIVED_FIELDS: Record<string, string> = {
  boothCode: `coalesce(booths -> 0 ->> 'code', '')`,
  hallId: `booths -> 0 ->> 'hallId'`,
  // Hidden names take no part in the order, which would give them away.
  reps: `(
    select coalesce(json_agg(rep order by rep.name, rep.id), '[]') from (
      select delegates.id, case when discoverable then delegates.name end as name
      from registrants join delegates on "registrantId" = registrants.id
      where "exhibitorId" = exhibitors.id and "withdrawnAt" is null
    ) as rep
  )`,
};

export const selectExhibitors = (db: Db) =>
  db('exhibitors')
    .select<Exhibitor[]>(
      Object.keys(exhibitorSchema.shape).map((field) =>
        field in DERIVED_FIELDS ? db.raw(`${DERIVED_FIELDS[field]} as ??`, [field]) : `exhibitors.${field}`,
      ),
    )
    .orderBy(['exhibitors.name', 'exhibitors.id']);

export async function readExhibitor(db: Db, id: string): Promise<Exhibitor> {
  const [exhibitor] = await selectExhibitors(db).where('exhibitors.id', id);
  if (!exhibitor) throw notFound();
  return exhibitor;
}
