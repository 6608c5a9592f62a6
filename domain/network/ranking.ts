import { aimPoints, matchGrounds, totalScore, type Aims, type MatchProfile } from './score';
import { LOTS, drawLot, seedOf } from './lots';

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

function indexByTrack(candidates: Candidate[]): Map<string, Int32Array> {
  const followers = new Map<string, number[]>();
  candidates.forEach(({ interests }, index) => {
    for (const trackId of interests) {
      const known = followers.get(trackId);
      if (known) known.push(index);
      else followers.set(trackId, [index]);
    }
  });
  return new Map([...followers].map(([trackId, indexes]) => [trackId, Int32Array.from(indexes)]));
}

/** A congress has only a few hundred mixes of role and goals, so a viewer is weighed against each just once. */
function indexByAims(candidates: Candidate[]) {
  const mixes: Aims[] = [];
  const numbers = new Map<string, number>();
  const mixOf = Int32Array.from(candidates, ({ role, goals }) => {
    const key = `${role} ${goals}`;
    if (!numbers.has(key)) numbers.set(key, mixes.push({ role, goals }) - 1);
    return numbers.get(key) ?? 0;
  });
  return { mixes, mixOf };
}

/**
 * Indexes the candidates once, and returns a function that gives any viewer's best, best first.
 * Shared interests are counted from each track's followers, so the work does not grow with the number of tracks.
 */
export function createRanking<Entry extends Candidate>(candidates: Entry[]) {
  const followers = indexByTrack(candidates);
  const { mixes, mixOf } = indexByAims(candidates);
  const interestCounts = Uint16Array.from(candidates, ({ interests }) => interests.length);
  const seeds = Int32Array.from(candidates, ({ id }) => seedOf(id));
  const sharedCounts = new Uint16Array(candidates.length);
  const pointsByMix = new Float64Array(mixes.length);

  function weighAgainst(viewer: Candidate): void {
    mixes.forEach((mix, number) => (pointsByMix[number] = aimPoints(viewer, mix)));
    sharedCounts.fill(0);
    for (const trackId of viewer.interests) {
      const indexes = followers.get(trackId);
      for (let at = 0; indexes && at < indexes.length; at++) {
        const index = indexes[at] ?? 0;
        sharedCounts[index] = (sharedCounts[index] ?? 0) + 1;
      }
    }
  }

  return function bestFor(viewer: Candidate, count: number): Ranked<Entry>[] {
    weighAgainst(viewer);
    const viewerSeed = seedOf(viewer.id);
    const ownInterests = viewer.interests.length;
    const best: Ranked<Entry>[] = [];
    let rankToBeat = -1;
    let scoreToReach = 0;

    for (let index = 0; index < sharedCounts.length; index++) {
      const shared = sharedCounts[index] ?? 0;
      const union = ownInterests + (interestCounts[index] ?? 0) - shared;
      const score = totalScore(shared, union, pointsByMix[mixOf[index] ?? 0] ?? 0);
      if (score < scoreToReach) continue;
      const rank = toRank(score, viewerSeed, seeds[index] ?? 0);
      const candidate = candidates[index];
      if (rank <= rankToBeat || !candidate || candidate.id === viewer.id) continue;

      insertInOrder(best, { candidate, rank }, count);
      rankToBeat = best[count - 1]?.rank ?? -1;
      scoreToReach = Math.floor(rankToBeat / LOTS);
    }
    return best;
  };
}

/** Once the list is full, its last entry falls off. */
function insertInOrder<Entry>(best: Ranked<Entry>[], entry: Ranked<Entry>, count: number): void {
  let place = Math.min(best.length, count - 1);
  for (; place > 0; place--) {
    const above = best[place - 1];
    if (!above || above.rank >= entry.rank) break;
    best[place] = above;
  }
  best[place] = entry;
}
