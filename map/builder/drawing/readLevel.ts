import { area, contains, distance, pairs, sidesOf, type Segment } from '@brassard/domain/venue/geometry';
import type { Point } from '@brassard/domain/venue/plan';
import type { Drawing } from '@brassard/domain/venue/schemas';
import { toCentimetres } from '../lines';
import { DrawingError, LIMITS, type Report } from '../problems';
import { readElements, type DrawnElement } from './elements';
import { holdsLines, type Layer } from './layers';
import { trace } from './paths';

/** A line or an area, in metres. */
export interface Shape {
  layer: Layer;
  name: string;
  /** What a problem calls it: its name, or else its id. */
  label: string;
  outline: Point[];
  holes: Point[][];
}

export interface DrawnLevel {
  file: string;
  number: number;
  shapes: Shape[];
}

const LEVEL_IN_FILE_NAME = /(level|basement)[\s_-]?(\d{1,2})(?!\d)/i;
const SCALE_LABEL = /^(\d+(?:[.,]\d+)?) ?m$/;
const MAX_PAGE_UNITS = 1e6;
const LEAST_SQUARE_METRES = 0.01;

export const shapesIn = ({ shapes }: DrawnLevel, ...layers: Layer[]): Shape[] =>
  shapes.filter(({ layer }) => layers.includes(layer));

export const segmentsOf = ({ layer, outline }: Shape): Segment[] =>
  holdsLines(layer) ? pairs(outline) : sidesOf(outline);

function levelNumber(file: string): number {
  const [, word, digits] = LEVEL_IN_FILE_NAME.exec(file) ?? [];
  if (!word) throw new DrawingError([{ file, code: 'noLevel' }]);
  return word.toLowerCase() === 'basement' ? 0 - Number(digits) : Number(digits);
}

function metresPerUnit(file: string, elements: DrawnElement[]): number {
  for (const { layer, name, path, transform } of elements) {
    const [, metres] = SCALE_LABEL.exec(name) ?? [];
    if (layer !== 'Scale' || !metres) continue;
    const parts = trace(path, transform, MAX_PAGE_UNITS);
    const segments = typeof parts === 'string' ? [] : parts.flatMap(pairs);
    const scale =
      Number(metres.replace(',', '.')) / segments.reduce((sum, each) => sum + distance(...each), 0);
    if (scale > 0 && Number.isFinite(scale)) return scale;
  }
  throw new DrawingError([{ file, code: 'noScale' }]);
}

/** Where each segment that has a length ends. */
const distinctEnds = (segments: Segment[]): Point[] =>
  segments.filter((segment) => distance(...segment) > 0).map(([, end]) => end);

const asLines = (parts: Point[][]) =>
  parts.map((part) => ({ outline: [...part.slice(0, 1), ...distinctEnds(pairs(part))], holes: [] }));

/** A part of a path that lies within a larger part is a hole in it. */
function asAreas(parts: Point[][]) {
  const areas: Pick<Shape, 'outline' | 'holes'>[] = [];
  const rings = parts
    .map((part) => distinctEnds(sidesOf(part)))
    .filter((ring) => area(ring) >= LEAST_SQUARE_METRES);
  for (const ring of rings.sort((one, other) => area(other) - area(one))) {
    const around = areas.find(({ outline }) => ring.every((point) => contains(outline, point)));
    if (around) around.holes.push(ring);
    else areas.push({ outline: ring, holes: [] });
  }
  return areas;
}

export function readLevel(drawing: Drawing, report: Report): DrawnLevel {
  const file = drawing.name;
  const level: DrawnLevel = { file, number: levelNumber(file), shapes: [] };
  const elements = readElements(drawing);
  const scale = metresPerUnit(file, elements);
  let points = 0;

  for (const { layer, name, id, path, transform } of elements) {
    const label = (name || id).slice(0, LIMITS.nameLength);
    const traced = trace(path, `scale(${scale}) ${transform}`, LIMITS.metres);
    if (typeof traced === 'string') {
      report({ file, code: traced, shape: label, limit: LIMITS.metres });
      continue;
    }
    points += traced.flat().length;
    if (points > LIMITS.points)
      throw new DrawingError([{ file, code: 'tooManyPoints', limit: LIMITS.points }]);
    const parts = traced.map((part) => part.map(toCentimetres));
    const forms = holdsLines(layer) ? asLines(parts) : asAreas(parts);
    if (forms.length === 0) report({ file, code: 'noArea', shape: label });
    for (const form of forms) level.shapes.push({ layer, name, label, ...form });
  }
  if (!elements.some(({ layer }) => layer === 'Floor')) report({ file, code: 'noFloor' });
  return level;
}
