import { direction, distance, dot, sidesOf, type Segment } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import { WALL_HEIGHT, type DrawnPlace } from '../drawing/findPlaces';
import { distanceTo, minus, moved, spreadAlong } from '../lines';
import { box, strip, type Solids } from './solids';

const WALL_THICKNESS = 0.4;
const RAILING_HEIGHT = 1.1;
/** A door also opens the wall of the next room, when that runs this close. */
const SHARED_WALL_METRES = 0.5;

interface Doorway {
  point: Point;
  width: number;
}

export function addWall(
  solids: Solids,
  segments: Segment[],
  height = WALL_HEIGHT,
  thickness = WALL_THICKNESS,
): void {
  for (const segment of segments) solids.capped('wall', 'wallTop', strip(segment, thickness), 0, height);
}

/** Panes between posts, under a rail. */
export function addGlass(solids: Solids, segments: Segment[], height = WALL_HEIGHT): void {
  const frame = height / 16;
  for (const segment of segments) {
    solids.prism('glass', strip(segment, frame / 3), 0, height - frame);
    solids.prism('wallTop', strip(segment, frame * 1.2), height - frame, height);
  }
  for (const { point, heading } of spreadAlong(segments, 3)) {
    solids.prism('wall', box(point, heading, frame, frame), 0, height - frame);
  }
}

export const addRailing = (solids: Solids, segments: Segment[]): void =>
  addGlass(solids, segments, RAILING_HEIGHT);

function betweenDoorways(side: Segment, doorways: Doorway[]): Segment[] {
  const [start] = side;
  const [heading, length] = [direction(...side), distance(...side)];
  const gaps = doorways
    .map(({ point, width }) => ({
      middle: dot(minus(point, start), heading),
      half: (width + WALL_THICKNESS) / 2,
    }))
    .sort((one, other) => one.middle - one.half - (other.middle - other.half));
  const pieces: Segment[] = [];
  let from = 0;
  for (const { middle, half } of [...gaps, { middle: length, half: 0 }]) {
    const to = Math.min(length, middle - half);
    if (to > from) pieces.push([moved(start, heading, from), moved(start, heading, to)]);
    from = Math.max(from, middle + half);
  }
  return pieces;
}

/** Walls round each room, open wherever the walking graph has a door. */
export function addRoomWalls(
  solids: Solids,
  places: DrawnPlace[],
  doorsOf: (place: DrawnPlace) => Point[],
): void {
  const rooms = places.filter(({ style }) => style.doorMetres);
  const doorways = rooms.flatMap((room) =>
    doorsOf(room).map((point) => ({ point, width: room.style.doorMetres ?? 0 })),
  );
  for (const { outline } of rooms) {
    const sides = sidesOf(outline);
    const own = doorways.filter(({ point }) =>
      sides.some((side) => distanceTo(side, point) < SHARED_WALL_METRES),
    );
    for (const side of sides) {
      const reaching = own.filter(({ point, width }) => distanceTo(side, point) < width / 2);
      addWall(solids, betweenDoorways(side, reaching));
    }
  }
}
