import { GOALS, ROLES } from '../account/schemas';
import { aimPoints, ROLE_POINTS, type Aims, type MatchProfile } from './score';

const WORD = 32;

const digitsOf = (count: number) => WORD - Math.clz32(count);

/** A set of profiles, as one bit for each. */
type Row = Int32Array;

const emptyRow = ({ length }: unknown[]): Row => new Int32Array(Math.ceil(length / WORD));

function include(row: Row, index: number): void {
  const word = Math.floor(index / WORD);
  row[word] = (row[word] ?? 0) | (1 << (index % WORD));
}

/**
 * Counts how many interests each profile shares with a viewer, 32 profiles at a time. Each track has a row.
 * The viewer's rows are added up in binary: row `d` of the sums has digit `d` of every count.
 */
export class SharedInterests {
  private readonly words: number;
  private readonly followers = new Map<string, Row>();
  private readonly sums: Int32Array;
  private digits = 0;

  constructor(profiles: MatchProfile[]) {
    this.words = emptyRow(profiles).length;
    this.sums = new Int32Array(this.words * WORD);
    profiles.forEach(({ interests }, index) => {
      for (const trackId of interests) {
        let row = this.followers.get(trackId);
        if (!row) this.followers.set(trackId, (row = emptyRow(profiles)));
        include(row, index);
      }
    });
  }

  countFor({ interests }: MatchProfile): void {
    const { sums, words } = this;
    this.digits = digitsOf(interests.length);
    sums.fill(0, 0, this.digits * words);
    let added = 0;
    for (const trackId of interests) {
      const row = this.followers.get(trackId);
      if (!row) continue;
      const end = digitsOf(++added) * words;
      for (let word = 0; word < words; word++) {
        for (let at = word, carry = row[word] ?? 0; at < end; at += words) {
          const before = sums[at] ?? 0;
          sums[at] = before ^ carry;
          carry &= before;
        }
      }
    }
  }

  /** The indexes in this stretch whose count is exactly `shared`, of all profiles or of those `among` a set. */
  withCount(shared: number, from: number, to: number, among?: Row): number[] {
    const { sums, words, digits } = this;
    const found: number[] = [];
    for (let word = Math.floor(from / WORD); word * WORD < to; word++) {
      let equal = among?.[word] ?? ~0;
      for (let digit = 0; digit < digits; digit++) {
        const ones = sums[digit * words + word] ?? 0;
        equal &= (shared >> digit) & 1 ? ones : ~ones;
      }
      while (equal !== 0) {
        const bit = digitsOf(equal) - 1;
        const index = word * WORD + bit;
        if (index >= from && index < to) found.push(index);
        equal ^= 1 << bit;
      }
    }
    return found;
  }
}

/** One number for a role and a set of goals. */
const mixKey = ({ role, goals }: Aims) =>
  goals.reduce((key, goal) => key | (1 << GOALS.indexOf(goal)), ROLES.indexOf(role) << GOALS.length);

/** There are only about two hundred mixes of role and goals, so each two are weighed just once. */
export function indexByAims(profiles: Aims[]) {
  const mixes: Aims[] = [];
  const numbers = new Map<number, number>();
  const mixOf = profiles.map((profile) => {
    const key = mixKey(profile);
    if (!numbers.has(key)) numbers.set(key, mixes.push(profile) - 1);
    return numbers.get(key) ?? 0;
  });

  function weigh(viewer: Aims) {
    const pointsByMix = new Float64Array(mixes.map((mix) => aimPoints(viewer, mix)));
    const goalsFit = emptyRow(profiles);
    mixOf.forEach((mix, index) => (pointsByMix[mix] ?? 0) > ROLE_POINTS && include(goalsFit, index));
    return { pointsByMix, goalsFit };
  }

  const weighed = new Map<number, ReturnType<typeof weigh>>();
  function aimsFor(viewer: Aims) {
    const key = mixKey(viewer);
    const aims = weighed.get(key) ?? weigh(viewer);
    weighed.set(key, aims);
    return aims;
  }
  return { mixOf, aimsFor };
}

/** The stretches of a list, sorted by number of interests, within which that number is the same. */
export function bandsByInterestCount(sorted: MatchProfile[]) {
  const bands: { interestCount: number; from: number; to: number }[] = [];
  sorted.forEach(({ interests }, index) => {
    const last = bands[bands.length - 1];
    if (last?.interestCount === interests.length) last.to++;
    else bands.push({ interestCount: interests.length, from: index, to: index + 1 });
  });
  return bands;
}
