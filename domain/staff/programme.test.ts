import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toIso } from '../time/clock';
import { HOUR } from '../time/durations';
import { overlaps } from '../time/spans';
import { findProgrammeFaults } from './programme';

const session = fc
  .record({
    hour: fc.nat(20),
    length: fc.integer({ min: 1, max: 6 }),
    stageId: fc.constantFrom('a', 'b', null),
    cancelled: fc.boolean(),
  })
  .map(({ hour, length, ...rest }) => ({
    ...rest,
    start: toIso(hour * HOUR),
    end: toIso((hour + length) * HOUR),
  }));

test('a session is double-booked exactly when another that runs overlaps it on its stage', () => {
  fc.assert(
    fc.property(fc.array(session, { maxLength: 25, size: 'max' }), (sessions) => {
      const running = sessions.filter(({ cancelled, stageId }) => stageId && !cancelled);
      const expected = running.filter((a) =>
        running.some((b) => a !== b && a.stageId === b.stageId && overlaps(a, b)),
      );
      const { doubleBooked } = findProgrammeFaults(sessions, {
        timeZone: 'UTC',
        firstDay: null,
        lastDay: null,
      });
      expect(sessions.filter((one) => doubleBooked.includes(one))).toEqual(expected);
    }),
    { seed: 8 },
  );
});
