import type { Drawing } from '@brassard/domain/venue/schemas';
import { holdsLines, LAYERS, type Layer } from './builder/drawing/layers';

const rect = (name: string, x: number, y: number, width: number, height: number) =>
  `<rect inkscape:label="${name}" x="${x}" y="${y}" width="${width}" height="${height}"/>`;

const SHAPES: Partial<Record<Layer, string>> = {
  Scale: '<path inkscape:label="10 m" d="M0 320 h100"/>',
  Floor: rect('Building', 0, 0, 600, 300),
  Entrances: rect('Main entrance', 0, 120, 40, 60),
  Halls: rect('Hall 1', 200, 0, 400, 300),
  Booths: rect('A01', 260, 90, 40, 40) + rect('A02', 300, 90, 60, 40),
  Toilets: rect('Toilets', 80, 200, 80, 100),
  Walkways: '<path d="M20 150 H580"/>',
};

/** Areas can be seen through, so that the centre's own plan shows under them. */
const styleOf = (layer: Layer) =>
  holdsLines(layer)
    ? 'fill:none;stroke:#27358c;stroke-width:2'
    : 'fill:#86305f;fill-opacity:0.12;stroke:#86305f';

const layers = LAYERS.map(
  (layer) =>
    `  <g inkscape:groupmode="layer" inkscape:label="${layer}" style="${styleOf(layer)}">${SHAPES[layer] ?? ''}</g>`,
);

/** A tiny venue with every layer already named, for an organiser to draw over. */
export const starterDrawing: Drawing = {
  name: 'level-0.svg',
  svg: `<svg xmlns="http://www.w3.org/2000/svg" xmlns:inkscape="http://www.inkscape.org/namespaces/inkscape" viewBox="0 0 600 340">
${layers.join('\n')}
</svg>
`,
};
