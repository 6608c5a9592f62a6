import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { openSocket } from '../../../test/support/socketClient';
import { startTestServer } from '../../../test/support/testServer';
import { storeMessage } from '../chat/storeMessage';
import { tellViewersOf } from '../documents';
import { exportNetworkData } from '../personalData';

const { as, make, db, url, clock, stop } = await startTestServer();
const { ask, answer, invite, connect, read } = networkActions({ as });
afterAll(stop);

const interests = [(await make.track('Blood')).id];
const visible = (fields) => make.delegate({ discoverable: true, interests, ...fields });
const LISTS = ['/matches', '/connections', '/threads', '/meetings', '/avoided', '/inbox'];

const approaches = (viewer, { id }) =>
  Promise.all([
    as(viewer).get(`/people/${id}`),
    ask(viewer, { id }),
    invite(viewer, { id }, '10:00'),
    as(viewer).get(`/meetings/suggestions?inviteeId=${id}&day=2037-05-12&durationMin=30`),
  ]).then((replies) => replies.map(({ statusCode, body }) => [statusCode, body]));

test('to a stranger, someone who is not discoverable does not exist', async () => {
  const [viewer, secret] = [await visible(), await make.delegate({ name: 'Quentin Quiet', interests })];
  expect(await approaches(viewer, secret)).toEqual(await approaches(viewer, { id: randomUUID() }));
  expect((await as(viewer).put(`/avoided/blocked/${secret.id}`)).statusCode).toBe(404);
  expect(await read(viewer, '/people?q=quentin')).toEqual([]);
});

test('no reply or frame holds an undiscoverable profile, or anyone else’s email or badge number', async () => {
  const viewer = await visible();
  const open = await visible({ email: 'open@example.org', badgeNumber: 'B-OPEN' });
  const secret = await make.delegate({
    name: 'Sam Secret',
    organisation: 'Field Unit',
    email: 'secret@example.org',
    badgeNumber: 'B-SECRET',
    bio: 'Posted abroad',
    country: 'NZ',
    role: 'commander',
    goals: ['recruit'],
    interests,
  });
  const [phone, secretsPhone] = [await openSocket(url, viewer), await openSocket(url, secret)];
  await ask(viewer, open);
  const { threadId } = await connect(secret, viewer);
  const accepted = await answer(
    viewer,
    'meetings',
    (await invite(secret, viewer, '10:00')).json(),
    'accepted',
  );
  secretsPhone.send({ type: 'message.send', id: randomUUID(), threadId, body: 'Hello' });
  await phone.next('message.new');

  const paths = [
    ...LISTS,
    '/people?q=s',
    `/people/${secret.id}`,
    `/people/${open.id}`,
    `/threads/${threadId}/messages`,
  ];
  const replies = await Promise.all(paths.map((path) => read(viewer, path)));
  const download = await exportNetworkData(
    db,
    { id: viewer.id, registrantId: viewer.authUserId },
    clock.now(),
  );
  const everything = JSON.stringify([replies, accepted.json(), phone.frames, download]);
  expect(everything).not.toMatch(/@example|B-OPEN|B-SECRET|Posted abroad|"NZ"|commander|recruit/);
  expect(await read(viewer, `/people/${secret.id}`)).toEqual({
    id: secret.id,
    name: 'Sam Secret',
    organisation: 'Field Unit',
    profile: null,
  });
});

test('search forgives accents and typos, and follows a change of name or of mind at once', async () => {
  const [viewer, other] = [
    await visible(),
    await visible({ name: 'Søren Díaz', organisation: 'Fjordvik Institute' }),
  ];
  const found = async (query) =>
    (await read(viewer, `/people?q=${encodeURIComponent(query)}`)).map(({ id }) => id);
  expect([await found('soren diaz'), await found('fjordvick'), await found('%')]).toEqual([
    [other.id],
    [other.id],
    [],
  ]);

  await as(other).put('/me', { ...other, name: 'S. Holm' });
  expect([await found('diaz'), await found('holm')]).toEqual([[], [other.id]]);
  await ask(viewer, other);
  await as(other).put('/me', { ...other, discoverable: false });
  expect(await found('fjordvik')).toEqual([]);
  expect(await read(viewer, '/connections')).toMatchObject([{ person: { name: null, organisation: '' } }]);
});

test('a block ends the connection, the chat and coming meetings, and keeps the other one away until lifted', async () => {
  const [ada, pest] = [await visible({ name: 'Ada Blocker' }), await visible()];
  await connect(pest, ada);
  await answer(ada, 'meetings', (await invite(pest, ada, '15:00')).json(), 'accepted');
  await as(ada).put(`/avoided/blocked/${pest.id}`);

  expect(await read(ada, '/avoided')).toMatchObject([{ kind: 'blocked', person: { id: pest.id } }]);
  expect(await read(pest, '/connections')).toEqual([]);
  expect(await read(pest, '/threads')).toMatchObject([{ open: false, person: { profile: null } }]);
  expect(await read(pest, '/meetings')).toMatchObject([{ status: 'cancelled' }]);
  expect(await read(pest, '/people?q=blocker')).toEqual([]);
  expect([(await ask(pest, ada)).statusCode, (await invite(pest, ada, '16:00')).statusCode]).toEqual([
    404, 404,
  ]);

  await as(ada).delete(`/avoided/blocked/${pest.id}`);
  expect((await ask(pest, ada)).json().status).toBe('pending');
});

test('deleting an account takes its connections, meetings and messages, and the other phone is told', async () => {
  const [ada, leaver] = [await make.delegate({ discoverable: true }), await visible()];
  const { threadId } = await connect(ada, leaver);
  await answer(ada, 'meetings', (await invite(leaver, ada, '17:00')).json(), 'accepted');
  await storeMessage(db, leaver.id, { id: randomUUID(), threadId, body: 'Goodbye' }, clock.now());
  const phone = await openSocket(url, ada);

  await db.transaction(async (trx) => {
    await tellViewersOf(trx, leaver.id);
    await trx('delegates').where({ id: leaver.id }).delete();
  });
  expect((await phone.next('changed')).documents).toContain('threads');
  expect((await Promise.all(LISTS.map((path) => read(ada, path)))).flat()).toEqual([]);
  expect(await db('messages').where({ threadId })).toEqual([]);
});
