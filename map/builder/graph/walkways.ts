import { distance, type Segment } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import { segmentsOf, shapesIn, type DrawnLevel, type Shape } from '../drawing/readLevel';
import { crossing, indexSegments, nearestOn } from '../lines';

/** A line that is drawn by eye stops a little short of the one that it means to meet. */
const JOINING_METRES = 0.5;

/** One straight side of a shape. */
export interface Side {
  shape: Shape;
  segment: Segment;
}

/** A straight piece of walkway, with the points along it at which one can turn off. */
export interface Lane extends Side {
  turnings: Point[];
}

export const sidesOfShapes = (shapes: Shape[]): Side[] =>
  shapes.flatMap((shape) => segmentsOf(shape).map((segment) => ({ shape, segment })));

/** A level's walkways, joined wherever they cross or nearly meet. */
export function layLanes(level: DrawnLevel): Lane[] {
  const walkways = shapesIn(level, 'Walkways');
  const lanes = sidesOfShapes(walkways).map((side): Lane => ({ ...side, turnings: [] }));
  const lanesNear = indexSegments(lanes);

  for (const lane of lanes) {
    for (const other of lanesNear(lane.segment)) {
      const point = crossing(lane.segment, other.segment);
      // Both get the very same point, which then rounds to the same node.
      if (point) for (const { turnings } of [lane, other]) turnings.push(point);
    }
  }

  const bridges: Lane[] = [];
  for (const shape of walkways) {
    for (const end of [...shape.outline.slice(0, 1), ...shape.outline.slice(-1)]) {
      for (const { segment, turnings } of lanesNear([end], JOINING_METRES)) {
        const point = nearestOn(segment, end);
        if (distance(point, end) > JOINING_METRES) continue;
        turnings.push(point);
        if (distance(point, end) > 0) bridges.push({ shape, segment: [end, point], turnings: [] });
      }
    }
  }
  return [...lanes, ...bridges];
}
