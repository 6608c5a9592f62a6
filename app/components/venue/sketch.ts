import { area, boundsOf, sidesOf, signedArea, type Bounds } from '@brassard/domain/venue/geometry';
import type { Place, Point, VenuePlan } from '@brassard/domain/venue/plan';

const BEARING = (24 * Math.PI) / 180;
/** How much the floor's depth and the walls' height shrink when seen at a slant. */
const DEPTH_SHARE = 0.72;
const HEIGHT_SHARE = 0.8;
const SLAB_METRES = 1.2;
const RAISED_METRES = 1.6;
/** The target takes about this share of the picture's height, within these pixels to a metre. */
const TARGET_SHARE = 0.5;
const CLOSEST = 6.5;

/** An outline and the sides under it, as SVG paths. */
interface Block {
  base: string;
  nearSides: string;
  farSides: string;
  top: string;
}

export interface SketchedPlace extends Block {
  place: Place;
  /** A block, and not a floor that one looks into. */
  solid: boolean;
  /** Where its label goes. */
  at: Point;
}

export const overlap = ([left, top, right, bottom]: Bounds, other: Bounds): boolean =>
  left < other[2] && other[0] < right && top < other[3] && other[1] < bottom;

const slanted = ([x, y]: Point): Point => [
  x * Math.cos(BEARING) - y * Math.sin(BEARING),
  (x * Math.sin(BEARING) + y * Math.cos(BEARING)) * DEPTH_SHARE,
];

const pathOf = (points: Point[]) =>
  `M${points.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}Z`;

/** The surroundings of a place, seen at a slant, in the order in which to paint them. */
export function sketchAround(plan: VenuePlan, target: Place, width: number, height: number) {
  const [left, top, right, bottom] = boundsOf(target.outline.map(slanted));
  const scale = Math.min(CLOSEST, (height * TARGET_SHARE) / (bottom - top), (width * 0.9) / (right - left));

  function project(point: Point, metresUp: number): Point {
    const [x, y] = slanted(point);
    return [
      width / 2 + (x - (left + right) / 2) * scale,
      height / 2 + (y - (top + bottom) / 2 + (target.height - metresUp) * HEIGHT_SHARE) * scale,
    ];
  }

  function blockOf(outline: Point[], from: number, to: number): Block {
    const turn = Math.sign(signedArea(outline));
    const sidesFacing = (way: number) =>
      sidesOf(outline)
        .filter(([a, b]) => (slanted(a)[0] - slanted(b)[0]) * turn * way > 0)
        .map(([a, b]) => pathOf([project(a, from), project(b, from), project(b, to), project(a, to)]))
        .join('');
    const ringAt = (metresUp: number) => pathOf(outline.map((point) => project(point, metresUp)));
    return { base: ringAt(from), nearSides: sidesFacing(1), farSides: sidesFacing(-1), top: ringAt(to) };
  }

  const isInView = ({ level, outline }: Place) =>
    level === target.level &&
    overlap(
      boundsOf(
        outline.map((point) => project(point, 0)),
        3 * scale,
      ),
      [0, 0, width, height],
    );
  const inView = plan.places.filter(isInView);
  const holdsOthers = plan.places.some(({ parentId }) => parentId === target.id);
  const isSolid = (place: Place) => !place.floor || (place === target && !holdsOthers);
  const floors = inView
    .filter((place) => !isSolid(place))
    .sort((one, other) => area(other.outline) - area(one.outline));
  const solids = inView
    .filter(isSolid)
    .sort((one, other) => slanted(one.centre)[1] - slanted(other.centre)[1]);
  const outlines = plan.levels.find(({ number }) => number === target.level)?.outlines ?? [];

  return {
    slabs: outlines.map((outline) => blockOf(outline, -SLAB_METRES, 0)),
    places: [...floors, ...solids].map((place): SketchedPlace => {
      const solid = isSolid(place);
      const metresUp = place.height + (place === target && solid ? RAISED_METRES : 0);
      return {
        place,
        solid,
        at: project(place.centre, solid ? metresUp : metresUp / 2),
        ...blockOf(place.outline, 0, metresUp),
      };
    }),
  };
}
