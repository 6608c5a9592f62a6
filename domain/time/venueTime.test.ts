import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { congressDays } from './days';
import { DAY, MINUTE } from './durations';
import { offsetPeriods } from './offsetPeriods';
import { congressTime, venueTime } from './venueTime';

const berlin = venueTime('Europe/Berlin');

test('an instant takes the offset of its own date, not that of the day it is viewed on', () => {
  expect(berlin.clock('2027-03-20T07:00Z')).toBe('08:00');
  expect(berlin.clock('2027-04-06T07:00Z')).toBe('09:00');
});

test('a programme day runs until 05:00', () => {
  expect(berlin.programmeDay(berlin.instantAt('2027-05-11', '04:59'))).toBe('2027-05-10');
  expect(berlin.programmeDay(berlin.instantAt('2027-05-11', '05:00'))).toBe('2027-05-11');
  expect(berlin.calendarDay(berlin.instantAt('2027-05-11', '00:30'))).toBe('2027-05-11');
});

test('remembered offsets agree with Luxon around clock changes', () => {
  const changes = fc.constantFrom(
    ['Europe/Berlin', '2027-03-28T01:00Z'],
    ['Australia/Adelaide', '2027-04-03T16:30Z'],
    ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
    ['America/St_Johns', '2027-11-07T04:30Z'],
  );
  fc.assert(
    fc.property(changes, fc.integer({ min: -7200, max: 7200 }), ([zone, change], seconds) => {
      const instant = Date.parse(change) + seconds * 1000;
      const time = venueTime(zone);
      expect(`${time.calendarDay(instant)} ${time.clock(instant)}`).toBe(
        DateTime.fromMillis(instant, { zone }).toFormat('yyyy-MM-dd HH:mm'),
      );
    }),
    { seed: 1, numRuns: 400 },
  );
});

test('a time that the clocks show twice is the first, and one that they skip comes after the jump', () => {
  expect(berlin.instantAt('2027-10-31', '02:30')).toBe(Date.parse('2027-10-31T00:30Z'));
  expect(berlin.instantAt('2027-10-31', '03:00')).toBe(Date.parse('2027-10-31T02:00Z'));
  expect(berlin.clock(berlin.instantAt('2027-03-28', '02:30'))).toBe('03:30');
});

test.each([
  'Europe/Berlin',
  'Australia/Lord_Howe',
  'America/St_Johns',
  'Africa/Casablanca',
  'Asia/Kathmandu',
])('the offsets that the server sends for %s agree with Luxon, at their edges and beyond them', (zone) => {
  const utcOffsets = offsetPeriods(zone, '2027-05-10');
  const time = congressTime({ timeZone: zone, utcOffsets });
  const edges = utcOffsets.flatMap(({ start, end }) => [Date.parse(start), Date.parse(end)]);
  const minutesOff = fc.oneof(fc.constantFrom(-1, 0), fc.integer({ min: -200_000, max: 200_000 }));
  expect(edges.at(-1) - edges[0]).toBeGreaterThan(730 * DAY);
  fc.assert(
    fc.property(fc.constantFrom(...edges), minutesOff, (edge, minutes) => {
      const instant = edge + minutes * MINUTE;
      expect(time.offsetAt(instant)).toBe(DateTime.fromMillis(instant, { zone }).offset);
      expect(time.clock(time.instantAt(time.calendarDay(instant), time.clock(instant)))).toBe(
        time.clock(instant),
      );
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('the server’s offsets outrank the phone’s own idea of the zone', () => {
  const time = congressTime({
    timeZone: 'Europe/Berlin',
    utcOffsets: offsetPeriods('Asia/Amman', '2027-01-12'),
  });
  expect(time.clock('2027-01-12T06:00Z')).toBe('09:00');
  expect(time.instantAt('2027-01-12', '09:00')).toBe(Date.parse('2027-01-12T06:00Z'));
});

test('a congress that was saved without offsets keeps its times', () => {
  expect(congressTime({ timeZone: 'Europe/Berlin' }).clock('2027-04-06T07:00Z')).toBe('09:00');
});

test('congress days run across a month end, and are none before set-up', () => {
  expect(congressDays({ firstDay: '2026-01-31', lastDay: '2026-02-01' })).toEqual([
    '2026-01-31',
    '2026-02-01',
  ]);
  expect(congressDays({ firstDay: null, lastDay: null })).toEqual([]);
});
