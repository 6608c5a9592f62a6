import {
  createRanking,
  LIKE_MINDED_RANK,
  MATCHES_SHOWN,
  type Candidate,
} from '@brassard/domain/network/ranking';
import { batched } from '../../database/batched';
import { batchedRows, ownRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { IS_DISCOVERABLE, sinceMargin } from '../people/queries';
import {
  CANDIDATE_COLUMNS,
  EXCLUSIONS,
  saveShortlists,
  selectCandidates,
  sharesAnInterest,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

type Ranking = ReturnType<typeof createRanking<Candidate>>;

const selectShortlist = ownRows<Omit<Shortlist, 'delegateId'>>(`
  select to_json("otherIds") as "otherIds", cutoff, "madeFor", "computedAt" from shortlists
  where "delegateId" = asked.id`);

const selectExcluded = ownRows<{ otherId: string }>(
  `select "otherId" from ${EXCLUSIONS} where "delegateId" = asked.id`,
);

/** Those on a shortlist, and those who have saved their profile since it was made. */
const selectContenders = batchedRows<{ ids: string[]; since: string }, Candidate>(
  'ids uuid[], since timestamptz',
  `select candidate.* from (
     select unnest(asked.ids)
     union (select id from delegates where "profileSavedAt" between asked.since and 'infinity')
   ) as contender (id), lateral (
     select ${CANDIDATE_COLUMNS} from delegates where id = contender.id and ${IS_DISCOVERABLE} offset 0
   ) as candidate`,
);

/** Ranks all who can reach the floor. A rush of sign-ins shares one reading of the profiles. */
const rankAfresh = batched(async (db, searches: { viewer: Viewer; floor: number }[]) => {
  const candidates = selectCandidates(db);
  if (searches.every(({ floor }) => floor >= LIKE_MINDED_RANK)) {
    candidates.where(
      sharesAnInterest(
        db,
        searches.map(({ viewer }) => viewer),
      ),
    );
  }
  const ranking = createRanking(await candidates);
  return () => ranking;
});

/** The viewer's matches as of now. The congress is searched only when their shortlist is missing or used up. */
export async function findBest(db: Db, viewer: Viewer, now: string) {
  const [[saved], exclusions] = await Promise.all([
    selectShortlist(db, viewer.id),
    selectExcluded(db, viewer.id),
  ]);
  const excluded = new Set(exclusions.map(({ otherId }) => otherId));
  const length = shortlistLength(exclusions.length);

  function choose(bestFor: Ranking, floor: number) {
    const best = bestFor(viewer, length).filter(({ rank }) => rank >= floor);
    const eligible = best.map(({ candidate }) => candidate).filter(({ id }) => !excluded.has(id));
    return {
      isComplete: floor === 0 || eligible.length >= MATCHES_SHOWN,
      shown: eligible.slice(0, MATCHES_SHOWN),
      shortlist: toShortlist(viewer, best, { length, floor, computedAt: now }),
    };
  }

  async function chooseFrom({ otherIds, cutoff, computedAt }: Omit<Shortlist, 'delegateId'>) {
    const candidates = await selectContenders(db, { ids: otherIds, since: sinceMargin(computedAt) });
    return choose(createRanking(candidates), cutoff);
  }

  const search = async (floor: number) => choose(await rankAfresh(db, { viewer, floor }), floor);

  const usable = saved?.madeFor === viewer.profileSavedAt ? saved : undefined;
  let choice = usable && (await chooseFrom(usable));
  if (!choice?.isComplete) choice = await search(LIKE_MINDED_RANK);
  if (!choice.isComplete) choice = await search(0);
  const { shown, shortlist } = choice;

  // An unchanged list keeps its time, so that the reply keeps its ETag.
  if (usable?.cutoff === shortlist.cutoff && `${usable.otherIds}` === `${shortlist.otherIds}`) {
    return { shown, computedAt: usable.computedAt };
  }
  await saveShortlists(db, [shortlist]);
  return { shown, computedAt: now };
}
