import { boundsOf, direction, distance, dot, sidesOf } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import { least, moved, rightOf } from '../lines';

/** The rectangle round a shape, square to one of the shape's own directions. */
interface Frame {
  centre: Point;
  heading: Point;
  length: number;
  width: number;
}

/** Of the four directions along and across the shape's longest side, takes the one closest to `wanted`. */
export function frameFacing(outline: Point[], wanted: Point): Frame {
  const longest = least(sidesOf(outline), (side) => -distance(...side));
  const [x, y] = longest ? direction(...longest) : wanted;
  const choices: Point[] = [
    [x, y],
    [-y, x],
    [-x, -y],
    [y, -x],
  ];
  const heading = least(choices, (choice) => -dot(choice, wanted)) ?? wanted;
  const across = rightOf(heading);
  const [back, left, front, right] = boundsOf(
    outline.map((point) => [dot(point, heading), dot(point, across)]),
  );
  const centre = moved(moved([0, 0], heading, (back + front) / 2), across, (left + right) / 2);
  return { centre, heading, length: front - back, width: right - left };
}

/** Offsets from the middle for as many things, `pitch` apart, as fit in a length. */
export function offsetsWithin(length: number, pitch: number): number[] {
  const count = Math.floor(length / pitch);
  return Array.from({ length: count }, (_, index) => (index - (count - 1) / 2) * pitch);
}
