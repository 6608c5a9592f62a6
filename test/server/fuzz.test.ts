import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { IMPORT_KINDS } from '@brassard/domain/imports/schemas';
import { toCsv } from '@brassard/domain/text/csv';
import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import { afterAll, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { pavilion } from '../support/drawings';
import { workbook } from '../support/workbook';
import { startFurnishedServer } from './furnishedServer';
import { LEAVING, requestFor, routeRules } from './routeRules';

const SEED = Number(process.env.FUZZ_SEED ?? 9);
const ROUNDS = Number(process.env.FUZZ_ROUNDS ?? 1);
vi.setConfig({ testTimeout: 60_000 * ROUNDS });

const furnished = await startFurnishedServer();
const { server, db, url, people, ids } = furnished;
afterAll(furnished.stop);

let draws = 0;
const draw = (arbitrary, count) =>
  fc.sample(arbitrary, { unbiased: true, seed: SEED * 1e6 + draws++, numRuns: count * ROUNDS });

const knownIds = [
  ...Object.values(ids),
  ...[...Object.values(people), furnished.workshop, furnished.hall].map(({ id }) => id),
];
const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    ' ',
    'a\0b',
    '\ud83e',
    '__proto__',
    'constructor',
    "'; --",
    '?',
    ':id',
    '\\',
    '%',
    '{{a}} $t(b)',
    '../..',
    'a\r\nb',
  ),
  fc.constantFrom(60, 120, 2000, 50_001).map((length) => '血'.repeat(length)),
);
const oddNumber = fc.constantFrom(-1, 0, 0.1, 2 ** 31, 2 ** 53 - 1, 1e308);
const ODD_DAYS = ['0000-01-01', '0001-01-01', '2037-02-30', '9999-12-31'];
const ODD_INSTANTS = ODD_DAYS.flatMap((day) => [`${day}T00:00:00+14:00`, `${day}T23:59:59.9999999-12:00`]);
const anything = fc.option(fc.jsonValue({ maxDepth: 2 }), { nil: undefined });

/** Mostly of the same kind as the good value, so that they get past the schema and into the handler. */
function oddValues(good) {
  if (/^\d{4}-\d\d-\d\d/.test(good)) return good.includes('T') ? ODD_INSTANTS : ODD_DAYS;
  const isId = good === null || /^[0-9a-f-]{36}$/.test(good);
  const alike = isId
    ? fc.constantFrom(...knownIds, randomUUID())
    : /^[\d.]+$/.test(good)
      ? oddNumber
      : oddText;
  return draw(fc.oneof({ weight: 4, arbitrary: alike }, anything), 2);
}

/** Copies of the value, in which each of its parts in turn, at any depth, is spoiled. */
function spoiled(good) {
  if (good instanceof Uint8Array) return draw(damaged(good), 4);
  if (!good || typeof good !== 'object') return oddValues(good);
  const withPart = (key, odd) => Object.assign(Array.isArray(good) ? [] : {}, good, { [key]: odd });
  return Object.keys(good).flatMap((key) =>
    // A write whose id is known would go no further.
    spoiled(good[key]).map((odd) =>
      good.id && key !== 'id' ? { ...withPart(key, odd), id: randomUUID() } : withPart(key, odd),
    ),
  );
}

function damaged(bytes) {
  const put = fc.constantFrom('', '"', '\n', ',', '\0', '\xff', '<', '>', '-', '99999999', 'e9', '&x;');
  return fc
    .array(fc.tuple(fc.nat(bytes.length), fc.nat(3), put), { minLength: 1, maxLength: 3 })
    .map((cuts) =>
      cuts.reduce(
        (text, [at, length, odd]) => text.slice(0, at) + odd + text.slice(at + length),
        Buffer.from(bytes).toString('latin1'),
      ),
    )
    .map((text) => Buffer.from(text, 'latin1'));
}

const tokenFor = (who) => (people[who] ?? people.owner).token;

/** A request that hangs fails the test by its time limit. */
async function expectAnAnswer(request) {
  const { statusCode, body } = await server.inject(request);
  const sent = `${request.method} ${request.url.slice(0, 200)} ${String(request.payload).replace(/血+/g, '血…').slice(0, 800)}`;
  expect.soft(statusCode, sent).toBeLessThan(500);
  if (statusCode >= 400)
    expect.soft(Object.keys(JSON.parse(body)), sent).toEqual(expect.arrayContaining(['code', 'message']));
}

