import plan from '@brassard/map/bundled/plan';
import { expect, test } from 'vitest';
import { readAppMessage, readPageMessage } from './messages';

test('a change arrives as it was sent, with no other part of the scene', () => {
  const message = {
    type: 'change',
    changes: { pin: null, venue: { levels: plan.levels, places: plan.places } },
  };
  expect(readAppMessage(JSON.stringify(message))).toStrictEqual(message);
});

test.each([
  ['no JSON', '<script>'],
  ['no text', { type: 'ready' }],
  ['an unknown type', '{"type":"navigate"}'],
  ['a missing field', '{"type":"placeTapped"}'],
  ['a wrong value', '{"type":"levelTapped","level":1.5}'],
  ['half a scene', '{"type":"show","scene":{"level":0}}'],
  ['a zoom of nothing', '{"type":"zoom","factor":0}'],
])('a message with %s is dropped by both sides', (_fault, data) => {
  expect([readAppMessage(data), readPageMessage(data)]).toEqual([null, null]);
});
