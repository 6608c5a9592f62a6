import { LOTS, drawLot, seedOf } from './lots';
import { bandsByInterestCount, indexByAims, indexByTrack } from './profileIndexes';
import { matchGrounds, MAX_AIM_POINTS, MAX_SCORE, totalScore, type MatchProfile } from './score';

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

/** Follows the `count`th highest of the scores added so far. */
class ScoreBar {
  height = 0;
  private atOrAbove = 0;
  private readonly tally = new Array<number>(MAX_SCORE + 1).fill(0);

  constructor(private readonly count: number) {}

  add(score: number): void {
    const { tally, count } = this;
    tally[score] = (tally[score] ?? 0) + 1;
    this.atOrAbove++;
    while (this.atOrAbove - (tally[this.height] ?? 0) >= count) this.atOrAbove -= tally[this.height++] ?? 0;
  }
}

function nextWithAtLeast(counts: Uint16Array, least: number, from: number, to: number): number {
  let index = from;
  while (index < to && (counts[index] ?? 0) < least) index++;
  return index;
}

/** Indexes the candidates once, and returns a function that gives any viewer's best, best first. */
export function createRanking<Entry extends Candidate>(everyone: Entry[]) {
  const candidates = [...everyone].sort((a, b) => a.interests.length - b.interests.length);
  const bands = bandsByInterestCount(candidates);
  const countShared = indexByTrack(candidates);
  const { mixOf, pointsByMix } = indexByAims(candidates);
  const seeds = Int32Array.from(candidates, ({ id }) => seedOf(id));
  const scores = new Uint8Array(candidates.length);

  /** The indexes of all who score as much as the `count`th best. Their scores are left in `scores`. */
  function findContenders(viewer: Candidate, count: number): number[] {
    const counts = countShared(viewer);
    const points = pointsByMix(viewer);
    const own = viewer.interests.length;
    const bar = new ScoreBar(count);
    const contenders: number[] = [];

    // Those with about as many interests as the viewer can score most, and so raise the bar soonest.
    bands.sort((a, b) => Math.abs(a.interestCount - own) - Math.abs(b.interestCount - own));
    for (const { interestCount, from, to } of bands) {
      const together = own + interestCount;
      const most = Math.min(own, interestCount);
      // With fewer interests in common than this, not even the best role and goals would reach the bar.
      let needed = 0;
      while (needed <= most && totalScore(needed, together - needed, MAX_AIM_POINTS) < bar.height) needed++;
      if (needed > most) continue;

      for (let index = from; (index = nextWithAtLeast(counts, needed, index, to)) < to; index++) {
        const shared = counts[index] ?? 0;
        const score = totalScore(shared, together - shared, points[mixOf[index] ?? 0] ?? 0);
        if (score < bar.height) continue;
        scores[index] = score;
        contenders.push(index);
        bar.add(score);
        if (totalScore(needed, together - needed, MAX_AIM_POINTS) < bar.height) needed++;
      }
    }
    return contenders.filter((index) => (scores[index] ?? 0) >= bar.height);
  }

  return function bestFor(viewer: Candidate, count: number): Ranked<Entry>[] {
    const viewerSeed = seedOf(viewer.id);
    // One more, because the viewer may be among them.
    const contenders = findContenders(viewer, count + 1);
    // Rank and index share one number, because a typed array sorts several times faster than objects do.
    const sorted = new Float64Array(
      contenders.map(
        (index) => toRank(scores[index] ?? 0, viewerSeed, seeds[index] ?? 0) * seeds.length + index,
      ),
    ).sort();

    const best: Ranked<Entry>[] = [];
    for (let at = sorted.length - 1; at >= 0 && best.length < count; at--) {
      const packed = sorted[at] ?? 0;
      const rank = Math.floor(packed / seeds.length);
      const candidate = candidates[packed - rank * seeds.length];
      if (candidate && candidate.id !== viewer.id) best.push({ candidate, rank });
    }
    return best;
  };
}
