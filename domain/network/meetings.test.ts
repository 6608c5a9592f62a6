import { expect, test } from 'vitest';
import { venueTime } from '../time/venueTime';
import { meetingTimeProblem, possibleStarts, suggestStarts } from './meetings';

// The clocks go forward on the second day.
const congress = { timeZone: 'Europe/Berlin', firstDay: '2037-03-28', lastDay: '2037-03-29' };
const time = venueTime(congress.timeZone);
const day = congress.lastDay;
const now = time.instantAt(congress.firstDay, '12:00');

test.each([
  [day, '07:00', 15, null],
  [day, '19:00', 60, null],
  [day, '06:59', 15, 'outside_hours'],
  [day, '19:45', 30, 'outside_hours'],
  ['2037-03-30', '10:00', 30, 'outside_congress'],
  [congress.firstDay, '11:45', 30, 'in_the_past'],
])('%s at %s for %i minutes: %s', (onDay, clock, durationMin, problem) => {
  expect(meetingTimeProblem({ start: time.instantAt(onDay, clock), durationMin }, congress, now)).toBe(
    problem,
  );
});

test('the starts on offer run from now to the last that ends by 20:00', () => {
  const starts = possibleStarts(congress.firstDay, 45, congress, now + 1).map(time.clock);
  expect([starts[0], starts.at(-1)]).toEqual(['12:15', '19:15']);
});

test('suggestions avoid busy times and each other, and leave the usual hours only when they must', () => {
  const span = (from, to) => ({ start: time.instantAt(day, from), end: time.instantAt(day, to) });
  const suggest = (busy, secret = 'one') =>
    suggestStarts({ day, durationMin: 60, busy, secret }, congress, now).map(time.clock);

  expect(suggest([span('08:00', '12:00'), span('13:00', '20:00')])).toEqual(['07:00', '12:00']);
  expect(suggest([]).filter((clock) => clock >= '09:00' && clock <= '17:00')).toHaveLength(4);
  expect(suggest([], 'another')).not.toEqual(suggest([]));
});
