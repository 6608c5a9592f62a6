import type { Drawing } from '@brassard/domain/venue/schemas';

export type Layers = Record<string, string | string[]>;

export const rect = (name: string, x: number, y: number, width: number, height: number): string =>
  `<rect inkscape:label="${name}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;

export const path = (name: string, d: string): string => `<path inkscape:label="${name}" d="${d}"/>`;

export const group = (transform: string, ...shapes: string[]): string =>
  `<g transform="${transform}">${shapes.join('\n')}</g>`;

/** A file as Inkscape saves it. */
export function drawing(name: string, layers: Layers): Drawing {
  const body = Object.entries(layers).map(
    ([layer, shapes]) =>
      `<g inkscape:groupmode="layer" inkscape:label="${layer}">${[shapes].flat().join('\n')}</g>`,
  );
  const svg = `<?xml version="1.0" encoding="UTF-8" standalone="no"?>
    <svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink"
      xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape">${body.join('\n')}</svg>`;
  return { name, svg };
}

/** A pavilion of 60 × 30 m, whose one walkway leads east from the entrance, along y = 15, through its one hall. */
export const pavilion = (layers: Layers = {}, name = 'level-0.svg'): Drawing =>
  drawing(name, {
    Scale: path('10 m', 'M0 0 H10'),
    Floor: rect('', 0, 0, 60, 30),
    Entrances: rect('Way in', 0, 12, 4, 6),
    Halls: rect('Pavilion', 20, 0, 40, 30),
    Booths: rect('P1', 30, 9, 4, 4),
    Walkways: path('Main aisle', 'M2 15 H58'),
    ...layers,
  });
