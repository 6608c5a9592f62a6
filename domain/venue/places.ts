import { area, contains, distance } from './geometry';
import type { Place, Point, VenuePlan } from './plan';

export const placesById = ({ places }: VenuePlan): Map<string, Place> =>
  new Map(places.map((place) => [place.id, place]));

/** The halls that a place stands in, from the innermost outwards. */
export function hallsAround({ parentId }: Place, byId: Map<string, Place>): Place[] {
  const parent = byId.get(parentId ?? '');
  return parent ? [parent, ...hallsAround(parent, byId)] : [];
}

/** The smallest of these shapes that holds the point. */
export const innermostAt = <Shape extends { outline: Point[] }>(
  shapes: Shape[],
  point: Point,
): Shape | null =>
  shapes
    .filter(({ outline }) => contains(outline, point))
    .sort((one, other) => area(one.outline) - area(other.outline))[0] ?? null;

/** The hall with a corner nearest to a place, by which to tell it from others of its name. */
export function hallBeside({ centre, level }: Place, { places }: VenuePlan): Place | null {
  const away = ({ outline }: Place) => Math.min(...outline.map((corner) => distance(corner, centre)));
  const halls = places.filter((place) => place.kind === 'hall' && place.level === level);
  return halls.sort((one, other) => away(one) - away(other))[0] ?? null;
}

/** Where a walk starts when nothing else is known: the largest entrance. */
export const mainEntrance = ({ places }: Pick<VenuePlan, 'places'>): Place | null =>
  places
    .filter(({ service }) => service === 'entrance')
    .sort((one, other) => area(other.outline) - area(one.outline))[0] ?? null;
