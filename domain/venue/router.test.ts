import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildVenue } from '../../map/builder/buildVenue';
import { readDrawings } from '../../map/builder/readDrawings';
import { pavilion, rect } from '../../test/support/drawings';
import { distance, pairs } from './geometry';
import { createRouter } from './router';

const { plan } = await buildVenue(await readDrawings(`${import.meta.dirname}/../../map/drawings`));
const place = (name) => plan.places.find((candidate) => candidate.name === name);
const booths = plan.places.filter(({ kind }) => kind === 'booth');
const router = createRouter(plan, { stepFree: false });
const stepFree = createRouter(plan, { stepFree: true });

test('a route has metres, minutes, a line and steps with the right turns', () => {
  expect(router.route(place('Main entrance'), place('C12'))).toMatchObject({
    metres: 93,
    minutes: 2,
    legs: [{ level: 0 }],
    steps: [
      { kind: 'walk', turn: 'start', metres: 10 },
      { turn: 'right', metres: 15 },
      { turn: 'left', metres: 31, past: { name: 'Grand stairs' } },
      { turn: 'right', metres: 11 },
      { turn: 'left', metres: 25, into: { name: 'Hall 2' } },
      { kind: 'arrive', place: { name: 'C12' }, side: 'left' },
    ],
  });
});

test('stairs are one step however many levels they climb, and a lift names the level to leave at', () => {
  const climbs = (chosen) =>
    chosen.route(place('Auditorium'), place('Room 2.01')).steps.filter((step) => 'toLevel' in step);
  expect(climbs(router)).toMatchObject([{ kind: 'stairs', name: 'Grand stairs', level: 0, toLevel: 2 }]);
  expect(climbs(stepFree)).toMatchObject([{ kind: 'lift', name: 'West lift', level: 0, toLevel: 2 }]);
});

test('any route keeps to the walking graph, and its line is as long as it says', () => {
  const { nodes, edges } = plan.graph;
  const ways = new Set(
    edges
      .flatMap(({ from, to }) => [
        [from, to],
        [to, from],
      ])
      .map(([from, to]) => `${nodes[from].level} ${nodes[from].point} ${nodes[to].point}`),
  );
  const anyPlace = fc.constantFrom(...plan.places);
  const property = fc.property(anyPlace, anyPlace, fc.constantFrom(router, stepFree), (from, to, chosen) => {
    const { legs, metres, minutes, steps } = chosen.route(from, to);
    const lines = legs.flatMap(({ level, points }) => pairs(points).map(([a, b]) => ({ level, a, b })));
    expect(lines.filter(({ level, a, b }) => !ways.has(`${level} ${a} ${b}`))).toEqual([]);
    expect(Math.abs(lines.reduce((sum, { a, b }) => sum + distance(a, b), 0) - metres)).toBeLessThan(0.51);
    const onLine = new Set(lines.flatMap(({ level, a, b }) => [`${level} ${a}`, `${level} ${b}`]));
    const walks = steps.filter(({ kind }) => kind === 'walk');
    expect(walks.filter(({ level, points }) => points.some((end) => !onLine.has(`${level} ${end}`)))).toEqual(
      [],
    );
    expect(steps.at(-1)).toMatchObject({ kind: 'arrive', place: to });
    expect(chosen.walkMinutes(from, to)).toBe(minutes);
  });
  fc.assert(property, { seed: 7, numRuns: 300 });
});

test('there is no walk to where one already is', () => {
  for (const name of ['C12', 'Hall 2']) {
    expect(router.route(place('C12'), place(name))).toMatchObject({ metres: 0, minutes: 0, legs: [] });
  }
});

test('the nearest service is the nearest on foot', () => {
  expect(router.nearest(place('Boardroom'), 'toilets').to).toMatchObject({ level: 2, centre: [110, 78] });
  expect(stepFree.nearest(place('Boardroom'), 'firstAid').to).toMatchObject({ level: 0, name: 'First aid' });
});

test('a tour visits each stop once, and is close to the best of all orders', () => {
  const orders = (stops) =>
    stops.length < 2
      ? [stops]
      : stops.flatMap((stop) =>
          orders(stops.filter((other) => other !== stop)).map((rest) => [stop, ...rest]),
        );
  const start = place('Main entrance');
  const property = fc.property(fc.shuffledSubarray(booths, { minLength: 5, maxLength: 5 }), (stops) => {
    const tour = router.tour(start, [...stops, stops[0]]);
    const metres = new Map(
      [start, ...stops].map((from) => [
        from,
        new Map(stops.map((to) => [to, router.route(from, to).metres])),
      ]),
    );
    const lengthOf = (order) =>
      pairs([start, ...order]).reduce((sum, [from, to]) => sum + metres.get(from).get(to), 0);
    expect(new Set(tour.stops)).toEqual(new Set(stops));
    expect(tour.steps.flatMap((step) => step.place ?? [])).toEqual(tour.stops);
    expect(tour.metres).toBeLessThan(1.05 * Math.min(...orders(stops).map(lengthOf)));
  });
  fc.assert(property, { seed: 3, numRuns: 40 });
});

test('a tour of every booth walks each aisle about once', () => {
  const tour = router.tour(place('Main entrance'), booths);
  expect(new Set(tour.stops)).toEqual(new Set(booths));
  expect(tour.metres).toBeLessThan(1300);
});

test('a place behind steps has no step-free route, and a tour leaves it out', async () => {
  const stepped = (await buildVenue([pavilion({ Stairs: rect('Steps', 24, 12, 2, 6) })])).plan;
  const [entrance, hall, booth] = stepped.places;
  const chosen = createRouter(stepped, { stepFree: true });
  expect(chosen.route(entrance, booth)).toBeNull();
  expect(chosen.walkMinutes(entrance, booth)).toBeNull();
  expect(chosen.nearest(entrance, 'toilets')).toBeNull();
  expect(chosen.tour(entrance, [booth, hall]).stops).toEqual([hall]);
  expect(chosen.tour(entrance, [booth])).toBeNull();
});
