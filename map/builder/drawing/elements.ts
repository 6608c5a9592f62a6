import type { Drawing } from '@brassard/domain/venue/schemas';
import { DOMParser, type Element } from '@xmldom/xmldom';
import { DrawingError, LIMITS, type ProblemCode } from '../problems';
import { layerNamed, type Layer } from './layers';
import { lengthOf, pathOf } from './paths';

/** A shape of the SVG that lies in one of our layers. */
export interface DrawnElement {
  layer: Layer;
  name: string;
  id: string;
  path: string;
  /** Its own and all its ancestors' transforms. */
  transform: string;
}

interface Context {
  layer?: Layer;
  /** What Inkscape calls the layer, whether or not it is one of ours. */
  layerLabel?: string;
  transform: string;
  depth: number;
}

const GROUPS = ['svg', 'g', 'a', 'switch'];
/** The ids that drawing programs make up, which are nobody's choice of a name. */
const AUTOMATIC_ID = /^(rect|path|circle|ellipse|polygon|polyline|line|use|g|layer)[\d_-]*$/;

const childrenOf = (parent: Element): Element[] =>
  [...parent.childNodes].filter((node): node is Element => node.nodeType === node.ELEMENT_NODE);

/** A drawing within the drawing, whose shapes lie elsewhere than their numbers say. */
const opensViewport = (element: Element): boolean =>
  element.localName !== 'g' && ['viewBox', 'x', 'y'].some((attribute) => element.hasAttribute(attribute));

const isInkscapeLayer = (element: Element): boolean => element.getAttribute('inkscape:groupmode') === 'layer';

function nameOf(element: Element): string {
  const id = element.getAttribute('id') ?? '';
  const title = childrenOf(element).find(({ localName }) => localName === 'title')?.textContent;
  const label = element.getAttribute('inkscape:label') || element.getAttribute('data-name');
  const name = label || title || (AUTOMATIC_ID.test(id) ? '' : id);
  return name.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim();
}

function parse(svg: string): Element | null {
  try {
    // The parser throws on what it cannot read, and would print its lesser complaints.
    const parser = new DOMParser({ onError: () => undefined });
    return parser.parseFromString(svg.trim(), 'image/svg+xml').documentElement;
  } catch {
    return null;
  }
}

export function readElements({ name: file, svg }: Drawing): DrawnElement[] {
  const refusal = (code: ProblemCode, limit?: number) => new DrawingError([{ file, code, limit }]);
  const tags = svg.split(/<[^/]/, LIMITS.elements + 2).length - 1;
  if (tags > LIMITS.elements) throw refusal('tooManyElements', LIMITS.elements);
  const root = parse(svg);
  if (root?.localName !== 'svg') throw refusal('notSvg');

  const originals = new Map(
    [...root.getElementsByTagName('*')].map((each) => [`#${each.getAttribute('id')}`, each]),
  );
  let visited = 0;

  function visitClone(clone: Element, context: Context): DrawnElement[] {
    const original = originals.get(clone.getAttribute('href') ?? clone.getAttribute('xlink:href') ?? '');
    if (!original) return [];
    const transform = `${context.transform} translate(${lengthOf(clone, 'x')} ${lengthOf(clone, 'y')})`;
    return visit(original, { ...context, transform }, original.localName === 'symbol');
  }

  function visit(element: Element, outer: Context, isUsedSymbol = false): DrawnElement[] {
    // Clones of clones can multiply a small file without end.
    if (++visited > LIMITS.elements) throw refusal('tooManyElements', LIMITS.elements);
    if (outer.depth > LIMITS.nesting) throw refusal('tooDeep', LIMITS.nesting);
    const tag = element.localName ?? '';
    const own = { name: nameOf(element), id: element.getAttribute('id') ?? `${tag}:${element.lineNumber}` };
    const transform = `${outer.transform} ${element.getAttribute('transform') ?? ''}`;
    const context = { ...outer, transform, depth: outer.depth + 1 };

    if (tag === 'use') {
      const found = visitClone(element, context);
      return found.length === 1 ? found.map((only) => ({ ...only, ...own })) : found;
    }
    if (isUsedSymbol || GROUPS.includes(tag)) {
      const layer = layerNamed(own.name);
      if (layer === 'Background') return [];
      const layerLabel = isInkscapeLayer(element) ? own.name || own.id : outer.layerLabel;
      const inner = { ...context, layer: layer ?? outer.layer, layerLabel };
      const found = childrenOf(element).flatMap((child) => visit(child, inner));
      if (found.length > 0 && element !== root && opensViewport(element)) {
        throw new DrawingError([{ file, code: 'innerViewport', shape: own.name || own.id }]);
      }
      // A shape is often grouped with its caption, and the group is given the name.
      return found.length === 1 && inner.layer === outer.layer
        ? found.map((only) => ({ ...only, name: only.name || own.name }))
        : found;
    }
    const path = pathOf(element);
    // One slip in a layer's name would otherwise drop all its booths or walls without a word.
    if (path && !outer.layer && outer.layerLabel) {
      const shape = outer.layerLabel.slice(0, LIMITS.nameLength);
      throw new DrawingError([{ file, code: 'unknownLayer', shape }]);
    }
    return outer.layer && path ? [{ ...own, layer: outer.layer, path, transform }] : [];
  }

  const elements = visit(root, { transform: '', depth: 0 });
  if (elements.length > LIMITS.shapes) throw refusal('tooManyShapes', LIMITS.shapes);
  return elements;
}
