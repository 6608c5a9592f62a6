import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { DAY, MINUTE } from '@brassard/domain/time/durations';
import { afterAll, expect, test, vi } from 'vitest';
import { findCaller } from '../../server/auth/tokens';
import { USES_IN_A_STEP } from '../../server/database/rateLimit';
import { ACCOUNT_CALLS } from '../../server/plugins/access';
import { MAX_FRAME_BYTES } from '../../server/plugins/sockets';
import { tellChanged } from '../../server/sync/events';
import { MAX_SOCKETS_OF_AN_ACCOUNT } from '../../server/sync/phones';
import { openSocket } from '../support/socketClient';
import { startTestServer } from '../support/testServer';

vi.mock('../../server/auth/tokens', { spy: true });

const { server, as, make, db, clock, url, stop } = await startTestServer();
afterAll(stop);
const firm = await make.exhibitor();
const MEGABYTE = 2 ** 20;

/** Announces a body and sends none of it. */
async function announce(route, bytes, token) {
  const [method, path] = route.split(' ');
  const headers = {
    'content-length': bytes,
    'content-type': 'application/json',
    authorization: `Bearer ${token}`,
  };
  const sending = request(url + path.replace(':id', firm.id), { method, headers });
  sending.flushHeaders();
  const [reply] = await once(sending, 'response');
  return json(reply).finally(() => sending.destroy());
}

test.each([
  ['POST /auth/verify', 1],
  ['PUT /me', 1],
  ['PUT /exhibitors/:id/logo', 5],
  ['PUT /staff/exhibitors/:id/logo', 5],
  ['POST /staff/import/sessions', 20],
  ['POST /staff/venue/drafts', 20],
])('%s refuses over %i MB without waiting for the body', async (route, megabytes) => {
  const { token } = await make.delegate({ isStaff: true, exhibitorId: firm.id });
  expect(await announce(route, megabytes * MEGABYTE + 1, token)).toMatchObject({
    code: 'too_large',
    megabytes,
  });
});

test('an upload by someone without the right is refused before it is read', async () => {
  const { token } = await make.delegate();
  expect((await announce('POST /staff/import/sessions', MEGABYTE, token)).code).toBe('forbidden');
});

test('an address that cannot be read gets an error like any other', async () => {
  for (const path of ['/people/%zz', `/people/${'a'.repeat(500)}`]) {
    expect((await (await fetch(url + path)).json()).code).toBe('unreadable_request');
  }
});

const someone = randomUUID();

test.each([
  ['get /me/data', 10],
  ['get /cme/certificate.pdf', 20],
  ['get /people?q=a', 120],
  [`get /meetings/suggestions?day=2037-05-12&durationMin=30&inviteeId=:id`, 300],
  ['post /connections', 300, { id: someone, toId: someone }],
  [
    'post /meetings',
    120,
    { id: someone, inviteeId: someone, start: '2037-05-12T12:00:00Z', durationMin: 30, place: 'Café' },
  ],
  ['post /reports', 30, { id: someone, personId: someone, reason: 'spam', note: '' }],
  ['put /me', 120, await make.delegate()],
  ['patch /exhibitors/:id', 60, {}],
])('%s stops one account after %i calls, and not the next', async (route, max, body = undefined) => {
  const [method, path] = route.replace(':id', firm.id).split(' ');
  const [ada, bob] = [
    await make.delegate({ exhibitorId: firm.id }),
    await make.delegate({ exhibitorId: firm.id }),
  ];
  const isStopped = async (person) => (await as(person)[method](path, body)).statusCode === 429;
  await isStopped(ada);
  await db('rateLimits')
    .whereLike('key', `%${ada.id}`)
    .update({ count: max - 1 });
  expect([await isStopped(ada), await isStopped(ada), await isStopped(bob)]).toEqual([false, true, false]);
});

test('an account’s requests and frames share one limit, which ordinary use spends no query on', async () => {
  const ada = await make.delegate();
  const counts = () => db('rateLimits').where({ key: `${ACCOUNT_CALLS.name} ${ada.id}` });
  const socket = await openSocket(url, ada);
  await as(ada).get('/me');
  expect(await counts()).toEqual([]);

  const ping = (times) => Array.from({ length: times }, () => socket.send({ type: 'ping' }));
  ping(USES_IN_A_STEP);
  await vi.waitFor(
    () => expect(socket.frames.filter(({ type }) => type === 'pong')).toHaveLength(USES_IN_A_STEP),
    15_000,
  );
  await counts().update({ count: ACCOUNT_CALLS.max });
  ping(USES_IN_A_STEP);
  expect(await socket.closed).toBe(1013);
  const { statusCode, headers } = await as(ada).get('/sessions');
  expect([statusCode, headers['retry-after']]).toEqual([429, '60']);
  expect((await as(await make.delegate()).get('/sessions')).statusCode).toBe(200);
  clock.advance(MINUTE);
  expect((await as(ada).get('/sessions')).statusCode).toBe(200);
});

test('a frame over the limit closes its socket, with the reason', async () => {
  const { socket, closed } = await openSocket(url, await make.delegate());
  socket.send(' '.repeat(MAX_FRAME_BYTES + 1));
  expect(await closed).toBe(1009);
});

test('one socket too many closes the account’s oldest', async () => {
  const ada = await make.delegate();
  const sockets = [];
  while (sockets.length <= MAX_SOCKETS_OF_AN_ACCOUNT) sockets.push(await openSocket(url, ada));
  expect(await sockets[0].closed).toBe(1008);
  sockets[1].send({ type: 'ping' });
  await sockets[1].next('pong');
});

test('a phone that stops reading is dropped before it fills the memory', async () => {
  const ada = await make.delegate();
  const { closed } = await openSocket(url, ada);
  const [phone] = server.sockets.of(ada.id);
  for (let sent = 0; sent < 64; sent++) phone.send({ type: 'filler', text: ' '.repeat(MEGABYTE) });
  expect(await closed).toBe(1006);
});

test('a token that ends while its socket is being let in gets no further', async () => {
  const ada = await make.delegate();
  const found = await findCaller(server, ada.token);
  const earlier = await openSocket(url, ada);
  findCaller.mockImplementationOnce(async () => {
    await db('tokens').where({ delegateId: ada.id }).delete();
    await earlier.closed;
    return found;
  });
  await expect(openSocket(url, ada)).rejects.toThrow('4401');
});

test('once its token has expired, a socket can neither send nor receive', async () => {
  const ada = await make.delegate();
  const [sending, receiving] = [await openSocket(url, ada), await openSocket(url, ada)];
  clock.advance(120 * DAY);
  sending.send({ type: 'ping' });
  expect(await sending.closed).toBe(4401);
  await tellChanged(db, [ada.id], 'threads');
  expect(await receiving.closed).toBe(4401);
  expect(JSON.stringify([sending.frames, receiving.frames])).not.toMatch(/pong|threads/);
});
