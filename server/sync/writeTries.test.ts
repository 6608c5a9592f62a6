import { randomUUID } from 'node:crypto';
import { WRITE_HEADER } from '@brassard/domain/sync/documents';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../test/support/testServer';

const { as, make, stop } = await startTestServer();
afterAll(stop);

test('a star that was held up on the way does not undo the unstar after it', async () => {
  const api = as(await make.delegate());
  const path = `/agenda/${(await make.session()).id}`;
  const [star, unstar] = [randomUUID(), randomUUID()];

  expect((await api.put(path, undefined, { [WRITE_HEADER]: `${star} 7` })).json()).toHaveLength(1);
  await api.delete(path, undefined, { [WRITE_HEADER]: `${unstar} 0` });
  expect((await api.put(path, undefined, { [WRITE_HEADER]: `${star} 0` })).json().code).toBe('overtaken');
  expect((await api.get('/agenda')).json()).toEqual([]);
});
