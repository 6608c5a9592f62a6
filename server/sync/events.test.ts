import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';
import { tellChanged } from './events';

test('word to a crowd reaches its first and its last phone, which are told to take their time', async () => {
  const { db, url, make, stop } = await startTestServer();
  onTestFinished(stop);
  const [first, last] = [await make.delegate(), await make.delegate()];
  const phones = [await openSocket(url, first), await openSocket(url, last)];

  await tellChanged(db, [first.id, ...Array.from({ length: 998 }, () => randomUUID()), last.id], 'inbox');
  for (const { next } of phones) {
    expect(await next('changed')).toEqual({ type: 'changed', documents: ['inbox'], spreadMs: 900 });
  }
});
