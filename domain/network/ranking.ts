import { remembered } from '../remembered';
import { LOTS, drawLot, seedOf } from './lots';
import { bandsByInterestCount, indexByAims, SharedInterests } from './profileIndexes';
import { matchGrounds, MAX_AIM_POINTS, totalScore, type MatchProfile } from './score';

export const MATCHES_SHOWN = 30;

export type Candidate = MatchProfile & { id: string };

export interface Ranked<Entry> {
  candidate: Entry;
  /** The score, then a lot that breaks ties differently for each viewer. Higher is better. */
  rank: number;
}

const toRank = (score: number, viewerSeed: number, otherSeed: number) =>
  score * LOTS + drawLot(viewerSeed, otherSeed);

export const rankOf = (viewer: Candidate, other: Candidate): number =>
  toRank(matchGrounds(viewer, other).score, seedOf(viewer.id), seedOf(other.id));

/** Only someone who shares an interest with the viewer can rank this high. */
export const LIKE_MINDED_RANK = (MAX_AIM_POINTS + 1) * LOTS;

/** Puts the entry in its place in a list that is best first, and keeps the list to `count`. */
function insertRanked<Entry>(best: Ranked<Entry>[], entry: Ranked<Entry>, count: number): void {
  let at = best.length;
  for (let above; at > 0 && (above = best[at - 1]) && above.rank < entry.rank; at--) best[at] = above;
  best[at] = entry;
  if (best.length > count) best.pop();
}

/** Indexes the candidates once, and returns a function that gives any viewer's best, best first. */
export function createRanking<Entry extends Candidate>(everyone: Entry[]) {
  const candidates = [...everyone].sort((a, b) => a.interests.length - b.interests.length);
  const bands = bandsByInterestCount(candidates);
  const sharedInterests = new SharedInterests(candidates);
  const { mixOf, pointsByMix } = indexByAims(candidates);
  const seeds = new Int32Array(candidates.map(({ id }) => seedOf(id)));

  /** Groups whose interests fit a viewer's equally well, the best fit first, with the most that each can score. */
  const tiersFor = remembered((ownCount: number) =>
    bands
      .flatMap(({ interestCount, from, to }) =>
        Array.from({ length: Math.min(ownCount, interestCount) + 1 }, (_, shared) => {
          const union = ownCount + interestCount - shared;
          return { from, to, shared, union, ceiling: totalScore(shared, union, MAX_AIM_POINTS) };
        }),
      )
      .sort((a, b) => b.ceiling - a.ceiling),
  );

  return function bestFor(viewer: Candidate, count: number): Ranked<Entry>[] {
    sharedInterests.countFor(viewer);
    const points = pointsByMix(viewer);
    const viewerSeed = seedOf(viewer.id);
    const best: Ranked<Entry>[] = [];
    let rankToBeat = -1;

    for (const { from, to, shared, union, ceiling } of tiersFor(viewer.interests.length)) {
      if ((ceiling + 1) * LOTS <= rankToBeat) break;
      for (const index of sharedInterests.withCount(shared, from, to)) {
        const score = totalScore(shared, union, points[mixOf[index] ?? 0] ?? 0);
        const rank = toRank(score, viewerSeed, seeds[index] ?? 0);
        if (rank <= rankToBeat) continue;
        const candidate = candidates[index];
        // Comparing seeds first spares a look at each candidate's id.
        if (!candidate || (seeds[index] === viewerSeed && candidate.id === viewer.id)) continue;
        insertRanked(best, { candidate, rank }, count);
        if (best.length === count) rankToBeat = best[count - 1]?.rank ?? -1;
      }
    }
    return best;
  };
}
