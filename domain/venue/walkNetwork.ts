import FlatQueue from 'flatqueue';
import { direction, distance, dot } from './geometry';
import type { Place, Point, WalkEdge, WalkGraph, WalkNode } from './plan';

/** An easy pace, for a crowded building. */
const METRES_A_SECOND = 1.1;
const SECONDS_A_LEVEL = { walk: 0, stairs: 25, lift: 8 };
const LIFT_WAIT_SECONDS = 45;
/** Among a hall's many equally short ways, this picks the one with the fewest turns. */
const TURN_EFFORT_SECONDS = 2;
const ABOUT_TURN_EFFORT_SECONDS = 2 * TURN_EFFORT_SECONDS;

interface Junction extends WalkNode {
  index: number;
  exits: Stretch[];
}

/** An edge, walked in one direction. */
export interface Stretch extends Pick<WalkEdge, 'kind' | 'via'> {
  index: number;
  from: Junction;
  to: Junction;
  heading: Point;
  metres: number;
  seconds: number;
}

/** The best way found to a junction, as its last stretch and the way to that. */
export interface Trail {
  end: Junction;
  effort: number;
  last?: Stretch;
  before?: Trail;
}

export function stretchesOf(trail: Trail): Stretch[] {
  const stretches = [];
  for (let part: Trail | undefined = trail; part?.last; part = part.before) stretches.push(part.last);
  return stretches.reverse();
}

/** Finds the best trails from a place to others, and stops once it has `enough` of the nearest. */
type TrailFinder = (from: Place, targets: Place[], enough?: number) => Map<Place, Trail>;

export function createTrailFinder({ nodes, edges, doors }: WalkGraph, stepFree: boolean): TrailFinder {
  const junctions = nodes.map(({ level, point }, index): Junction => ({ index, level, point, exits: [] }));
  const doorsOf = ({ id }: Place) => (doors[id] ?? []).flatMap((node) => junctions[node] ?? []);
  let stretchCount = 0;

  function join(from: Junction, to: Junction, { kind, via }: WalkEdge): void {
    const metres = distance(from.point, to.point);
    const climb = Math.abs(to.level - from.level) * SECONDS_A_LEVEL[kind];
    const seconds = metres / METRES_A_SECOND + climb + (kind === 'lift' ? LIFT_WAIT_SECONDS : 0);
    const heading = direction(from.point, to.point);
    from.exits.push({ index: stretchCount++, from, to, kind, via, heading, metres, seconds });
  }

  for (const edge of edges) {
    const [one, other] = [junctions[edge.from], junctions[edge.to]];
    if (!one || !other || (stepFree && edge.kind === 'stairs')) continue;
    join(one, other, edge);
    join(other, one, edge);
  }

  // Dijkstra's search over stretches rather than junctions, so that a turn can have a price.
  return (from, targets, enough = targets.length) => {
    const awaited = new Map<Junction, Place[]>();
    for (const target of targets) {
      for (const door of doorsOf(target)) awaited.set(door, [...(awaited.get(door) ?? []), target]);
    }
    const found = new Map<Place, Trail>();
    const leastEffort = new Float64Array(stretchCount).fill(Infinity);
    const firstArrivals = new Float64Array(junctions.length).fill(Infinity);
    const queue = new FlatQueue<Trail>();
    for (const end of doorsOf(from)) queue.push({ end, effort: 0 }, 0);

    for (let trail = queue.pop(); trail && found.size < enough; trail = queue.pop()) {
      const { end, last } = trail;
      const firstArrival = Math.min(trail.effort, firstArrivals[end.index] ?? 0);
      firstArrivals[end.index] = firstArrival;
      // A later arrival can only make up for it by saving a turn.
      if (trail.effort > firstArrival + ABOUT_TURN_EFFORT_SECONDS) continue;
      const reached = awaited.get(end);
      if (reached) for (const target of reached) if (!found.has(target)) found.set(target, trail);
      for (let exit = 0, next = end.exits[0]; next; next = end.exits[++exit]) {
        if (next.to === last?.from) continue;
        const turn = last ? 1 - dot(last.heading, next.heading) : 0;
        const effort = trail.effort + next.seconds + turn * TURN_EFFORT_SECONDS;
        if (effort >= (leastEffort[next.index] ?? 0)) continue;
        leastEffort[next.index] = effort;
        queue.push({ end: next.to, effort, last: next, before: trail }, effort);
      }
    }
    return found;
  };
}
