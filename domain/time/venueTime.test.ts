import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { congressDays } from './days';
import { venueTime } from './venueTime';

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

test('congress days run across a month end, and are none before set-up', () => {
  expect(congressDays({ firstDay: '2026-01-31', lastDay: '2026-02-01' })).toEqual([
    '2026-01-31',
    '2026-02-01',
  ]);
  expect(congressDays({ firstDay: null, lastDay: null })).toEqual([]);
});
