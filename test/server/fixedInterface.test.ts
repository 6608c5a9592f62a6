import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../support/database';
import { over } from '../support/httpClient';
import { openSocket } from '../support/socketClient';
import { startTestServer, TEST_CONGRESS } from '../support/testServer';

// An organiser's script runs a congress from an empty database, with only the routes and fields that never change.
const database = await createTestDatabase();
const { url, mails, stop } = await startTestServer({
  DATABASE_URL: database.url,
  FIRST_STAFF_EMAIL: 'first@example.org',
});
afterAll(() => stop().then(database.drop));

const nobody = over(url);
const text = expect.any(String);
const instant = expect.stringMatching(/^\d{4}-\d\d-\d\dT[\d:.]+Z$/);

async function signIn(email) {
  expect((await nobody('POST /auth/request-code', { email })).status).toBe(200);
  const [code] = mails.at(-1).text.match(/\d{6}/);
  const { token, delegate } = (await nobody('POST /auth/verify', { email, code })).body;
  const call = over(url, { token });
  async function ok(...request) {
    const { status, body } = await call(...request);
    expect(status, `${request[0]}: ${body.message}`).toBeLessThan(300);
    return body;
  }
  async function twice(...request) {
    const answer = await ok(...request);
    expect(await ok(...request)).toEqual(answer);
    return answer;
  }
  return { id: delegate.id, token, delegate, call, ok, twice };
}

const FILES = {
  exhibitors: `id,name,booth,hall,categories,country,description,website,sponsor_tier
    E1,Halden Medical,C12,Hall 2,Tents;Blood,NO,Dressings,https://halden.example.org,`,
  sponsors: `name,sponsor_tier,description,website
    Fjordvik Institute,gold,Research,https://fjordvik.example.org`,
  sessions: `id,title,description,start,end,track,stage,hall,speakers,is_workshop,cme_hours,capacity,series
    S1,Airway,Hands on,2037-05-12T09:10,2037-05-12T10:00,Trauma,Stage A,Hall 1,Ada Øst;Bo Li,true,1.5,1,airway
    S2,Burns,,2037-05-12T12:00:00Z,2037-05-12T15:00:00+02:00,,,,,true,2,,`,
  registrants: `email,name,category,badge_number,organisation,country,exhibitor
    ada@example.org,Ada Øst,speaker,007,Field Unit,NO,
    bob@example.org,Bob Sample,staff,,,,Halden Medical`,
};

const staff = await signIn('first@example.org');
await staff.ok('PUT /staff/congress', TEST_CONGRESS);
const reports = {};
for (const [kind, file] of Object.entries(FILES)) {
  const send = (query, headers) => staff.ok(`POST /staff/import/${kind}${query}`, file, headers);
  reports[kind] = [
    await send('?preview=true'),
    await send(''),
    await send('', { 'content-type': 'application/octet-stream' }),
  ];
}
const [ada, bob] = [await signIn(' ADA@example.org '), await signIn('bob@example.org')];

test('imports count their rows, change nothing in a preview, and name a bad cell', async () => {
  for (const [kind, file] of Object.entries(FILES)) {
    const rows = file.split('\n').length - 1;
    const fresh = { created: rows, updated: 0, unchanged: 0, errors: [] };
    expect(reports[kind], kind).toMatchObject([fresh, fresh, { ...fresh, created: 0, unchanged: rows }]);
  }
  expect((await staff.ok('POST /staff/import/registrants', 'email,name\nnonsense,Eve')).errors).toMatchObject(
    [{ row: 2, column: 'email', message: text }],
  );
  expect(await staff.call('POST /staff/import/sessions', '\0\x01')).toMatchObject({
    status: 422,
    body: { code: text, message: text },
  });
});

test('the congress, programme, directory and agenda have the data model’s fields', async () => {
  const congress = await ada.ok('GET /congress');
  const hall = { id: text, name: text, level: 0, floorPlanNodeId: text };
  expect(congress).toMatchObject({
    ...TEST_CONGRESS,
    tracks: [{ id: text, name: 'Trauma', colour: text }],
    stages: [{ id: text, name: 'Stage A', hallId: text }],
    halls: [hall, hall],
    utcOffsets: expect.arrayContaining([
      { start: '2037-03-29T01:00:00.000Z', end: '2037-10-25T01:00:00.000Z', minutes: 120 },
    ]),
  });
  const [airway, burns] = await ada.ok('GET /sessions');
  expect(airway).toMatchObject({
    ...{ title: 'Airway', description: 'Hands on', start: '2037-05-12T07:10:00.000Z', end: instant },
    ...{ trackId: congress.tracks[0].id, stageId: congress.stages[0].id, speakerNames: ['Ada Øst', 'Bo Li'] },
    ...{ isWorkshop: true, cmeHours: 1.5, capacity: 1, checkInWindowMin: 15 },
  });
  expect(airway).not.toHaveProperty('checkInCode');
  expect(burns).toMatchObject({ start: '2037-05-12T12:00:00.000Z', end: '2037-05-12T13:00:00.000Z' });
  expect(await ada.ok('GET /exhibitors')).toContainEqual(
    expect.objectContaining({
      id: bob.delegate.exhibitorId,
      description: 'Dressings',
      boothCode: 'C12',
      hallId: text,
      sponsorTier: 'none',
    }),
  );

  const starred = await ada.twice(`PUT /agenda/${airway.id}`);
  expect(starred).toMatchObject([{ delegateId: ada.id, sessionId: airway.id, addedAt: instant }]);
  expect(await ada.ok('GET /agenda')).toEqual(starred);
  // What common HTTP clients put on a request that has no body.
  for (const type of ['application/json', 'application/x-www-form-urlencoded']) {
    expect(await ada.ok(`PUT /agenda/${airway.id}`, '', { 'content-type': type })).toEqual(starred);
  }
  expect(await ada.twice(`DELETE /agenda/${airway.id}`)).toEqual([]);
});

