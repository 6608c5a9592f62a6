import { between, direction, distance, sidesOf } from '@brassard/domain/venue/geometry';
import type { Place, Point } from '@brassard/domain/venue/plan';
import { distanceTo, inset, least, moved, rightOf } from '../lines';
import { frameFacing } from './frames';
import { box, strip, type Solids } from './solids';
import { addGlass, addRailing } from './walls';

/** Deeper than a real tread, so that the steps can be told apart on a phone. */
const TREAD_METRES = 0.7;
const WELL_DEPTH = 1;

/** A flight that climbs away from its door or, on its top level, sinks into a well behind a railing. */
export function addStairs(
  solids: Solids,
  { outline, centre, height }: Place,
  door: Point,
  way: 'up' | 'down' | 'level',
) {
  const { heading, length, width, centre: middle } = frameFacing(outline, direction(door, centre));
  const rise = { up: height, down: -WELL_DEPTH, level: 0.5 }[way];
  const steps = Math.max(2, Math.round(length / TREAD_METRES));
  const tread = length / steps;

  for (let step = 0; step < steps; step++) {
    const at = moved(middle, heading, (step + 0.5) * tread - length / 2);
    const top = (rise * (step + 1)) / (steps + 1);
    solids.capped('slab', 'stairs', box(at, heading, tread, width), Math.min(0, rise), top);
    for (const side of way === 'up' ? [-1, 1] : []) {
      const edge = moved(at, rightOf(heading), (side * width) / 2);
      solids.capped('wall', 'wallTop', box(edge, heading, tread, 0.2), 0, top + 0.6);
    }
  }
  if (way === 'down') {
    const sides = sidesOf(outline);
    const open = least(sides, (side) => distanceTo(side, door));
    addRailing(
      solids,
      sides.filter((side) => side !== open),
    );
  }
}

/** A car in a glass shaft, with its doors on the side that the walkway comes from. */
export function addLift(solids: Solids, { outline, height }: Place, door: Point): void {
  const sides = sidesOf(outline);
  addGlass(solids, sides, height);
  solids.capped('wall', 'stairs', inset(outline, 0.45), 0, height - 0.8);
  const front = least(sides, (side) => distanceTo(side, door));
  if (!front) return;
  const share = Math.min(0.4, 0.9 / distance(...front));
  solids.prism(
    'screen',
    strip([between(...front, 0.5 - share), between(...front, 0.5 + share)], 0.24),
    0,
    2.3,
  );
}
