import {
  REGISTRANTS_IN_A_PAGE,
  type Registrant,
  type RegistrantGroup,
  type RegistrantSearch,
} from '@brassard/domain/staff/registrants';
import { fold } from '@brassard/domain/text/fold';
import type { Db } from '../database/connect';
import { notFound } from '../refusal';

const HAS_SIGNED_IN = 'exists (select from delegates where "registrantId" = registrants.id)';

const SEARCHED = `concat_ws(' ', name, email, organisation, "badgeNumber")`;

const IS_IN_GROUP: Record<RegistrantGroup, string> = {
  everyone: 'true',
  notSignedIn: `"withdrawnAt" is null and not ${HAS_SIGNED_IN}`,
  console: '"isStaff"',
  withdrawn: '"withdrawnAt" is not null',
};

const selectRegistrants = (db: Db) =>
  db('registrants').select<Registrant[]>(
    'id',
    'email',
    'name',
    'organisation',
    'category',
    'badgeNumber',
    'exhibitorId',
    'isStaff',
    db.raw(`${IS_IN_GROUP.withdrawn} as withdrawn, ${HAS_SIGNED_IN} as "hasSignedIn"`),
  );

export async function readRegistrant(db: Db, id: string): Promise<Registrant> {
  const [registrant] = await selectRegistrants(db).where({ id });
  if (!registrant) throw notFound();
  return registrant;
}

/** Words are matched here, because PostgreSQL ignores accents only with an extension that not every host has. */
export async function searchRegistrants(
  db: Db,
  { q, group, exhibitorId, offset }: RegistrantSearch,
): Promise<Registrant[]> {
  const inGroup = selectRegistrants(db)
    .whereRaw(IS_IN_GROUP[group])
    .where(exhibitorId ? { exhibitorId } : {})
    .orderByRaw('lower(normalize(name, nfkd)), id');
  if (!q) return inGroup.offset(offset).limit(REGISTRANTS_IN_A_PAGE);

  const words = fold(q).split(/\s+/);
  // The database can rule out rows of plain ASCII by itself, and those are nearly all.
  const leads = await inGroup
    .select<(Registrant & { searched: string })[]>(db.raw(`${SEARCHED} as searched`))
    .whereRaw(`(${SEARCHED} ~ '[^[:ascii:]]' or lower(${SEARCHED} collate "C") like all(?))`, [
      words.map((word) => `%${word.replace(/[\\%_]/g, '\\$&')}%`),
    ]);
  return leads
    .filter(({ searched }) => {
      const text = fold(searched);
      return words.every((word) => text.includes(word));
    })
    .slice(offset, offset + REGISTRANTS_IN_A_PAGE);
}
