import { randomUUID } from 'node:crypto';
import { MINUTE } from '@brassard/domain/time/durations';
import { afterAll, afterEach, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { openSocket } from '../../../test/support/socketClient';
import { at, startTestServer } from '../../../test/support/testServer';
import { sendFrame } from '../../sync/events';

const { as, make, db, url, clock, stop } = await startTestServer();
const { ask, answer, connect, read } = networkActions({ as });
afterAll(stop);
afterEach(() => clock.set(at('09:00')));

const pair = () => Promise.all(['Ada', 'Ben'].map((name) => make.delegate({ name, discoverable: true })));
const noticeKinds = async ({ id }) =>
  (await db('inboxItems').where({ delegateId: id })).map(({ notice }) => notice.kind);

test('only the one who is asked can accept, which opens a thread and tells the sender', async () => {
  const [ada, ben] = await pair();
  const request = (await ask(ada, ben)).json();
  expect(request).toMatchObject({ fromId: ada.id, toId: ben.id, status: 'pending', person: { name: 'Ben' } });
  expect(await read(ada, '/threads')).toEqual([]);
  expect((await answer(ada, 'connections', request, 'accepted')).statusCode).toBe(403);
  expect((await answer(await make.delegate(), 'connections', request, 'accepted')).statusCode).toBe(404);

  await answer(ben, 'connections', request, 'accepted');
  expect((await answer(ben, 'connections', request, 'accepted')).json().status).toBe('accepted');
  expect(await read(ada, '/threads')).toMatchObject([{ open: true, memberIds: [ada.id, ben.id].sort() }]);
  expect([await noticeKinds(ada), await noticeKinds(ben)]).toEqual([
    ['connectionAccepted'],
    ['connectionRequested'],
  ]);
});

test('two who ask each other at the same instant are connected once, and a replay revives nothing', async () => {
  const [ada, ben] = await pair();
  const ids = [randomUUID(), randomUUID(), randomUUID()];
  const askAll = () => Promise.all([ask(ada, ben, ids[0]), ask(ben, ada, ids[1]), ask(ada, ben, ids[2])]);
  expect((await askAll()).map(({ statusCode }) => statusCode)).toEqual([200, 200, 200]);
  expect(await read(ada, '/connections')).toMatchObject([{ status: 'accepted' }]);

  await answer(ben, 'connections', { id: ids[1] }, 'cancelled');
  await askAll();
  expect(await read(ada, '/connections')).toEqual([]);
});

test('a decline changes nothing that its sender can see', async () => {
  const [ada, ben] = await pair();
  const phone = await openSocket(url, ada);
  const request = (await ask(ada, ben)).json();
  await phone.next('changed');
  const look = async () => [
    ...(await Promise.all(
      ['/connections', '/threads', '/inbox', `/people/${ben.id}`].map((path) => read(ada, path)),
    )),
    (await ask(ada, ben, request.id)).json(),
    (await ask(ada, ben)).json(),
    (await answer(ada, 'connections', request, 'declined')).json(),
  ];
  const before = await look();

  clock.advance(MINUTE);
  expect((await answer(ben, 'connections', request, 'declined')).json().status).toBe('declined');
  expect(await read(ben, '/connections')).toEqual([]);
  expect(await look()).toEqual(before);

  await sendFrame(db, [ada.id], { type: 'marker' });
  await phone.next('marker');
  expect(phone.frames.map(({ type }) => type)).toEqual(['ready', 'changed', 'marker']);
  expect((await answer(ada, 'connections', request, 'cancelled')).json().status).toBe('cancelled');
  phone.close();
});

test('open and declined requests lapse alike when the congress ends, and connections stay', async () => {
  const [[ada, ben], [cy, dee]] = [await pair(), await pair()];
  const open = (await ask(ada, ben)).json();
  await answer(cy, 'connections', (await ask(ada, cy)).json(), 'declined');
  await connect(ada, dee);

  clock.set(at('23:59', '2037-05-14'));
  expect(await read(ada, '/connections')).toHaveLength(3);
  clock.advance(MINUTE);
  expect(await read(ada, '/connections')).toMatchObject([{ toId: dee.id }]);
  expect((await answer(ben, 'connections', open, 'accepted')).json().code).toBe('no_longer_open');
  expect((await ask(ben, ada)).json()).toMatchObject({ fromId: ben.id, status: 'pending' });
});

test('nobody connects with themselves, or under an id that is someone else’s', async () => {
  const [[ada, ben], [cy, dee]] = [await pair(), await pair()];
  expect((await ask(ada, ada)).json().code).toBe('yourself');
  const { id } = (await ask(ada, ben)).json();
  expect((await ask(cy, dee, id)).json().code).toBe('conflict');
});
