import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '../time/durations';
import { overlaps } from '../time/spans';
import { venueTime } from '../time/venueTime';
import { placeInLanes, ticksWithin, timeScale } from './timeline';

const block = (start, end, minHeight = 0) => ({ start: start * MINUTE, end: end * MINUTE, minHeight });

test('overlapping items share the width, and a lane is used again once it is free', () => {
  const placed = placeInLanes([block(0, 180), block(30, 60), block(120, 150), block(180, 200)]);
  expect(placed.map(({ lane, lanes }) => `${lane}/${lanes}`)).toEqual(['0/2', '1/2', '1/2', '0/1']);
});

test('the scale is even, except where a short block needs room', () => {
  const { offsetOf, height } = timeScale([block(0, 60, 50), block(60, 65, 50), block(95, 125, 50)], 2);
  expect([-5, 30, 60, 64, 65, 95, 500].map((minute) => offsetOf(minute * MINUTE))).toEqual([
    0, 60, 120, 160, 170, 230, 290,
  ]);
  expect(height).toBe(290);
});

test('no block covers another, and each gets its height', () => {
  const anyBlock = fc
    .tuple(fc.nat(100), fc.integer({ min: 1, max: 40 }), fc.nat(90))
    .map(([start, length, minHeight]) => block(start, start + length, minHeight));
  fc.assert(
    fc.property(fc.array(anyBlock), (blocks) => {
      const placed = placeInLanes(blocks.sort((a, b) => a.start - b.start));
      const { offsetOf } = timeScale(blocks, 1);
      for (const { item, lane, lanes } of placed) {
        expect(offsetOf(item.end) - offsetOf(item.start)).toBeGreaterThanOrEqual(item.minHeight);
        const beside = placed.filter((other) => other.item !== item && overlaps(other.item, item));
        expect(beside.filter((other) => other.lane === lane || other.lanes !== lanes)).toEqual([]);
      }
    }),
    { seed: 3 },
  );
});

test('hours are marked by the venue’s clocks, also in a zone on the half hour', () => {
  const time = venueTime('Australia/Adelaide');
  const day = { start: time.instantAt('2027-08-18', '08:45'), end: time.instantAt('2027-08-18', '11:00') };
  expect(ticksWithin(day, time).map(time.clock)).toEqual(['09:00', '10:00', '11:00']);
});
