import fc from 'fast-check';
import { expect, test } from 'vitest';
import { GOALS, ROLES } from '../account/schemas';
import { createRanking, rankOf } from './ranking';
import { matchGrounds } from './score';

const person = (role, goals, interests) => ({ role, goals, interests: [...interests] });

test.each([
  [
    '2 of 4 interests, partners, other roles',
    person('nurse', ['partner'], 'abc'),
    person('clinician', ['partner'], 'abd'),
    70,
  ],
  ['a half rounds up', person('nurse', [], 'a'), person('nurse', [], 'a'), 68],
  ['nothing in common', person('nurse', ['learn'], 'a'), person('nurse', ['learn'], 'b'), 8],
  ['procure meets industry', person('government', ['procure'], 'a'), person('industry', [], 'b'), 40],
  ['recruit meets a student', person('commander', ['recruit'], 'a'), person('student', [], 'a'), 100],
  [
    'two pairings count once',
    person('other', ['procure', 'partner'], 'a'),
    person('industry', ['partner'], 'b'),
    40,
  ],
  ['one partner is not enough', person('nurse', ['partner'], ''), person('other', [], ''), 15],
])('%s', (_name, one, other, score) => {
  expect([matchGrounds(one, other).score, matchGrounds(other, one).score]).toEqual([score, score]);
});

test.each([1, 8, 33, 300])(
  'with %i tracks, the index gives what scoring and sorting everyone gives',
  (count) => {
    const tracks = Array.from({ length: count }, (_, index) => `track ${index}`);
    const candidate = fc.record({
      id: fc.uuid(),
      role: fc.constantFrom(...ROLES),
      goals: fc.subarray([...GOALS], { maxLength: 3 }),
      interests: fc.subarray(tracks),
    });
    const crowd = fc.uniqueArray(candidate, { selector: ({ id }) => id, maxLength: 40, size: 'max' });

    fc.assert(
      fc.property(crowd, fc.integer({ min: 1, max: 30 }), (everyone, length) => {
        const bestFor = createRanking(everyone);
        for (const viewer of everyone) {
          const ranks = everyone.filter((other) => other !== viewer).map((other) => rankOf(viewer, other));
          const best = bestFor(viewer, length).map(({ candidate }) => rankOf(viewer, candidate));
          expect(best).toEqual(ranks.sort((a, b) => b - a).slice(0, length));
        }
      }),
      { seed: 6, numRuns: 15 },
    );
  },
);

test('ties fall differently for each viewer, so among equals everyone is in somebody’s list', () => {
  const everyone = Array.from({ length: 1000 }, (_, index) => ({
    id: `${index}`,
    ...person('nurse', [], 'a'),
  }));
  const bestFor = createRanking(everyone);
  const listed = new Set(everyone.flatMap((viewer) => bestFor(viewer, 30).map(({ candidate }) => candidate)));
  expect(listed.size).toBe(1000);
});
