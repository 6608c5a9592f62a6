import { area, contains } from '@brassard/domain/venue/geometry';
import { nameKey } from '@brassard/domain/venue/names';
import { innermostAt } from '@brassard/domain/venue/places';
import type { Place } from '@brassard/domain/venue/plan';
import { centreOf } from '../lines';
import { LIMITS, type Report } from '../problems';
import { PLACE_STYLES, type PlaceStyle } from './layers';
import { shapesIn, type DrawnLevel, type Shape } from './readLevel';

export interface DrawnPlace extends Place {
  style: PlaceStyle;
  file: string;
}

export interface PlacedLevel extends DrawnLevel {
  places: DrawnPlace[];
}

/** Walls are cut off low, as in an architect's model, so that one can see into the rooms. */
export const WALL_HEIGHT = 2.8;
const SHAFT_HEIGHT = 3.6;

export const joinsLevels = ({ service }: Pick<Place, 'service'>): boolean =>
  service === 'stairs' || service === 'lift';

function heightOf(style: PlaceStyle, { outline }: Shape): number {
  if (style.kind === 'booth') return area(outline) < 20 ? 1.7 : area(outline) < 40 ? 2.1 : 2.6;
  if (joinsLevels(style)) return SHAFT_HEIGHT;
  return style.doorMetres ? WALL_HEIGHT : 0;
}

function placesOn(level: DrawnLevel, report: Report): DrawnPlace[] {
  const { file } = level;
  const floors = shapesIn(level, 'Floor');
  return level.shapes.flatMap((shape) => {
    const style = PLACE_STYLES[shape.layer];
    if (!style) return [];
    const { name, label, outline } = shape;
    const centre = centreOf(outline);
    if (!nameKey(name)) {
      report({ file, code: 'unnamed', shape: label });
      return [];
    }
    if (name.length > LIMITS.nameLength)
      report({ file, code: 'longName', shape: label, limit: LIMITS.nameLength });
    if (!floors.some((floor) => contains(floor.outline, centre)))
      report({ file, code: 'offFloor', shape: label });
    const { kind, service, floor } = style;
    const id = service ? `${service}:${level.number}:${nameKey(name)}` : `${kind}:${nameKey(name)}`;
    const height = heightOf(style, shape);
    return {
      id,
      kind,
      name,
      level: level.number,
      outline,
      centre,
      height,
      floor,
      parentId: null,
      service,
      style,
      file,
    };
  });
}

function nest(places: DrawnPlace[]): void {
  const halls = places
    .filter(({ kind }) => kind === 'hall')
    .map((hall) => ({ ...hall, size: area(hall.outline) }));
  for (const place of places) {
    const size = area(place.outline);
    const larger = halls.filter((hall) => hall.size > size);
    place.parentId = innermostAt(larger, place.centre)?.id ?? null;
    if (place.kind === 'booth' && place.parentId) place.id = `${place.parentId}/${place.id}`;
  }
}

/** A hall's name is unique in the venue, a booth's in its hall, and that of stairs or a lift on its level. */
export function findPlaces(levels: DrawnLevel[], report: Report): PlacedLevel[] {
  const namesakes = new Map<string, { file: string; count: number }>();
  return levels.map((level) => {
    const places = placesOn(level, report);
    nest(places);
    for (const place of places) {
      const first = namesakes.get(place.id);
      if (!first) namesakes.set(place.id, { file: level.file, count: 1 });
      else if (place.service && !joinsLevels(place)) place.id += `:${++first.count}`;
      else report({ file: level.file, code: 'repeatedName', shape: place.name, other: first.file });
    }
    return { ...level, places };
  });
}
