import { readFile } from 'node:fs/promises';
import { area, boundsOf, contains } from '@brassard/domain/venue/geometry';
import { unreachablePlaces } from '@brassard/domain/venue/router';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { group, path, pavilion, rect } from '../../test/support/drawings';
import { starterDrawing } from '../starterDrawing';
import { buildVenue } from './buildVenue';
import { DrawingError } from './problems';

const placeIn = async (layers, name) =>
  (await buildVenue([pavilion(layers)])).plan.places.find((place) => place.name === name);

const problemsOf = (...drawings) =>
  buildVenue(drawings).then(
    () => [],
    (error) => (error instanceof DrawingError ? error.problems : Promise.reject(error)),
  );

test('the manual’s example builds, and is the venue of the starter drawing', async () => {
  const manual = await readFile(`${import.meta.dirname}/../../docs/venue.md`, 'utf8');
  const { plan } = await buildVenue([{ name: 'level-0.svg', svg: /```svg(.+?)```/s.exec(manual)[1] }]);
  expect(plan.places.map(({ name }) => name)).toEqual(['Main entrance', 'Hall 1', 'A01', 'A02', 'Toilets']);
  expect(new Set((await buildVenue([starterDrawing])).plan.places)).toEqual(new Set(plan.places));
});

describe('reading shapes', () => {
  test.each([
    ['a polygon', '<polygon inkscape:label="X1" points="30,9 34,9 34,13 30,13"/>'],
    [
      'a symbol',
      '<symbol id="stand"><rect width="4" height="4"/></symbol><use data-name="X1" href="#stand" x="30" y="9"/>',
    ],
    ['a circle', '<circle inkscape:label="X1" cx="32" cy="11" r="2"/>'],
    [
      'a rounded rectangle named by its title',
      '<rect x="30" y="9" width="4px" height="4" ry="1"><title>X1</title></rect>',
    ],
    ['a relative path named by its id', '<path id="X1" d="m30 9h4v4h-4z"/>'],
    [
      'nested transforms',
      group('translate(34 9)', group('rotate(90)', group('matrix(2 0 0 4 0 0)', rect('X1', 0, 0, 2, 1)))),
    ],
    [
      'a shape grouped with its caption',
      '<g inkscape:label="X1"><rect id="rect7" x="30" y="9" width="4" height="4"/><text>X1</text></g>',
    ],
    [
      'a clone',
      '<rect id="first" x="22" y="9" width="4" height="4"/><use inkscape:label="X1" xlink:href="#first" x="5" transform="translate(3)"/>',
    ],
  ])('takes %s', async (_name, Booths) => {
    expect(boundsOf((await placeIn({ Booths }, 'X1')).outline)).toEqual([30, 9, 34, 13]);
  });

  test('follows curves, and keeps the label of a concave shape inside it', async () => {
    const { outline, centre } = await placeIn(
      { Booths: path('U', 'M30 12 A8 8 0 0 1 46 12 H43 A5 5 0 0 0 33 12 Z') },
      'U',
    );
    expect(area(outline)).toBeCloseTo((Math.PI * (8 ** 2 - 5 ** 2)) / 2, 0);
    expect(contains(outline, centre)).toBe(true);
  });

  test('measures in metres by the scale line', async () => {
    const { outline } = await placeIn({ Scale: path('2,5 m', 'M0 0 L3 4') }, 'P1');
    expect(boundsOf(outline)).toEqual([15, 4.5, 17, 6.5]);
  });

  test('ignores the background, a layer of text and a byte-order mark', async () => {
    const traced = `<g inkscape:label="Walls">${path('Across', 'M10 0 V30')}</g>`;
    const { name, svg } = pavilion({ Background: traced, Notes: '<text>Draft 3</text>' });
    expect(await problemsOf({ name, svg: `\uFEFF${svg}` })).toEqual([]);
  });

  test('keeps a place’s id when it is redrawn', async () => {
    const moved = await placeIn({ Booths: rect('p-1', 50, 17, 6, 3) }, 'p-1');
    expect(moved.id).toBe((await placeIn({}, 'P1')).id);
  });

  test('lets a group have the name of its layer', async () => {
    const Toilets = `<g inkscape:label="Toilets">${rect('', 6, 6, 5, 5)}<text>WC</text></g>`;
    expect(await placeIn({ Toilets }, 'Toilets')).toMatchObject({ service: 'toilets' });
  });

  test('lets services share a name', async () => {
    const { plan } = await buildVenue([
      pavilion({ Toilets: [rect('WC', 6, 6, 5, 5), rect('WC', 6, 19, 5, 5)] }),
    ]);
    expect(new Set(plan.places.filter(({ name }) => name === 'WC').map(({ id }) => id)).size).toBe(2);
  });
});

describe('walkways', () => {
  test('join when they nearly meet, and not when they are far apart', async () => {
    const stoppingAt = (x) => pavilion({ Walkways: [path('In', `M2 15 H${x}`), path('On', 'M10 15 H58')] });
    expect(await problemsOf(stoppingAt(9.6))).toEqual([]);
    expect(await problemsOf(stoppingAt(9))).toMatchObject([{ shape: 'Pavilion' }, { shape: 'P1' }]);
  });

  test('are not step-free where they cross stairs on one level', async () => {
    const { plan } = await buildVenue([pavilion({ Stairs: rect('Three steps', 10, 12, 2, 6) })]);
    expect(unreachablePlaces(plan, { stepFree: true }).map(({ name }) => name)).toEqual(['Pavilion', 'P1']);
  });

  test('lead to a basement by a lift of the same name', async () => {
    const Lifts = rect('Lift A', 10, 10, 3, 3);
    const basement = pavilion(
      { Lifts, Entrances: [], Halls: rect('Vault', 20, 0, 40, 30) },
      'Basement_1.svg',
    );
    const { plan } = await buildVenue([pavilion({ Lifts }), basement]);
    expect(plan.levels.map(({ number }) => number)).toEqual([-1, 0]);
    expect(unreachablePlaces(plan, { stepFree: true })).toEqual([]);
  });
});

