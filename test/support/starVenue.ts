import type { Drawing } from '@brassard/domain/venue/schemas';
import { drawing, group, path, rect, type Layers } from './drawings';

const STAR_WINGS = ['North Wing', 'East Wing', 'South-east Wing', 'South-west Wing', 'West Wing'];
const AISLES = [-20, -10, 0, 10, 20];
const BOOTH_COLUMNS = [-18, -15, -8, -5, 2, 5, 12, 15];
const ROWS_IN_A_BLOCK = 5;
const BLOCK_METRES = 19;

const count = (length: number) => Array.from({ length }, (_, index) => index);
const ring = (radius: number) =>
  `M${-radius} 0 a${radius} ${radius} 0 1 0 ${2 * radius} 0 a${radius} ${radius} 0 1 0 ${-2 * radius} 0 z`;
const inEachWing = (draw: (wing: string) => string[]) =>
  STAR_WINGS.map((wing, index) => group(`rotate(${72 * index})`, ...draw(wing)));

/** Four units of the page make a metre, and the building's middle is in the middle of the page. */
function level(name: string, layers: Layers): Drawing {
  const core = { Lifts: rect('Rotunda lift', -27, -2, 4, 4), Stairs: rect('Rotunda stairs', 19, -2, 8, 4) };
  const placed = Object.entries({ ...layers, ...core }).map(([layer, shapes]) => [
    layer,
    group('translate(800,800) scale(4)', ...[shapes].flat()),
  ]);
  return drawing(name, { Scale: path('25 m', 'm 20,20 h 100'), ...Object.fromEntries(placed) });
}

/** Five wings round a rotunda with a gallery. Each block adds 200 booths, and every wing uses the same codes. */
export function starVenue(blocks = 5): Drawing[] {
  const length = blocks * BLOCK_METRES + 4;
  const booths = count(blocks * ROWS_IN_A_BLOCK).flatMap((row) => {
    const y = -49 - 3 * row - 4 * Math.floor(row / ROWS_IN_A_BLOCK);
    return BOOTH_COLUMNS.map((x, column) => rect(`${'ABCDEFGH'[column]}-${row + 1}`, x, y, 3, 3));
  });
  const aisles = [
    path('Into the wing', 'M0 -30 V-44'),
    ...AISLES.map((x) => path('Aisle', `M${x} -44 v${4 - length}`)),
    ...count(blocks + 1).map((block) => path('Cross aisle', `M-20 ${-44 - block * BLOCK_METRES} h40`)),
  ];

  return [
    level('Star Expo level 0.svg', {
      Floor: ['<circle r="49"/>', ...inEachWing(() => [rect('', -23, -43 - length, 46, length + 2)])],
      Halls: inEachWing((wing) => [rect(wing, -22, -42 - length, 44, length)]),
      Booths: inEachWing(() => booths),
      Entrances: '<polygon inkscape:label="South gate" points="-5,42 5,42 4,48 -4,48"/>',
      Toilets: '<ellipse inkscape:label="Toilets" cy="20" rx="8" ry="5"/>',
      Walkways: [path('Ring', ring(30)), path('From the gate', 'M0 46 V30.3'), ...inEachWing(() => aisles)],
    }),
    level('Star Expo level 1.svg', {
      Floor: path('Gallery', `${ring(49)} ${ring(15)}`),
      Rooms: path('Crescent Room', 'M-20 -28 Q0 -40 20 -28 L26 -38 C10 -50 -10 -50 -26 -38 Z'),
      Walkways: path('Ring', ring(30)),
    }),
  ];
}
