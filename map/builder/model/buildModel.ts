import { contains, sidesOf } from '@brassard/domain/venue/geometry';
import { nameKey } from '@brassard/domain/venue/names';
import { hallsAround, placesById } from '@brassard/domain/venue/places';
import type { Place, Point, VenuePlan } from '@brassard/domain/venue/plan';
import { WALL_HEIGHT, type PlacedLevel } from '../drawing/findPlaces';
import type { Layer } from '../drawing/layers';
import { segmentsOf, shapesIn } from '../drawing/readLevel';
import { addBevelled, addFurniture } from './furniture';
import { addLift, addStairs } from './shafts';
import { createSolids, type Solids } from './solids';
import { addGlass, addRailing, addRoomWalls, addWall } from './walls';
import { writeGlb } from './writeGlb';

const SLAB_METRES = 1;
/** Each floor finish lies this far above the one that it covers, so that the two do not flicker. */
const FINISH_METRES = 0.03;
const BOOTH_GAP_METRES = 0.1;

function wayOf(stairs: Place, { places }: VenuePlan) {
  const marks = places.filter(
    ({ service, name }) => service === 'stairs' && nameKey(name) === nameKey(stairs.name),
  );
  if (marks.length === 1) return 'level';
  return marks.some(({ level }) => level > stairs.level) ? 'up' : 'down';
}

function addFloors(solids: Solids, level: PlacedLevel, plan: VenuePlan): void {
  const floors = shapesIn(level, 'Floor');
  const wells = level.places.filter((place) => place.service === 'stairs' && wayOf(place, plan) === 'down');
  const voids = [
    ...shapesIn(level, 'Voids').map(({ outline }) => outline),
    ...floors.flatMap(({ holes }) => holes),
  ];
  const openings = [...voids, ...wells.map(({ outline }) => outline)];
  const openingsIn = (outline: Point[]) =>
    openings.filter((ring) => ring.every((point) => contains(outline, point)));
  const byId = placesById(plan);

  for (const { outline } of floors)
    solids.capped('slab', 'floor', outline, -SLAB_METRES, 0, openingsIn(outline));
  for (const { outline } of shapesIn(level, 'Outdoors'))
    solids.sheet('deck', outline, FINISH_METRES, openingsIn(outline));
  for (const place of level.places) {
    const height = (hallsAround(place, byId).length + 2) * FINISH_METRES;
    if (place.floor) solids.sheet(place.floor, place.outline, height, openingsIn(place.outline));
  }
  for (const ring of voids) addRailing(solids, sidesOf(ring));
}

function addFreeWalls(solids: Solids, level: PlacedLevel): void {
  const lines = (layer: Layer) => shapesIn(level, layer).map(segmentsOf);
  for (const line of lines('Walls')) addWall(solids, line);
  for (const line of lines('Partitions')) addWall(solids, line, 2, 0.14);
  for (const line of lines('Glass')) addGlass(solids, line);
  for (const line of lines('Railings')) addRailing(solids, line);
  for (const { outline } of shapesIn(level, 'Columns'))
    solids.capped('wall', 'wallTop', outline, 0, WALL_HEIGHT);
}

/** One level as a binary glTF, in base64. */
export async function buildModel(level: PlacedLevel, plan: VenuePlan): Promise<string> {
  const solids = createSolids(level.file);
  const { nodes, doors } = plan.graph;
  const doorsOf = ({ id }: Place) =>
    (doors[id] ?? []).flatMap((node) => nodes[node] ?? []).map(({ point }) => point);

  addFloors(solids, level, plan);
  addRoomWalls(solids, level.places, doorsOf);
  addFreeWalls(solids, level);
  addFurniture(solids, level);
  for (const place of level.places) {
    const [door = place.centre] = doorsOf(place);
    if (place.kind === 'booth') addBevelled(solids, 'booth', place.outline, place.height, BOOTH_GAP_METRES);
    if (place.service === 'stairs') addStairs(solids, place, door, wayOf(place, plan));
    if (place.service === 'lift') addLift(solids, place, door);
  }
  return Buffer.from(await writeGlb(solids.meshes)).toString('base64');
}
