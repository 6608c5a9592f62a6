import { remembered } from '../remembered';
import { LOTS, drawLot, seedOf } from './lots';
import { bandsByInterestCount, indexByAims, SharedInterests } from './profileIndexes';
import { matchGrounds, MAX_AIM_POINTS, ROLE_POINTS, totalScore, type MatchProfile } from './score';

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

const rankAbove = (score: number) => (score + 1) * LOTS;

/** Only someone who shares an interest with the viewer can rank this high. */
export const LIKE_MINDED_RANK = rankAbove(MAX_AIM_POINTS);

/** The highest ranks offered so far, best first, each with its candidate's index. */
class Podium {
  readonly ranks: number[];
  readonly indexes: number[];
  private taken = 0;

  constructor(places: number) {
    this.ranks = new Array<number>(places).fill(-1);
    this.indexes = new Array<number>(places).fill(-1);
  }

  get rankToBeat(): number {
    return this.ranks[this.ranks.length - 1] ?? 0;
  }

  admit(rank: number, index: number): void {
    const { ranks, indexes } = this;
    let at = Math.min(this.taken++, ranks.length - 1);
    for (; at > 0 && (ranks[at - 1] ?? 0) < rank; at--) {
      ranks[at] = ranks[at - 1] ?? 0;
      indexes[at] = indexes[at - 1] ?? 0;
    }
    ranks[at] = rank;
    indexes[at] = index;
  }
}

/** Indexes the candidates once, and returns a function that gives any viewer's best, best first. */
export function createRanking<Entry extends Candidate>(everyone: Entry[]) {
  const candidates = [...everyone].sort((a, b) => a.interests.length - b.interests.length);
  const bands = bandsByInterestCount(candidates);
  const sharedInterests = new SharedInterests(candidates);
  const { mixOf, aimsFor } = indexByAims(candidates);
  const seeds = new Int32Array(candidates.map(({ id }) => seedOf(id)));

  /** Groups whose interests fit a viewer's equally well, the best fit first, with ranks that none in them reaches. */
  const tiersFor = remembered((ownCount: number) =>
    bands
      .flatMap(({ interestCount, from, to }) =>
        Array.from({ length: Math.min(ownCount, interestCount) + 1 }, (_, shared) => {
          const union = ownCount + interestCount - shared;
          const ceilingWith = (points: number) => rankAbove(totalScore(shared, union, points));
          return {
            from,
            to,
            shared,
            union,
            ceiling: ceilingWith(MAX_AIM_POINTS),
            ceilingWithoutGoals: ceilingWith(ROLE_POINTS),
          };
        }),
      )
      .sort((a, b) => b.ceiling - a.ceiling),
  );

  return function bestFor(viewer: Candidate, count: number): Ranked<Entry>[] {
    sharedInterests.countFor(viewer);
    const { pointsByMix, goalsFit } = aimsFor(viewer);
    const viewerSeed = seedOf(viewer.id);
    const podium = new Podium(count);

    for (const { from, to, shared, union, ceiling, ceilingWithoutGoals } of tiersFor(
      viewer.interests.length,
    )) {
      if (ceiling <= podium.rankToBeat) break;
      const among = ceilingWithoutGoals <= podium.rankToBeat ? goalsFit : undefined;
      for (const index of sharedInterests.withCount(shared, from, to, among)) {
        const score = totalScore(shared, union, pointsByMix[mixOf[index] ?? 0] ?? 0);
        const rank = toRank(score, viewerSeed, seeds[index] ?? 0);
        if (rank <= podium.rankToBeat) continue;
        // Comparing seeds first spares a look at each candidate's id.
        if (seeds[index] !== viewerSeed || candidates[index]?.id !== viewer.id) podium.admit(rank, index);
      }
    }

    const best: Ranked<Entry>[] = [];
    for (const rank of podium.ranks) {
      const candidate = rank >= 0 && candidates[podium.indexes[best.length] ?? 0];
      if (candidate) best.push({ candidate, rank });
    }
    return best;
  };
}
