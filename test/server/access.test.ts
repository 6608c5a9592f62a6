import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { issueToken } from '../../server/auth/tokens';
import { openSocket } from '../support/socketClient';
import { startFurnishedServer } from './furnishedServer';
import { LEAVING, requestFor, routeRules } from './routeRules';

const furnished = await startFurnishedServer();
const { server, as, db, clock, url, people, ids } = furnished;
const { owner, friend, stranger, keeper } = people;
afterAll(furnished.stop);

const OUTSIDERS = ['stranger', 'rep', 'staff'];
const callers = { ...people, nobody: {}, forger: { token: 'x'.repeat(43) } };
const unknown = { nobody: 401, forger: 401 };
const REFUSALS = {
  anyone: {},
  ticket: { ...unknown, stranger: 401, rep: 401, staff: 401 },
  signedIn: unknown,
  owner: { ...unknown, stranger: 404, rep: 404, staff: 404 },
  keeper: { ...unknown, stranger: 403, rep: 403, staff: 403 },
  staff: { ...unknown, stranger: 403, rep: 403, keeper: 403, owner: 403 },
};
const ADMITTED = {
  anyone: ['nobody'],
  ticket: [],
  signedIn: OUTSIDERS,
  owner: ['owner'],
  keeper: ['keeper'],
  staff: ['staff'],
};
/** What an open route says to a sample that is let in but cannot succeed. */
const OPEN_ANSWERS = { 'GET /chat': 404, 'POST /auth/request-code': 404, 'POST /auth/verify': 401 };

const call = (route, sample, { token }) => server.inject(requestFor(route, sample, token));
const ownersData = async () => (await as(owner).get('/me/data')).json();

async function everythingStored() {
  const changingAnyway = ['rateLimits', 'shortlists', 'savedProfiles', 'jobRunners'];
  const tables = await db('pg_tables')
    .where({ schemaname: 'public' })
    .whereNotIn('tablename', changingAnyway)
    .pluck('tablename');
  return db.first(
    tables.map((table) => db.raw('(select json_agg(row) from ?? as row) as ??', [table, table])),
  );
}

function expectNothingOfOthers(name, text, where) {
  const others = Object.values(people).filter((person) => person !== people[name]);
  const fromDelegates = [
    ...others.flatMap(({ email, badgeNumber }) => [email, badgeNumber]),
    owner.name,
    owner.id,
    friend.name,
    ...Object.values(ids),
    furnished.workshop.checkInCode,
  ];
  for (const secret of ['private ', ...(name === 'staff' ? [] : fromDelegates)]) {
    expect.soft(text.includes(secret), `${where} shows "${secret}" to ${name}`).toBe(false);
  }
}

test('every registered route has a rule here', () => {
  const registered = new Set(furnished.routes.map((route) => route.replace(/^HEAD/, 'GET')));
  expect(
    routeRules(furnished)
      .map(({ route }) => route)
      .sort(),
  ).toEqual([...registered].sort());
});

test('each route turns away those whom its rule leaves out, and they change nothing', async () => {
  const before = await everythingStored();
  for (const { route, who, sample } of routeRules(furnished)) {
    for (const [name, status] of Object.entries(REFUSALS[who])) {
      for (const form of new Set([route, route.replace(/^GET/, 'HEAD')])) {
        expect.soft((await call(form, sample, callers[name])).statusCode, `${form} as ${name}`).toBe(status);
      }
    }
  }
  expect(await everythingStored()).toEqual(before);
});

test('without a token, the congress gives only its name and dates', async () => {
  for (const path of ['/congress', '/congress/summary']) {
    expect(Object.keys((await as().get(path)).json())).toEqual(['name', 'firstDay', 'lastDay']);
  }
  expect((await as(callers.forger).get('/congress')).statusCode).toBe(401);
});

test('the web build’s folder gives nothing from outside it, and a missing file is not cached', async () => {
  for (const path of [
    '/app/..%2Fpackage.json',
    '/app/%2E%2E%2F%2E%2E%2Fpackage.json',
    '/app/assets/missing.png',
  ]) {
    const { statusCode, headers } = await as().get(path);
    expect([403, 404], path).toContain(statusCode);
    expect(headers['cache-control']).toBe('no-store');
  }
});

test('a link with a full stop in it opens the app', async () => {
  expect((await as().get('/app/speakers/Dr.%20Jane%20A.%20Doe')).body).toContain('<title>Brassard</title>');
});

test('another’s record, or someone who is not discoverable, answers as if it did not exist', async () => {
  const approaches = routeRules(furnished).filter(({ route }) =>
    /^POST \/(connections|meetings)$/.test(route),
  );
  for (const { route, sample } of [
    ...routeRules(furnished).filter(({ who }) => who === 'owner'),
    ...approaches,
  ]) {
    const real = JSON.stringify(sample).replace(keeper.id, friend.id);
    const invented = real.replace(new RegExp(Object.values(ids).join('|')), randomUUID());
    expect(invented).not.toBe(real);
    for (const name of OUTSIDERS) {
      const [one, other] = await Promise.all(
        [real, invented].map((text) => call(route, JSON.parse(text), people[name])),
      );
      expect.soft([one.statusCode, one.body], `${route} as ${name}`).toEqual([404, other.body]);
    }
  }
});

test('a write that borrows the id of another’s record neither shows nor changes it', async () => {
  const before = await ownersData();
  const borrowed = {
    'POST /connections': ids.connection,
    'POST /meetings': ids.meeting,
    'POST /attendance': ids.attendance,
  };
  for (const { route, sample } of routeRules(furnished).filter(({ route }) => route in borrowed)) {
    const reply = await call(route, { body: { ...sample.body, id: borrowed[route] } }, stranger);
    expect(reply.statusCode, route).toBe(409);
    expectNothingOfOthers('stranger', reply.body, route);
  }
  await as(stranger).post('/inbox/seen', { ids: await db('inboxItems').pluck('id') });

  for (const name of OUTSIDERS) {
    const socket = await openSocket(url, people[name]);
    for (const id of [ids.message, randomUUID()]) {
      socket.send({ type: 'message.send', id, threadId: ids.thread, body: 'Let me in' });
      expect((await socket.next('message.refused')).code).toBe('chat_not_allowed');
    }
    expect(JSON.stringify(socket.frames)).not.toContain('private ');
    socket.close();
  }
  expect(await ownersData()).toEqual(before);
});

test('each route serves those whom its rule lets in, and shows them nothing of others', async () => {
  for (const name of Object.keys(callers).sort((a, b) => Number(a === 'owner') - Number(b === 'owner'))) {
    const rules = routeRules(furnished).filter(({ who }) => ADMITTED[who].includes(name));
    for (const { route, sample } of rules) {
      const { id, token } = callers[name];
      const reply = await call(route, sample, {
        token: LEAVING.includes(route) ? await issueToken(db, id, clock.now()) : token,
      });
      const outcome = reply.statusCode < 400 ? 'served' : reply.statusCode;
      expect
        .soft(outcome, `${route} as ${name}: ${reply.body.slice(0, 200)}`)
        .toBe(OPEN_ANSWERS[route] ?? 'served');
      if (name !== 'owner') expectNothingOfOthers(name, reply.body, route);
    }
  }
});
