import { finder } from './content';

const filled = (path: string, opacity = 1) =>
  `<path d="${path}" fill="currentColor" fill-rule="evenodd" opacity="${opacity}"/>`;
const stroked = (path: string, opacity = 1) =>
  `<path d="${path}" fill="none" stroke="currentColor" stroke-width="6" stroke-linecap="round" stroke-linejoin="round" opacity="${opacity}"/>`;
const circle = (x: number, y: number, radius: number) =>
  `M${x - radius} ${y}a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0Z`;
const repeated = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const around = (count: number, shape: string) =>
  repeated(count, (index) => `<g transform="rotate(${(360 / count) * index})">${shape}</g>`);

const PALE = 0.55;

/** Each is drawn around the origin, within 32 units of it. None is a cross, crescent or crystal. */
const MARKS = {
  bars: repeated(4, (bar) => filled(`M${bar * 14 - 26} 26v${-22 - bar * 8}l10-6V26Z`, 0.55 + bar * 0.15)),
  bolt: filled('M8-31-20 6H0Z') + filled('M-8 31 20-6H0Z') + filled('M0-6H3L0 6H-3Z'),
  book: filled('M-2-14Q-14-24-29-20V18Q-14 14-2 24Z') + filled('M2-14Q14-24 29-20V18Q14 14 2 24Z', PALE),
  capsule: `<g transform="rotate(45)">${filled('M-14-1V-18A14 14 0 0 1 14-18V-1Z')}${filled('M-14 1V18A14 14 0 0 0 14 18V1Z', PALE)}</g>`,
  chevrons: repeated(3, (step) =>
    filled(`M${step * 16 - 28}-20h11l15 20-15 20h-11l15-20Z`, 0.4 + step * 0.3),
  ),
  compass: stroked(circle(0, 0, 27)) + filled('M15-15 6 6-6-6Z') + filled('M-15 15 6 6-6-6Z', PALE),
  cube:
    filled('M0-30 25-16 0-2-25-16Z', PALE) +
    filled('M-27-13-2 1V30L-27 16Z') +
    filled('M27-13 2 1V30L27 16Z', 0.8),
  dots:
    filled(circle(0, 0, 8)) +
    around(6, filled(circle(0, -22, 7))) +
    around(6, filled(circle(27, 0, 3.5), PALE)),
  drop: filled(
    'M0-31C10-17 22-5 22 8A22 22 0 0 1-22 8C-22-5-10-17 0-31ZM-15 8A15 15 0 0 0 0 23V18A10 10 0 0 1-10 8Z',
  ),
  eye: filled(`M-32 0Q0-38 32 0Q0 38-32 0Z${circle(0, 0, 13)}${circle(0, 0, 6)}`),
  fan:
    filled('M0-27 10-11Q0-6-10-11Z') +
    filled('M13-6 20 5Q0 17-20 5L-13-6Q0 2 13-6Z', 0.8) +
    filled('M23 10 30 20Q0 38-30 20L-23 10Q0 24 23 10Z', PALE),
  flake: around(6, stroked('M0 0V-17M-7-26 0-17 7-26')),
  flame: filled(
    'M2-31C4-16 22-10 22 9A22 21 0 0 1-22 9Q-22-3-13-11Q-12-3-7-2Q-10-20 2-31ZM0 5Q-16 22 0 24Q16 22 0 5Z',
  ),
  heart: filled('M0 27-23 3A15 15 0 0 1 0-17Z') + filled('M0 27 23 3A15 15 0 0 0 0-17Z', PALE),
  hexagons: around(3, filled('M0-31 12-24V-10L0-3-12-10V-24Z')),
  layers:
    filled('M0-27 29-12 0 3-29-12Z') + stroked('M-26 1 0 14 26 1', 0.8) + stroked('M-26 13 0 26 26 13', PALE),
  leaf: filled('M-25 22Q-28-26 23-26Z') + filled('M-22 25Q26 28 26-23Z', PALE),
  orbit: stroked('M6-24A25 25 0 1 0 24-6') + filled(circle(0, 0, 11), PALE) + filled(circle(18, -18, 6)),
  peaks: filled('M-32 21-8-24 16 21Z') + filled('M6-5 13-15 33 21H20Z', PALE),
  petals: around(5, filled('M0-4Q-17-20 0-32Q17-20 0-4Z')),
  pulse: stroked('M-29 2H-16L-8-21 4 22 12-4 16 2H29'),
  rings: stroked(circle(-11, 0, 18)) + stroked(circle(11, 0, 18), PALE),
  shield: filled('M-1-30-25-21V0Q-25 21-1 31Z') + filled('M1-30 25-21V0Q25 21 1 31Z', PALE),
  signal:
    filled(circle(-18, 18, 7)) +
    stroked('M-21 0A21 21 0 0 1 0 21M-21-12A33 33 0 0 1 12 21') +
    stroked('M-21-24A45 45 0 0 1 24 21', PALE),
  sun: filled(circle(0, 0, 13)) + around(10, stroked('M0-22V-28', 0.75)),
  swirl: around(7, filled('M-2-8C-12-16-6-31 9-29C1-24-1-16-2-8Z')),
  tent: filled('M0-26 32 22H11L0 0-11 22H-32Z'),
  waves: repeated(3, (row) => stroked(`M-27 ${row * 15 - 15}q9-10 18 0t18 0t18 0`, 1 - row * 0.22)),
  weave: stroked('M-24-4-4-24M-24 24 24-24M4 24 24 4') + stroked('M-24 10 10-24M-10 24 24-10', PALE),
  wings:
    filled('M-31-19H31L22-9H-21Z') + filled('M-18-5H19L10 5H-8Z', 0.8) + filled('M-5 9H7L-7 25H-20Z', PALE),
};

const SQUARE = 'M-50-50H50V50H-50Z';
const inWhite = (mark: string) => `<g color="white">${mark}</g>`;

const GROUNDS = {
  solid: (mark: string) => filled(SQUARE) + inWhite(mark),
  disc: (mark: string) => filled(circle(0, 0, 44)) + inWhite(`<g transform="scale(0.85)">${mark}</g>`),
  tint: (mark: string) => filled(SQUARE, 0.14) + mark,
  plain: (mark: string) => `<g transform="scale(1.2)">${mark}</g>`,
};

const named = <Value>(choices: Record<string, Value>, name: string) =>
  finder(Object.entries(choices), ([key]) => key)(name)[1];

/** An SVG file. It holds no text, so it looks the same whatever fonts a machine has. */
export function drawLogo({ mark, colour, ground }: Record<'mark' | 'colour' | 'ground', string>): Buffer {
  const drawing = named(GROUNDS, ground)(named(MARKS, mark));
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="288" viewBox="-50 -50 100 100" color="${colour}">${drawing}</svg>`,
  );
}
