import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { at, startTestServer } from '../../test/support/testServer';

const { as, make, db, url, stop } = await startTestServer();
afterAll(stop);

const profile = {
  name: 'Ada Sample',
  organisation: 'Field Unit',
  country: 'no',
  role: 'nurse',
  interests: [],
  goals: ['learn'],
  bio: '',
  discoverable: true,
};

test('a profile needs an interest only once a track exists', async () => {
  const api = as(await make.delegate({ profileComplete: false }));
  expect((await api.put('/me', profile)).json()).toMatchObject({ country: 'NO', profileComplete: true });

  const track = await make.track('Evacuation');
  for (const interests of [[], [randomUUID()]]) {
    expect((await api.put('/me', { ...profile, interests })).json().message).toBe(
      'interests: Choose at least 1.',
    );
  }
  expect((await api.put('/me', { ...profile, interests: [track.id, track.id] })).json().interests).toEqual([
    track.id,
  ]);
});

test.each([
  [{ bio: 'x'.repeat(301) }, 'bio: Use at most 300 characters.'],
  [{ goals: ['learn', 'partner', 'procure', 'recruit'] }, 'goals: Choose at most 3.'],
  [{ name: '  ' }, 'name: This is required.'],
  [{ role: 'general' }, 'role: This value is not valid.'],
])('a bad profile names its fault and changes nothing', async (fault, message) => {
  const { token } = await make.delegate();
  const before = (await as({ token }).get('/me')).json();
  const reply = await as({ token }).put('/me', { ...profile, ...fault });
  expect([reply.statusCode, reply.json().message]).toEqual([400, message]);
  expect((await as({ token }).get('/me')).json()).toEqual(before);
});

test('a profile cannot grant rights or change the badge', async () => {
  const delegate = await make.delegate();
  const interests = [(await make.track('Burns')).id];
  const reply = await as(delegate).put('/me', {
    ...profile,
    interests,
    isStaff: true,
    badgeNumber: '1',
    email: 'x@example.org',
  });
  expect(reply.json()).toMatchObject({
    isStaff: false,
    badgeNumber: delegate.badgeNumber,
    email: delegate.email,
  });
});

test('all that a delegate wrote is in their download, and in no table once they delete the account', async () => {
  const leaver = await make.delegate({ bio: 'private bio' });
  await db('delegates').where({ id: leaver.id }).update({ name: 'private name' });
  const friend = await make.delegate({ discoverable: true });
  const staff = await make.delegate({ isStaff: true });
  const workshop = await make.session({ start: at('09:00'), isWorkshop: true, cmeHours: 1.5 });
  const api = as(leaver);

  await api.put(`/agenda/${workshop.id}`);
  await api.put(`/agenda/notes/${workshop.id}`, { text: 'private session note' });
  await api.patch(`/visits/${(await make.exhibitor()).id}`, { note: 'private booth note' });
  const [{ checkInCode }] = (await as(staff).get('/staff/workshops')).json();
  await api.post('/attendance', { id: randomUUID(), code: checkInCode });
  const { id } = (await api.post('/connections', { id: randomUUID(), toId: friend.id })).json();
  await as(friend).patch(`/connections/${id}`, { status: 'accepted' });
  await api.post('/meetings', {
    id: randomUUID(),
    inviteeId: friend.id,
    start: new Date(at('14:00')),
    durationMin: 30,
    place: 'Café',
    note: 'private meeting',
  });
  const socket = await openSocket(url, leaver);
  socket.send({
    type: 'message.send',
    id: randomUUID(),
    threadId: (await api.get('/threads')).json()[0].id,
    body: 'private message',
  });
  await socket.next('message.ack');

  const download = (await api.get('/me/data')).body;
  for (const text of ['name', 'bio', 'session note', 'booth note', 'meeting', 'message'])
    expect(download).toContain(`private ${text}`);
  expect(download).not.toContain(friend.email);

  expect((await api.delete('/me')).statusCode).toBe(204);
  expect(await socket.closed).toBe(4401);
  for (const table of await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename')) {
    expect(JSON.stringify(await db(table)), table).not.toContain('private ');
  }
  expect((await as(staff).get('/staff/cme.csv')).body).toMatch(new RegExp(`${leaver.email}.*1\\.5`));
});
