import type { Level, Place, Point } from '@brassard/domain/venue/plan';
import { Box2, Vector2, Vector3 } from 'three';

export interface Storey extends Level {
  bounds: Box2;
  places: Place[];
  /** The height of its floor in the scene. */
  elevation: number;
}

/** Where everything stands in the scene. Levels float far apart, so that all show when they are stacked. */
export interface Layout {
  storeys: Storey[];
  size: Vector2;
  place(id: string): Place | undefined;
  storeysOf(level: number | 'all'): Storey[];
  spot(level: number, point: Point, height?: number): Vector3;
}

const boundsOf = (rings: Point[][]) =>
  new Box2().setFromPoints(rings.flat().map((point) => new Vector2(...point)));

export function layOut({ levels, places }: { levels: Level[]; places: Place[] }): Layout {
  const size = boundsOf(levels.flatMap((level) => level.outlines)).getSize(new Vector2());
  const gap = size.y * 0.62;
  const storeys = levels.map((level) => ({
    ...level,
    bounds: boundsOf(level.outlines),
    places: places.filter((place) => place.level === level.number),
    elevation: gap * levels.filter((other) => other.number < level.number).length,
  }));
  const byId = new Map(places.map((place) => [place.id, place]));
  const elevations = new Map(storeys.map((storey) => [storey.number, storey.elevation]));

  return {
    storeys,
    size,
    place: (id) => byId.get(id),
    storeysOf: (level) => storeys.filter((storey) => level === 'all' || storey.number === level),
    spot: (level, [x, y], height = 0) => new Vector3(x, (elevations.get(level) ?? 0) + height, y),
  };
}
