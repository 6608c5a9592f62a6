import fc from 'fast-check';
import { expect, test } from 'vitest';
import { clashesWith, findClashes } from './clashes';

const item = (id, start, end) => ({ id, start: `2027-05-11T${start}:00Z`, end: `2027-05-11T${end}:00Z` });
const pairs = (items) => findClashes(items).map(({ first, second }) => first.id + second.id);

test('back to back is no clash, and one shared minute is', () => {
  const first = item('A', '10:00', '11:00');
  expect(findClashes([first, item('B', '11:00', '12:00')])).toEqual([]);
  expect(findClashes([first, item('B', '10:59', '12:00')])).toMatchObject([{ first, minutes: 1 }]);
});

test('a long session clashes with each short one inside it, and they do not with each other', () => {
  const items = [item('C', '11:00', '11:30'), item('A', '09:00', '12:00'), item('B', '09:30', '10:00')];
  expect(pairs(items)).toEqual(['AB', 'AC']);
});

test('a cancelled session clashes with nothing, nor does a session with itself', () => {
  const held = item('A', '10:00', '11:00');
  const cancelled = { ...item('B', '10:00', '11:00'), cancelled: true };
  expect(pairs([held, cancelled])).toEqual([]);
  expect(clashesWith(held, [held, cancelled])).toEqual([]);
  expect(clashesWith(cancelled, [held])).toEqual([]);
});

test('finds exactly the pairs that comparing all pairs finds', () => {
  const slot = fc.record({
    start: fc.nat(60),
    length: fc.integer({ min: 1, max: 25 }),
    cancelled: fc.boolean(),
  });
  const name = (a, b) => [a.id, b.id].sort().join(' ');
  fc.assert(
    fc.property(fc.array(slot, { maxLength: 50, size: 'max' }), (slots) => {
      const items = slots.map((given, index) => ({
        ...given,
        id: `${index}`,
        end: given.start + given.length,
      }));
      const expected = items.flatMap((a, index) =>
        items
          .slice(index + 1)
          .filter((b) => !a.cancelled && !b.cancelled && a.start < b.end && b.start < a.end)
          .map((b) => name(a, b)),
      );
      const found = findClashes(items).map(({ first, second }) => name(first, second));
      expect(found.sort()).toEqual(expected.sort());
    }),
    { seed: 3, numRuns: 300 },
  );
});
