import { gunzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';

const { as, make, db, url, stop } = await startTestServer();
afterAll(stop);
const delegate = await make.delegate();
const api = as(delegate);
const changesSince = (etag) => api.get(`/sessions/changes?since=${encodeURIComponent(etag)}`);

test('an unchanged programme answers 304, and gzip holds the same bytes', async () => {
  await make.session({ cmeHours: 1.5 });
  const whole = await api.get('/sessions');
  expect(whole.json()).toMatchObject([{ cmeHours: 1.5, start: '2037-05-12T08:00:00.000Z' }]);
  expect((await api.get('/sessions', undefined, { 'if-none-match': whole.headers.etag })).statusCode).toBe(
    304,
  );
  const packed = await api.get('/sessions', undefined, { 'accept-encoding': 'gzip, br' });
  expect(gunzipSync(packed.rawPayload).toString()).toBe(whole.body);
});

test('open phones hear of a change, and fetch only the records that differ', async () => {
  const [edited, removed] = [await make.session(), await make.session()];
  const { etag } = (await api.get('/sessions')).headers;
  const socket = await openSocket(url, delegate);

  await db('sessions').update({ description: '' });
  await db('sessions').where({ id: edited.id }).update({ title: 'Retitled' });
  await db('sessions').where({ id: removed.id }).delete();

  expect((await socket.next('changed')).documents).toEqual(['sessions']);
  const changes = await changesSince(etag);
  expect(changes.json()).toMatchObject({
    changed: [{ id: edited.id, title: 'Retitled' }],
    removedIds: [removed.id],
  });
  expect(changes.headers.etag).toBe((await api.get('/sessions')).headers.etag);
});

test('a revision that this database never issued, as after a restore, has no changes to give', async () => {
  expect((await changesSince('W/"12345"')).statusCode).toBe(404);
});
