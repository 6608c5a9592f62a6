import type { Point } from '@brassard/domain/venue/plan';
import type { Element } from '@xmldom/xmldom';
import { pointsOnBezierCurves } from 'points-on-curve';
import svgpath from 'svgpath';

/** The library's measure is 16 times the squared distance, so a curve is followed to within 3 cm. */
const CURVE_FLATNESS = 16 * 0.03 ** 2;

export const lengthOf = (element: Element, attribute: string): number =>
  Number(element.getAttribute(attribute)?.replace(/px$/, '') ?? 0);

function roundedBox(x: number, y: number, width: number, height: number, rx: number, ry: number): string {
  const corner = (toX: number, toY: number) => `A${rx} ${ry} 0 0 1 ${toX} ${toY}`;
  const [right, bottom] = [x + width, y + height];
  return [
    `M${x + rx} ${y}`,
    `H${right - rx}${corner(right, y + ry)}`,
    `V${bottom - ry}${corner(right - rx, bottom)}`,
    `H${x + rx}${corner(x, bottom - ry)}`,
    `V${y + ry}${corner(x + rx, y)}Z`,
  ].join('');
}

/** Any of SVG's shapes as path data. Text and pictures have none. */
export function pathOf(element: Element): string | null {
  const get = (attribute: string) => lengthOf(element, attribute);
  const [rx, ry] = [get('r') || get('rx') || get('ry'), get('r') || get('ry') || get('rx')];
  switch (element.localName) {
    case 'path':
      return element.getAttribute('d');
    case 'polyline':
      return `M${element.getAttribute('points')}`;
    case 'polygon':
      return `M${element.getAttribute('points')}Z`;
    case 'line':
      return `M${get('x1')} ${get('y1')}L${get('x2')} ${get('y2')}`;
    case 'circle':
    case 'ellipse':
      return roundedBox(get('cx') - rx, get('cy') - ry, 2 * rx, 2 * ry, rx, ry);
    case 'rect': {
      const [width, height] = [get('width'), get('height')];
      return roundedBox(get('x'), get('y'), width, height, Math.min(rx, width / 2), Math.min(ry, height / 2));
    }
    default:
      return null;
  }
}

/** A path as straight lines, one list of points for each of its parts. A closed part ends where it began. */
export function trace(path: string, transform: string, reach: number): Point[][] | 'badShape' | 'tooFar' {
  const drawn = svgpath(path).abs().unshort().unarc().transform(transform);
  if (drawn.err) return 'badShape';
  const parts: Point[][] = [];
  let part: Point[] = [];
  let inReach = true;

  drawn.iterate(([command, ...numbers], _index, x, y) => {
    inReach &&= numbers.every((number) => Math.abs(number) <= reach);
    if (!inReach) return;
    const [a = 0, b = 0, c = 0, d = 0, e = 0, f = 0] = numbers;
    const curveThrough = (...controls: Point[]) => {
      for (const point of pointsOnBezierCurves([[x, y], ...controls], CURVE_FLATNESS)) part.push([...point]);
    };
    if (command === 'M') parts.push((part = [[a, b]]));
    else if (command === 'L') part.push([a, b]);
    else if (command === 'H') part.push([a, y]);
    else if (command === 'V') part.push([x, a]);
    else if (command === 'C') curveThrough([a, b], [c, d], [e, f]);
    else if (command === 'Q') {
      curveThrough([(x + 2 * a) / 3, (y + 2 * b) / 3], [(c + 2 * a) / 3, (d + 2 * b) / 3], [c, d]);
    } else part.push(...part.slice(0, 1));
  });
  return inReach ? parts : 'tooFar';
}