test.each(['sessions', 'exhibitors'])(
  'unchanged %s answer 304 to each form of If-None-Match',
  async (name) => {
    const etag = (await ada.call(`GET /${name}`)).headers.get('etag');
    const statusFor = async (tags) =>
      (await ada.call(`GET /${name}`, undefined, { 'if-none-match': tags })).status;
    expect(await Promise.all([etag, `"1", ${etag}`, etag.replace('W/', ''), '"1"'].map(statusFor))).toEqual([
      304, 304, 304, 200,
    ]);
  },
);

test('two delegates match, connect, chat and meet', async () => {
  const { tracks } = await ada.ok('GET /congress');
  const profile = {
    name: 'Ada Øst',
    organisation: 'Unit',
    country: 'NO',
    role: 'nurse',
    interests: [tracks[0].id],
    goals: ['learn'],
    bio: '',
    discoverable: true,
  };
  expect(bob.delegate).toMatchObject({ discoverable: false, category: 'staff', isStaff: false });
  await bob.ok('PUT /me', { ...profile, name: 'Bob Sample' });
  expect(await ada.twice('PUT /me', profile)).toMatchObject({
    ...profile,
    authUserId: text,
    email: 'ada@example.org',
    category: 'speaker',
    badgeNumber: '007',
    createdAt: instant,
  });
  expect(await ada.ok('GET /matches')).toMatchObject([
    {
      delegateId: ada.id,
      otherId: bob.id,
      score: expect.any(Number),
      reasons: [text, text],
      hidden: false,
      computedAt: instant,
    },
  ]);

  const asked = { id: randomUUID(), toId: bob.id };
  expect(await ada.twice('POST /connections', asked)).toMatchObject({
    ...asked,
    fromId: ada.id,
    status: 'pending',
    updatedAt: instant,
  });
  await bob.twice(`PATCH /connections/${asked.id}`, { status: 'accepted' });
  expect(await ada.ok('GET /connections')).toMatchObject([{ ...asked, status: 'accepted' }]);

  const [thread] = await ada.ok('GET /threads');
  expect(thread.memberIds).toEqual([ada.id, bob.id].sort());
  const [sender, recipient] = [await openSocket(url, ada), await openSocket(url, bob)];
  const message = { id: randomUUID(), threadId: thread.id, body: 'Hello' };
  for (const sent of [message, message]) {
    sender.send({ type: 'message.send', ...sent });
    expect((await sender.next('message.ack')).id).toBe(message.id);
  }
  expect((await recipient.next('message.new')).message).toMatchObject(message);
  expect((await sender.next('message.delivered')).id).toBe(message.id);
  expect(await bob.ok(`GET /threads/${thread.id}/messages`)).toMatchObject([
    { ...message, senderId: ada.id, sentAt: instant, readAt: null },
  ]);

  const meeting = {
    id: randomUUID(),
    inviteeId: bob.id,
    start: '2037-05-12T12:00:00.000Z',
    durationMin: 30,
    place: 'Café',
    note: '',
  };
  expect(await ada.twice('POST /meetings', meeting)).toMatchObject({
    ...meeting,
    organiserId: ada.id,
    status: 'requested',
  });
  await bob.twice(`PATCH /meetings/${meeting.id}`, { status: 'accepted' });
  expect(await ada.ok('GET /meetings')).toMatchObject([{ ...meeting, status: 'accepted' }]);
  for (const start of [
    '2037-05-12T14:15:00+02:00',
    '2037-05-12T14:15+02:00',
    '2037-05-12T12:15:00.000000Z',
  ]) {
    expect(await staff.call('POST /meetings', { ...meeting, id: randomUUID(), start })).toMatchObject({
      status: 409,
      body: { code: 'invitee_busy' },
    });
  }
});

test('a door code gives hours once, and a rejected scan says why', async () => {
  const [airway, burns] = await staff.ok('GET /staff/workshops');
  const scan = ({ checkInCode }) => ({ id: randomUUID(), code: checkInCode });
  expect(await ada.twice('POST /attendance', scan(airway))).toMatchObject({
    delegateId: ada.id,
    sessionId: airway.id,
    scannedAt: instant,
    status: 'confirmed',
    cmeHoursAwarded: 1.5,
  });
  expect(await ada.call('POST /attendance', scan(airway))).toMatchObject({
    status: 409,
    body: { code: 'already_checked_in' },
  });
  expect(await bob.twice('POST /attendance', scan(burns))).toMatchObject({
    status: 'rejected',
    reason: 'Too early',
  });
  expect(
    await bob.twice('POST /attendance', { ...scan(airway), scannedAt: '2037-05-12T06:58:00Z' }),
  ).toMatchObject({ status: 'rejected', reason: 'Full' });

  expect(await ada.ok('GET /attendance')).toHaveLength(1);
  expect((await ada.ok('GET /cme')).totalHours).toBe(1.5);
  expect(await staff.ok('GET /staff/cme.csv')).toMatch(/ada@example.org,007,.*,1\.5,/);
});
