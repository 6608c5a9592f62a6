import { aimPoints, type Aims, type MatchProfile } from './score';

function countEach(counts: Uint16Array, indexes: Int32Array): void {
  for (let at = 0; at < indexes.length; at++) {
    const index = indexes[at] ?? 0;
    counts[index] = (counts[index] ?? 0) + 1;
  }
}

/**
 * Gives a function that counts how many interests each profile shares with a viewer. It walks the followers of
 * the viewer's own tracks, so its work does not grow with the number of tracks. Each call reuses one array.
 */
export function indexByTrack(profiles: MatchProfile[]): (viewer: MatchProfile) => Uint16Array {
  const lists = new Map<string, number[]>();
  profiles.forEach(({ interests }, index) => {
    for (const trackId of interests) {
      const known = lists.get(trackId);
      if (known) known.push(index);
      else lists.set(trackId, [index]);
    }
  });
  const followers = new Map([...lists].map(([trackId, indexes]) => [trackId, Int32Array.from(indexes)]));
  const counts = new Uint16Array(profiles.length);

  return ({ interests }) => {
    counts.fill(0);
    for (const trackId of interests) {
      const indexes = followers.get(trackId);
      if (indexes) countEach(counts, indexes);
    }
    return counts;
  };
}

const mixName = ({ role, goals }: Aims) => `${role} ${[...goals].sort()}`;

/** There are only about two hundred mixes of role and goals, so each two are weighed just once. */
export function indexByAims(profiles: Aims[]) {
  const mixes: Aims[] = [];
  const numbers = new Map<string, number>();
  const mixOf = Int32Array.from(profiles, (profile) => {
    const name = mixName(profile);
    if (!numbers.has(name)) numbers.set(name, mixes.push(profile) - 1);
    return numbers.get(name) ?? 0;
  });

  const weighed = new Map<string, number[]>();
  function pointsByMix(viewer: Aims): number[] {
    const name = mixName(viewer);
    const points = weighed.get(name) ?? mixes.map((mix) => aimPoints(viewer, mix));
    weighed.set(name, points);
    return points;
  }
  return { mixOf, pointsByMix };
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
