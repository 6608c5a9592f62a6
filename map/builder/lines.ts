import {
  between,
  boundsOf,
  contains,
  cross,
  direction,
  distance,
  dot,
  pairs,
  sidesOf,
  signedArea,
  type Segment,
} from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import Flatbush from 'flatbush';
import polylabel from 'polylabel';

const TOUCHING = 1e-6;

export const minus = ([ax, ay]: Point, [bx, by]: Point): Point => [ax - bx, ay - by];
export const rightOf = ([x, y]: Point): Point => [-y, x];
export const moved = ([x, y]: Point, [dx, dy]: Point, metres: number): Point => [
  x + dx * metres,
  y + dy * metres,
];

/** Adding zero turns -0, which JSON cannot hold, into 0. */
export const toCentimetres = ([x, y]: readonly [number, number]): Point => [
  Math.round(x * 100) / 100 + 0,
  Math.round(y * 100) / 100 + 0,
];

/** The middle of a ring or, where there is little room, the point inside it that is furthest from its edge. */
export function centreOf(ring: Point[]): Point {
  const [left, top, right, bottom] = boundsOf(ring);
  const middle = between([left, top], [right, bottom]);
  const roomiest = polylabel([ring], Math.max(right - left, bottom - top) / 200);
  const hasRoom = sidesOf(ring).every((side) => distanceTo(side, middle) > 0.8 * roomiest.distance);
  return toCentimetres(hasRoom && contains(ring, middle) ? middle : roomiest);
}

export function nearestOn([from, to]: Segment, point: Point): Point {
  const share = dot(minus(point, from), direction(from, to)) / (distance(from, to) || 1);
  return between(from, to, Math.min(1, Math.max(0, share)));
}

export const distanceTo = (segment: Segment, point: Point): number =>
  distance(nearestOn(segment, point), point);

/** Where two segments cross or touch. Parallel ones never do. */
export function crossing([a, b]: Segment, [c, d]: Segment): Point | null {
  const [first, second, gap] = [minus(b, a), minus(d, c), minus(c, a)];
  const alongFirst = cross(gap, second) / cross(first, second);
  const alongSecond = cross(gap, first) / cross(first, second);
  const within = (share: number) => share >= -TOUCHING && share <= 1 + TOUCHING;
  return within(alongFirst) && within(alongSecond) ? between(a, b, alongFirst) : null;
}

export const clockwise = (ring: Point[]): Point[] => (signedArea(ring) > 0 ? ring : ring.toReversed());

/** Moves each side of a ring inwards, and gives it clockwise. Meant for small distances. */
export function inset(ring: Point[], metres: number): Point[] {
  const sides = sidesOf(clockwise(ring));
  return pairs([...sides.slice(-1), ...sides]).map(([before, after]) => {
    const [one, other] = [rightOf(direction(...before)), rightOf(direction(...after))];
    const mitre = metres / Math.max(0.5, 1 + dot(one, other));
    return moved(moved(after[0], one, mitre), other, mitre);
  });
}

/** Evenly spread points along some segments, about `spacing` apart, each with the direction there. */
export function spreadAlong(segments: Segment[], spacing: number): { point: Point; heading: Point }[] {
  const length = segments.reduce((sum, segment) => sum + distance(...segment), 0);
  const step = length / Math.round(length / spacing);
  const spread = [];
  let next = step / 2;
  for (const [from, to] of segments) {
    const heading = direction(from, to);
    for (; next < distance(from, to); next += step)
      spread.push({ point: moved(from, heading, next), heading });
    next -= distance(from, to);
  }
  return spread;
}

export function least<Item>(items: Item[], measure: (item: Item) => number): Item | undefined {
  let [best, lowest]: [Item | undefined, number] = [undefined, Infinity];
  for (const item of items) {
    const value = measure(item);
    if (value < lowest) [best, lowest] = [item, value];
  }
  return best;
}

export type Nearby<Item> = (points: Point[], metres?: number) => Item[];

/** Finds the items whose segment may lie within some distance of the given points. */
export function indexSegments<Item extends { segment: Segment }>(items: Item[]): Nearby<Item> {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { segment } of items) index.add(...boundsOf(segment));
  index.finish();
  return (points, metres = TOUCHING) =>
    index.search(...boundsOf(points, metres)).flatMap((found) => items[found] ?? []);
}
