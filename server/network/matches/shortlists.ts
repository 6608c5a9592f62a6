import { MATCHES_SHOWN, type Candidate, type Ranked } from '@brassard/domain/network/ranking';
import type { Db } from '../../database/connect';
import { selectDiscoverable } from '../people/queries';

/** Kept beyond those shown, so that hiding or connecting with a few needs no new search. */
const SPARES = 10;

/** Lists come as JSON, which is parsed several times faster than PostgreSQL's own arrays. */
export const CANDIDATE_COLUMNS = 'id, role, to_json(goals) as goals, to_json(interests) as interests';

export const selectCandidates = (db: Db) =>
  selectDiscoverable(db).select<Candidate[]>(db.raw(CANDIDATE_COLUMNS));

export const sharesAnInterest = (db: Db, people: Candidate[]) =>
  db.raw('interests && ?', [[...new Set(people.flatMap(({ interests }) => interests))]]);

export type Viewer = Candidate & { profileSavedAt: string };

/**
 * A delegate's best candidates at one moment. Whoever must be left out is left out when it is read,
 * and profiles saved since are weighed then too, so an old shortlist still gives the right matches.
 */
export interface Shortlist {
  delegateId: string;
  otherIds: string[];
  cutoff: number;
  madeFor: string;
  computedAt: string;
}

export const shortlistLength = (excludedCount: number): number => MATCHES_SHOWN + SPARES + excludedCount;

/** `floor` is the rank below which candidates were not considered. */
export const toShortlist = (
  viewer: Viewer,
  best: Ranked<Candidate>[],
  { length, floor = 0, computedAt }: { length: number; floor?: number; computedAt: string },
): Shortlist => ({
  delegateId: viewer.id,
  otherIds: best.map(({ candidate }) => candidate.id),
  cutoff: best[length - 1]?.rank ?? floor,
  madeFor: viewer.profileSavedAt,
  computedAt,
});

export async function saveShortlists(db: Db, shortlists: Shortlist[]): Promise<void> {
  await db.raw(
    `insert into shortlists
     select list.* from json_populate_recordset(null::shortlists, ?) as list
     join delegates on delegates.id = list."delegateId" for key share of delegates
     on conflict ("delegateId") do update
     set ("otherIds", cutoff, "madeFor", "computedAt") =
       (excluded."otherIds", excluded.cutoff, excluded."madeFor", excluded."computedAt")`,
    [JSON.stringify(shortlists)],
  );
}

/** Who must not be in whose matches: the hidden, the connected, and the blocked in both directions. */
export const EXCLUSIONS = `(
    select "delegateId", "otherId" from avoidances
    union all select "otherId", "delegateId" from avoidances where kind = 'blocked'
    union all select "fromId", "toId" from connections where status = 'accepted'
    union all select "toId", "fromId" from connections where status = 'accepted'
  ) as exclusions`;
