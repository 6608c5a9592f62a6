import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startDoors } from '../test/support/checkIns';
import { networkActions } from '../test/support/network';
import { at, startTestServer } from '../test/support/testServer';
import { storeMessage } from './network/chat/storeMessage';

const congress = await startTestServer();
const { as, make, db, clock } = congress;
const { staff, workshop, scan } = await startDoors(congress);
const { connect, invite } = networkActions(congress);
afterAll(congress.stop);
// Statistics that arrive in the middle of the run would change the plans.
for (const table of await db('pg_tables').where({ schemaname: 'public' }).pluck('tablename'))
  await db.raw('alter table ?? set (autovacuum_enabled = off)', [table]);

// Jobs use the same pool, so only the queries that descend from the work are counted.
const counting = new AsyncLocalStorage<string[]>();
const preparedStatements = new Map();
db.on('query', ({ sql, bindings, options }) => {
  counting.getStore()?.push(sql);
  if (options?.name) preparedStatements.set(sql, bindings);
});

async function queriesOf(work) {
  const queries = [];
  const replies = [await counting.run(queries, async () => work())].flat();
  for (const { statusCode = 200, body } of replies) expect(statusCode, body).toBeLessThan(400);
  return queries.length;
}

const track = await make.track('Blood');
const someone = () => make.delegate({ discoverable: true, interests: [track.id] });
const openDoor = () => workshop({ start: at('09:00'), capacity: 100 });
const say = (sender, threadId) =>
  storeMessage(db, sender.id, { id: randomUUID(), threadId, body: 'Hello' }, clock.now());

test('the busiest requests make few queries, counting the token, begin and commit', async () => {
  const [ada, ben, door] = [await someone(), await someone(), await openDoor()];
  const { threadId } = await connect(ada, ben);
  const { etag } = (await as(ben).get('/sessions')).headers;

  expect({
    programme: await queriesOf(() => as(ada).get('/sessions')),
    unchanged: await queriesOf(() => as(ada).get('/sessions', undefined, { 'if-none-match': etag })),
    star: await queriesOf(() => as(ada).put(`/agenda/${door.id}`)),
    checkIn: await queriesOf(() => scan(ada, door)),
    message: await queriesOf(() => say(ada, threadId)),
  }).toEqual({ programme: 2, unchanged: 2, star: 4, checkIn: 7, message: 1 });
});

test('thirty of them at once make no more queries than one does', async () => {
  const [first, ...crowd] = await Promise.all(Array.from({ length: 31 }, someone));
  const door = await openDoor();
  await staff.get('/sessions');
  for (const person of [first, ...crowd]) await as(person).get('/matches');
  const documents = `/sessions /congress /me /agenda /agenda/notes /inbox /visits /matches /avoided /connections
    /threads /meetings /attendance`;

  for (const request of [
    ...documents.split(/\s+/).map((path) => (person) => as(person).get(path)),
    (person) => as(person).put(`/agenda/${door.id}`),
    (person) => scan(person, door),
  ]) {
    const alone = await queriesOf(() => request(first));
    expect(await queriesOf(() => Promise.all(crowd.map(request)))).toBe(alone);
  }
});

test('no list takes more queries as it grows', async () => {
  const [ada, door] = [await someone(), await openDoor()];

  async function addOneOfEverything() {
    const [other, session, firm] = [await someone(), await openDoor(), await make.exhibitor()];
    const { threadId } = await connect(other, ada);
    await say(other, threadId);
    await queriesOf(async () => [
      await invite(other, ada, '15:00'),
      await as(ada).put(`/threads/${threadId}/read`, { position: 1 }),
      await scan(ada, session),
      await scan(other, door),
      await as(ada).put(`/agenda/${session.id}`),
      await as(ada).put(`/agenda/notes/${session.id}`, { text: 'Ask about it' }),
      await as(ada).patch(`/visits/${firm.id}`, { saved: true }),
      await as(ada).put(`/avoided/hidden/${(await someone()).id}`),
      await as(other).post('/reports', { id: randomUUID(), personId: ada.id, reason: 'spam', note: '' }),
      await staff.post('/staff/announcements', { id: randomUUID(), title: 'Lunch', body: 'At noon' }),
    ]);
    await someone();
    await db('shortlists').delete();
  }

  const lists = `/sessions /exhibitors /agenda /agenda/notes /visits /inbox /matches /avoided /connections /threads
    /meetings /attendance /cme /me/data /staff/overview /staff/registrants /staff/reports /staff/log
    /staff/announcements /staff/workshops /staff/workshops/${door.id}/attendance /staff/cme /staff/attendance.csv`;

  async function queriesByList() {
    const counts = {};
    for (const path of lists.split(/\s+/)) {
      counts[path] = await queriesOf(() => (path.startsWith('/staff') ? staff : as(ada)).get(path));
    }
    return counts;
  }

  await addOneOfEverything();
  const whenShort = await queriesByList();
  for (let added = 0; added < 3; added++) await addOneOfEverything();
  expect(await queriesByList()).toEqual(whenShort);
});

// A connection keeps the plan that it made while the congress was still empty.
test('no prepared statement of those is planned to read a whole table', async () => {
  expect(preparedStatements.size).toBeGreaterThan(10);
  for (const [sql, bindings] of preparedStatements) {
    const [, , { rows }] = await db.raw(`
      set local plan_cache_mode = force_generic_plan;
      prepare examined as ${sql};
      explain execute examined (${bindings.map(() => 'null')});
      deallocate examined`);
    expect.soft(JSON.stringify(rows).match(/Seq Scan on \S+/g), sql).toBeNull();
  }
});
