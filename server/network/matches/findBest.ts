import {
  createRanking,
  LIKE_MINDED_RANK,
  MATCHES_SHOWN,
  type Candidate,
} from '@brassard/domain/network/ranking';
import { batched } from '../../database/batched';
import type { Db } from '../../database/connect';
import { preparedAs } from '../../database/prepared';
import { selectDiscoverable, sinceMargin } from '../people/queries';
import {
  candidateColumns,
  saveShortlists,
  selectExclusions,
  sharesAnInterest,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

type Ranking = ReturnType<typeof createRanking<Candidate>>;

const selectCandidates = (db: Db) => selectDiscoverable(db).select<Candidate[]>(candidateColumns(db));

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
  const [saved, excludedIds] = await Promise.all([
    db<Shortlist>('shortlists').where({ delegateId: viewer.id }).first(),
    selectExclusions(db)
      .where({ delegateId: viewer.id })
      .options(preparedAs('exclusions'))
      .pluck<string[]>('otherId'),
  ]);
  const excluded = new Set(excludedIds);
  const length = shortlistLength(excludedIds.length);

  function choose(bestFor: Ranking, floor: number) {
    const best = bestFor(viewer, length).filter(({ rank }) => rank >= floor);
    const eligible = best.map(({ candidate }) => candidate).filter(({ id }) => !excluded.has(id));
    return {
      isComplete: floor === 0 || eligible.length >= MATCHES_SHOWN,
      shown: eligible.slice(0, MATCHES_SHOWN),
      shortlist: toShortlist(viewer, best, { length, floor, computedAt: now }),
    };
  }

  async function chooseFrom({ otherIds, cutoff, computedAt }: Shortlist) {
    const candidates = await selectCandidates(db).whereRaw('(id = any(?) or "profileSavedAt" > ?)', [
      otherIds,
      sinceMargin(computedAt),
    ]);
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
