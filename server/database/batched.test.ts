import { setImmediate } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { batched } from './batched';
import type { Db } from './connect';

const db = {} as Db;

function shouting({ keyOf, hold }: { keyOf?: (word: string) => string; hold?: Promise<void> } = {}) {
  const batches: string[][] = [];
  const shout = batched(async (_db, words: string[]) => {
    batches.push(words);
    if (words.includes('slow')) await hold;
    if (words.includes('bad')) throw new Error('bad');
    return (word) => word.toUpperCase();
  }, keyOf);
  return { batches, shout: (word: string) => shout(db, word).catch(() => 'failed') };
}

test('calls that come together share one batch, and each gets its own answer', async () => {
  const { batches, shout } = shouting();
  expect(await Promise.all(['a', 'b', 'a'].map(shout))).toEqual(['A', 'B', 'A']);
  expect(batches).toEqual([['a', 'b', 'a']]);
});

test('a call never joins work that has begun, and work that hangs does not hold it for good', async () => {
  const { batches, shout } = shouting({ hold: new Promise(() => undefined) });
  void shout('slow');
  await setImmediate();
  expect(await Promise.all(['a', 'b'].map(shout))).toEqual(['A', 'B']);
  expect(batches).toEqual([['slow'], ['a', 'b']]);
});

test('one bad call fails alone', async () => {
  expect(await Promise.all(['a', 'bad', 'b'].map(shouting().shout))).toEqual(['A', 'failed', 'B']);
});

test('calls with one key take turns, in order', async () => {
  const { batches, shout } = shouting({ keyOf: (word) => word.charAt(0) });
  await Promise.all(['a1', 'a2', 'b1', 'a3'].map(shout));
  expect(batches).toEqual([['a1', 'b1'], ['a2'], ['a3']]);
});