describe('problems', () => {
  test.each([
    ['repeatedName', 'p 1', { Booths: [rect('P1', 30, 9, 4, 4), rect('p 1', 40, 9, 4, 4)] }],
    ['repeatedName', 'Pavilion', { Rooms: rect('Pavilion', 6, 2, 8, 8) }],
    ['unreachable', 'Far', { Booths: rect('Far', 30, 1, 4, 4) }],
    ['unreachable', 'P1', { Walls: path('Fence', 'M22 14 H58') }],
    ['blockedWalkway', 'Main aisle', { Booths: rect('P1', 30, 13, 4, 4) }],
    ['blockedWalkway', 'Main aisle', { Glass: path('Pane', 'M10 0 V30') }],
    ['unnamed', 'rect815', { Booths: '<rect id="rect815" x="30" y="9" width="4" height="4"/>' }],
    ['longName', 'x'.repeat(120), { Booths: rect('x'.repeat(121), 30, 9, 4, 4) }],
    ['offFloor', 'Kiosk', { Food: rect('Kiosk', 61, 13, 4, 4) }],
    ['noArea', 'Flat', { Booths: path('Flat', 'M30 9 H34') }],
    ['badShape', 'Torn', { Booths: path('Torn', 'M30 9 L') }],
    ['badShape', 'Wide', { Booths: rect('Wide', 30, 9, '50%', 4) }],
    ['innerViewport', 'inset', { Booths: `<svg id="inset" x="9">${rect('P1', 30, 9, 4, 4)}</svg>` }],
    ['tooFar', 'Endless', { Walls: path('Endless', 'M0 0 C1e300 0 0 1e300 5 5') }],
    ['unknownLayer', 'Booths copy', { 'Booths copy': group('', rect('P2', 40, 9, 4, 4)) }],
    ['noScale', undefined, { Scale: path('0 m', 'M0 0 H10') }],
    ['noFloor', undefined, { Floor: [] }],
    ['noEntrance', undefined, { Entrances: [] }],
    ['tooDeep', undefined, { Walls: '<g id="loop"><use href="#loop"/></g>' }],
    ['tooManyShapes', undefined, { Plants: '<circle r="1"/>'.repeat(10_001) }],
    ['tooManyElements', undefined, { Background: '<g/>'.repeat(200_001) }],
    ['tooManyPoints', undefined, { Walls: path('Saw', `M0 0${'h1h-1'.repeat(50_001)}`) }],
    ['tooDetailed', undefined, { Seating: rect('', 0, 0, 1900, 1900) }],
  ])('%s names %s', async (code, shape, layers) => {
    const problems = await problemsOf(pavilion(layers));
    expect(problems.map((problem) => [problem.file, problem.code, problem.shape])).toEqual([
      ['level-0.svg', code, shape],
    ]);
  });

  test('of files name the file', async () => {
    expect(await problemsOf(pavilion({}, 'plan.svg'))).toMatchObject([{ code: 'noLevel', file: 'plan.svg' }]);
    expect(await problemsOf(pavilion(), pavilion({}, 'Level 0 copy.svg'))).toEqual([
      { code: 'repeatedLevel', file: 'Level 0 copy.svg', other: 'level-0.svg' },
    ]);
    for (const svg of ['', '%PDF-1.7', '<html></html>', pavilion().svg.slice(0, -40)]) {
      expect(await problemsOf({ name: 'level-0.svg', svg })).toMatchObject([{ code: 'notSvg' }]);
    }
  });

  test('include a lift that is not above itself', async () => {
    const upper = pavilion({ Lifts: rect('Lift', 50, 10, 3, 3), Halls: [], Booths: [] }, 'level-1.svg');
    expect(await problemsOf(pavilion({ Lifts: rect('Lift', 10, 10, 3, 3) }), upper)).toMatchObject([
      { code: 'misaligned', shape: 'Lift', file: 'level-1.svg', other: 'level-0.svg' },
    ]);
  });

  test('include clones that multiply without end', async () => {
    const tiers = Array.from(
      { length: 12 },
      (_, tier) => `<g id="t${tier + 1}">${`<use href="#t${tier}"/>`.repeat(10)}</g>`,
    );
    expect(await problemsOf(pavilion({ Plants: ['<g id="t0"/>', ...tiers] }))).toMatchObject([
      { code: 'tooManyElements' },
    ]);
  });

  test('are all that a damaged drawing can cause', async () => {
    const furnished = [
      'Seating',
      'Raked seating',
      'Tables',
      'Plants',
      'Platforms',
      'Stairs',
      'Lifts',
      'Voids',
    ].map((layer, index) => [layer, path(layer, `M${22 + 4 * index} 18 h3 q1 2 0 4 h-3 z`)]);
    const { name, svg } = pavilion(Object.fromEntries(furnished));
    const damage = fc.tuple(
      fc.nat(svg.length),
      fc.nat(3),
      fc.constantFrom('', '0', '-', '9', 'e9', '.', ' ', 'z', '<', '"', '&x;', '\0'),
    );
    const property = fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (cuts) => {
      const damaged = cuts.reduce(
        (text, [at, length, put]) => text.slice(0, at) + put + text.slice(at + length),
        svg,
      );
      await expect(problemsOf({ name, svg: damaged })).resolves.toBeInstanceOf(Array);
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
