import { direction, distance, pairs, signedArea, type Segment } from '@brassard/domain/venue/geometry';
import type { Point, Surface } from '@brassard/domain/venue/plan';
import earcut from 'earcut';
import { clockwise, moved, rightOf } from '../lines';
import { DrawingError, LIMITS } from '../problems';

export interface Mesh {
  positions: number[];
  indices: number[];
}

/** A solid's cross-section at a height. */
export type Section = [ring: Point[], height: number];

export type Solids = ReturnType<typeof createSolids>;

/** A rectangle that is `length` long in the direction of `heading`. */
export function box(centre: Point, heading: Point, length: number, width: number): Point[] {
  const corner = (along: number, across: number) =>
    moved(moved(centre, heading, (along * length) / 2), rightOf(heading), (across * width) / 2);
  return [corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)];
}

/** A segment with a thickness. It overshoots at each end, so that two of them make a square corner. */
export function strip([from, to]: Segment, thickness: number): Point[] {
  const [heading, length] = [direction(from, to), distance(from, to)];
  return box(moved(from, heading, length / 2), heading, length + thickness, thickness);
}

/** Gathers a level's triangles into one mesh for each surface. Nothing has an underside: nobody sees it. */
export function createSolids(file: string) {
  const meshes = new Map<Surface, Mesh>();
  let triangles = 0;

  function meshOf(surface: Surface): Mesh {
    const mesh = meshes.get(surface) ?? { positions: [], indices: [] };
    meshes.set(surface, mesh);
    return mesh;
  }

  /** Gives the index of the ring's first vertex. */
  function addRing({ positions }: Mesh, [ring, height]: Section): number {
    const first = positions.length / 3;
    for (const [x, y] of ring) positions.push(x, height, y);
    return first;
  }

  function addTriangle({ indices }: Mesh, corners: number[]): void {
    if (++triangles > LIMITS.triangles) {
      throw new DrawingError([{ file, code: 'tooDetailed', limit: LIMITS.triangles }]);
    }
    indices.push(...corners);
  }

  /** The faces look outwards from a clockwise ring. */
  function addSides(mesh: Mesh, lower: number, upper: number, corners: number): void {
    for (let corner = 0; corner < corners; corner++) {
      const next = (corner + 1) % corners;
      addTriangle(mesh, [lower + next, lower + corner, upper + corner]);
      addTriangle(mesh, [lower + next, upper + corner, upper + next]);
    }
  }

  /** Covers an outline and its holes, whose vertices follow each other from `first`. */
  function addTop(mesh: Mesh, first: number, rings: Point[][]): void {
    const points = rings.flat();
    let start = 0;
    const holeStarts = rings.slice(0, -1).map((ring) => (start += ring.length));
    const corners = earcut(points.flat(), holeStarts);
    for (let index = 0; index < corners.length; index += 3) {
      const triangle = corners.slice(index, index + 3);
      if (signedArea(triangle.map((corner) => points[corner] ?? [0, 0])) > 0) triangle.reverse();
      addTriangle(
        mesh,
        triangle.map((corner) => first + corner),
      );
    }
  }

  function sheet(surface: Surface, outline: Point[], height: number, holes: Point[][] = []): void {
    const [mesh, rings] = [meshOf(surface), [outline, ...holes]];
    addTop(mesh, addRing(mesh, [rings.flat(), height]), rings);
  }

  function sides(surface: Surface, ring: Point[], bottom: number, top: number): void {
    const mesh = meshOf(surface);
    addSides(mesh, addRing(mesh, [ring, bottom]), addRing(mesh, [ring, top]), ring.length);
  }

  /** A solid through clockwise sections that each have as many corners, from the lowest up. */
  function loft(surface: Surface, sections: Section[]): void {
    const mesh = meshOf(surface);
    const added = sections.map((section) => ({ ring: section[0], first: addRing(mesh, section) }));
    for (const [lower, upper] of pairs(added)) addSides(mesh, lower.first, upper.first, upper.ring.length);
    for (const { ring, first } of added.slice(-1)) addTop(mesh, first, [ring]);
  }

  function prism(surface: Surface, outline: Point[], bottom: number, top: number): void {
    const ring = clockwise(outline);
    loft(
      surface,
      [bottom, top].map((height) => [ring, height]),
    );
  }

  /** A prism whose top is of another material than its sides. */
  function capped(
    body: Surface,
    cap: Surface,
    outline: Point[],
    bottom: number,
    top: number,
    holes: Point[][] = [],
  ) {
    sides(body, clockwise(outline), bottom, top);
    for (const hole of holes) sides(body, clockwise(hole).toReversed(), bottom, top);
    sheet(cap, outline, top, holes);
  }

  return { meshes, sheet, loft, prism, capped };
}