const rules = () => routeRules(furnished).filter(({ route }) => ![...LEAVING, 'GET /chat'].includes(route));

test('any frame is answered, or closes its socket as the sender’s fault', async () => {
  const auth = { type: 'auth', token: people.owner.token };
  const message = { type: 'message.send', id: randomUUID(), threadId: ids.thread, body: 'Hello' };
  const texts = draw(oddText, 30).map((body) => ({ ...message, id: randomUUID(), body }));
  const asText = (frame) => JSON.stringify(frame) ?? '';
  const exchanges = [
    ...[...spoiled(auth), ...draw(anything, 5), message].map((frame) => [asText(frame)]),
    ...[...spoiled(message), ...draw(anything, 5), ...texts].map((frame) => [auth, frame].map(asText)),
    ...draw(fc.uint8Array(), 5).map((bytes) => [asText(auth), bytes]),
  ];
  for (const frames of exchanges) {
    const socket = new WebSocket(`${url}/chat`);
    await once(socket, 'open');
    for (const frame of [...frames, '{"type":"ping"}']) socket.send(frame, { binary: false });
    const outcome = await new Promise((resolve) => {
      socket
        .on('close', resolve)
        .on('message', (data) => JSON.parse(data).type === 'pong' && resolve('open'));
    });
    expect.soft(['open', 1007, 1008, 1009, 4401], String(frames.at(-1)).slice(0, 300)).toContain(outcome);
    socket.terminate();
  }
});

test('a damaged spreadsheet, workbook or drawing is reported or refused', async () => {
  const rows = [
    ['name', 'email', 'title', 'start', 'end', 'sponsor_tier', 'capacity'],
    ['Ada "A" Øst', 'ada@example.org', 'Triage, again', '2037-05-12 10:00', '2037-05-12 11:00', 'gold', 20],
  ];
  const book = workbook({ rows, merges: ['A2:A3'] });
  const repacked = spoiled(unzipSync(book)).map((parts) => Buffer.from(zipSync(parts)));
  const files = [...draw(damaged(Buffer.from(toCsv(rows))), 20), ...draw(damaged(book), 10), ...repacked];
  for (const [index, body] of files.entries()) {
    const kind = IMPORT_KINDS[index % IMPORT_KINDS.length];
    await expectAnAnswer(
      requestFor('POST /staff/import/:kind', { params: [kind], body }, people.staff.token),
    );
  }
  // Each upload starts a thread. The builder's own test damages hundreds more.
  const { name, svg } = pavilion();
  for (const bytes of draw(damaged(Buffer.from(svg)), 1)) {
    const body = { drawings: [{ name, svg: String(bytes) }] };
    await expectAnAnswer(requestFor('POST /staff/venue/drafts', { body }, people.staff.token));
  }
});

test('no route fails on an odd header or an unreadable body', async () => {
  const header = fc.constantFrom(
    ...['application/json', 'text/plain', 'text/csv; charset=x', ';'].map((type) => ({
      'content-type': type,
    })),
    ...['x', `${randomUUID()} -1`, `${randomUUID()} 1e15`].map((write) => ({ 'x-brassard-write': write })),
    { 'content-encoding': 'gzip', 'accept-encoding': 'x;q=z', 'accept-language': '__proto__' },
    { range: 'bytes=99999999-', 'if-none-match': '"', 'if-match': '"other"' },
  );
  const payload = fc.constantFrom(
    '',
    '{',
    'null',
    '{"__proto__":{}}',
    '['.repeat(20_000) + ']'.repeat(20_000),
  );
  for (const { route, who, sample } of rules()) {
    const request = requestFor(route, sample, tokenFor(who));
    for (const odd of draw(fc.record({ header, payload }), 1)) {
      await expectAnAnswer({
        ...request,
        payload: odd.payload,
        headers: { ...request.headers, ...odd.header },
      });
    }
  }
});

test('no route fails on an odd value, and none stores one that a later read fails on', async () => {
  for (const { route, who, sample } of rules()) {
    for (const odd of spoiled(sample)) await expectAnAnswer(requestFor(route, odd, tokenFor(who)));
    await db('rateLimits').delete();
  }
  for (const { route, who, sample } of rules().filter(({ route }) => route.startsWith('GET'))) {
    await expectAnAnswer(requestFor(route, sample, tokenFor(who)));
  }
});
