import type { Point } from './plan';

export type Segment = [from: Point, to: Point];
export type Bounds = [left: number, top: number, right: number, bottom: number];

// What a route calls thousands of times reads points by index. Destructuring makes an iterator each time,
// unless a JIT has warmed to it, and Hermes has none.
export const distance = (a: Point, b: Point): number => Math.sqrt((b[0] - a[0]) ** 2 + (b[1] - a[1]) ** 2);

/** The point that lies this share of the way from one to the other. */
export const between = ([ax, ay]: Point, [bx, by]: Point, share = 0.5): Point => [
  ax + (bx - ax) * share,
  ay + (by - ay) * share,
];

/** The unit vector from one point to another, or zero when they are the same. */
export function direction(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

export const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];

/** Positive when the second vector points to the right of the first, as seen on the page. */
export const cross = (a: Point, b: Point): number => a[0] * b[1] - a[1] * b[0];

/** Each item with the one that follows it. */
export function pairs<Item>(items: Item[]): [Item, Item][] {
  const paired: [Item, Item][] = [];
  items.forEach((item, index) => {
    const next = items[index + 1];
    if (next !== undefined) paired.push([item, next]);
  });
  return paired;
}

export const sidesOf = (ring: Point[]): Segment[] => pairs([...ring, ...ring.slice(0, 1)]);

/** Positive for a ring that runs clockwise on the page. */
export const signedArea = (ring: Point[]): number =>
  ring.reduce((sum, from, index) => sum + cross(from, ring[(index + 1) % ring.length] ?? from), 0) / 2;

export const area = (ring: Point[]): number => Math.abs(signedArea(ring));

export function boundsOf(points: Point[], margin = 0): Bounds {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [x, y] of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return [left - margin, top - margin, right + margin, bottom + margin];
}

export function contains(ring: Point[], [x, y]: Point): boolean {
  let inside = false;
  let previous = ring[ring.length - 1];
  for (const corner of ring) {
    const [ax, ay] = previous ?? corner;
    const [bx, by] = corner;
    if (ay > y !== by > y && x < ax + ((y - ay) / (by - ay)) * (bx - ax)) inside = !inside;
    previous = corner;
  }
  return inside;
}
