import { area, between, contains, distance, sidesOf } from '@brassard/domain/venue/geometry';
import { innermostAt } from '@brassard/domain/venue/places';
import type { Point, Surface } from '@brassard/domain/venue/plan';
import type { PlacedLevel } from '../drawing/findPlaces';
import type { Layer } from '../drawing/layers';
import { segmentsOf, shapesIn } from '../drawing/readLevel';
import { sidesOfShapes } from '../graph/walkways';
import {
  centreOf,
  clockwise,
  distanceTo,
  indexSegments,
  inset,
  least,
  moved,
  rightOf,
  spreadAlong,
} from '../lines';
import { addChair, addRakedSeating, addSeating } from './seating';
import { strip, type Section, type Solids } from './solids';

const WALKWAY_CLEARANCE = 0.9;
const TREE_RADIUS = 1.2;
/** A crown's width at each share of its height. */
const CROWN = [
  [0.45, 0],
  [0.92, 0.25],
  [1, 0.5],
  [0.75, 0.82],
  [0.3, 1],
] as const;

/** A block whose top edge is cut off, which catches the light. */
export function addBevelled(
  solids: Solids,
  surface: Surface,
  outline: Point[],
  height: number,
  gap = 0,
): void {
  const [ring, bevel] = [inset(outline, gap), 0.12];
  solids.loft(surface, [
    [ring, 0],
    [ring, height - bevel],
    [inset(outline, gap + bevel), height],
  ]);
}

function addTable(solids: Solids, outline: Point[]): void {
  solids.prism('furniture', outline, 0.66, 0.78);
  solids.prism('furniture', inset(outline, Math.sqrt(area(outline)) / 5), 0, 0.66);
  const sides = sidesOf(clockwise(outline));
  const edges = sides.length > 6 ? [sides] : sides.map((side) => [side]);
  for (const { point, heading } of edges.flatMap((edge) => spreadAlong(edge, 1.15))) {
    addChair(solids, moved(point, rightOf(heading), -0.4), rightOf(heading));
  }
}

/** A shrub in a pot or, when it is drawn large, a tree. */
function addPlant(solids: Solids, outline: Point[]): void {
  const [ring, centre] = [clockwise(outline), centreOf(outline)];
  const scaled = (share: number) => ring.map((point) => between(centre, point, share));
  const radius = Math.sqrt(area(outline) / Math.PI);
  const [stem, stemHeight] = radius < TREE_RADIUS ? [0.6, 0.6] : [0.12, 1.6];
  const crownHeight = 1.7 * Math.min(radius, 2.5);
  solids.prism('furniture', scaled(stem), 0, stemHeight);
  solids.loft(
    'plant',
    CROWN.map(([width, share]): Section => [scaled(width), stemHeight + share * crownHeight]),
  );
}

export function addFurniture(solids: Solids, level: PlacedLevel): void {
  const outlines = (layer: Layer) => shapesIn(level, layer).map(({ outline }) => outline);
  const walkwaysNear = indexSegments(sidesOfShapes(shapesIn(level, 'Walkways')));
  const isFree = (at: Point) =>
    walkwaysNear([at], WALKWAY_CLEARANCE).every(({ segment }) => distanceTo(segment, at) > WALKWAY_CLEARANCE);
  const platforms = outlines('Platforms').map(centreOf);

  /** The nearest platform in the same room. Without one, seats face up the page. */
  function stageFor(outline: Point[]): Point {
    const centre = centreOf(outline);
    const room = innermostAt(level.places, centre);
    const inSight = platforms.filter((platform) => !room || contains(room.outline, platform));
    return (
      least(inSight, (platform) => distance(platform, centre)) ??
      moved(centre, [0, -1], Math.sqrt(area(outline)))
    );
  }

  for (const outline of outlines('Platforms')) solids.prism('stage', outline, 0, 0.6);
  for (const outline of outlines('Seating')) addSeating(solids, outline, stageFor(outline), isFree);
  for (const outline of outlines('Raked seating')) addRakedSeating(solids, outline, stageFor(outline));
  for (const outline of outlines('Tables')) addTable(solids, outline);
  for (const outline of outlines('Counters')) solids.capped('wall', 'furniture', outline, 0, 1.05);
  for (const outline of outlines('Benches')) addBevelled(solids, 'seating', outline, 0.55);
  for (const outline of outlines('Plants')) addPlant(solids, outline);
  for (const segment of shapesIn(level, 'Screens').flatMap(segmentsOf)) {
    solids.prism('screen', strip(segment, 0.16), 0.6, 3.2);
  }
}
