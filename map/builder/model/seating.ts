import { contains, direction, distance } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import { centreOf, inset, moved, rightOf } from '../lines';
import { frameFacing, offsetsWithin } from './frames';
import { box, type Solids } from './solids';

const SEAT_PITCH = 0.8;
const ROW_PITCH = 1.35;
const RAKE_HEIGHT = 3.2;
/** A raked block has an aisle at this angle on either side of its middle. */
const AISLE_RADIANS = 0.17;
const AISLE_METRES = 1.6;

export function addChair(solids: Solids, at: Point, facing: Point, floor = 0): void {
  solids.prism('seating', box(at, facing, 0.56, 0.6), floor, floor + 0.48);
  solids.prism('seating', box(moved(at, facing, -0.3), facing, 0.14, 0.6), floor, floor + 0.95);
}

/** Straight rows that face the stage, and leave the walkways free. */
export function addSeating(
  solids: Solids,
  outline: Point[],
  stage: Point,
  isFree: (at: Point) => boolean,
): void {
  const { centre, heading, length, width } = frameFacing(outline, direction(centreOf(outline), stage));
  for (const row of offsetsWithin(length, ROW_PITCH)) {
    for (const seat of offsetsWithin(width, SEAT_PITCH)) {
      const at = moved(moved(centre, heading, row), rightOf(heading), seat);
      if (contains(outline, at) && isFree(at)) addChair(solids, at, heading);
    }
  }
}

/** The unbroken runs of items that pass a test. */
function runsWhere<Item>(items: Item[], test: (item: Item) => boolean): Item[][] {
  let run: Item[] = [];
  const runs = [run];
  for (const item of items) {
    if (test(item)) run.push(item);
    else if (run.length > 0) runs.push((run = []));
  }
  return runs.filter(({ length }) => length > 1);
}

/** Curved tiers that rise away from the stage. */
export function addRakedSeating(solids: Solids, outline: Point[], stage: Point): void {
  const centre = centreOf(outline);
  const away = direction(stage, centre);
  // Rows that curve round a point behind the stage are gentler than rows that curve round the stage itself.
  const focus = moved(stage, away, -distance(stage, centre) * 0.7);
  const at = (radius: number, angle: number) =>
    moved(moved(focus, away, radius * Math.cos(angle)), rightOf(away), radius * Math.sin(angle));
  const anglesRound = (radius: number, pitch: number) => offsetsWithin(2 * Math.PI, pitch / radius);

  const furthest = outline.reduce((most, point) => Math.max(most, distance(focus, point)), 0);
  const tiers = Array.from({ length: furthest / ROW_PITCH }, (_, row) => (row + 1) * ROW_PITCH)
    .map((radius) => ({
      radius,
      arcs: runsWhere(anglesRound(radius, SEAT_PITCH / 2), (angle) => contains(outline, at(radius, angle))),
    }))
    .filter(({ arcs }) => arcs.length > 0);
  const seated = inset(outline, SEAT_PITCH);

  for (const [row, { radius, arcs }] of tiers.entries()) {
    const floor = ((row + 1) * RAKE_HEIGHT) / Math.max(tiers.length, 12);
    for (const arc of arcs) {
      const corners = arc.filter((_, index) => index % 4 === 0 || index === arc.length - 1);
      const edge = (offset: number) => corners.map((angle) => at(radius + offset, angle));
      solids.capped(
        'slab',
        'roomFloor',
        [...edge(-ROW_PITCH / 2), ...edge(ROW_PITCH / 2).reverse()],
        0,
        floor,
      );
    }
    for (const angle of anglesRound(radius, SEAT_PITCH)) {
      const seat = at(radius + 0.2, angle);
      const inAisle = Math.abs(Math.abs(angle) - AISLE_RADIANS) * radius < AISLE_METRES / 2;
      if (!inAisle && contains(seated, seat)) addChair(solids, seat, direction(seat, focus), floor);
    }
  }
}
