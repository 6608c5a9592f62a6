import { buildVenue } from '@brassard/map/builder/buildVenue';
import { expect, test } from 'vitest';
import { starVenue } from '../../../test/support/starVenue';
import { sketchAround } from './sketch';

const { plan } = await buildVenue(starVenue());
const sketchOf = (name) =>
  sketchAround(
    plan,
    plan.places.find((place) => place.name === name),
    360,
    144,
  );

test('a booth stands in the middle, over its hall, among only its neighbours', () => {
  const { places } = sketchOf('D-12');
  const [x, y] = places.find(({ place }) => place.name === 'D-12').at;
  expect(Math.hypot(x - 180, y - 72)).toBeLessThan(10);
  expect(places[0].place.name).toBe('North Wing');
  expect(places.length).toBeLessThan(150);
});

test('only the target’s level is shown', () => {
  expect(new Set(sketchOf('Crescent Room').places.map(({ place }) => place.level))).toEqual(new Set([1]));
});
