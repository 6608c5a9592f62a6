import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { stubOf } from '@brassard/domain/account/signInRules';
import { DAY } from '@brassard/domain/time/durations';
import { afterAll, expect, test, vi } from 'vitest';
import WebSocket from 'ws';
import { walletEnvironment } from '../../dev/walletKeys';
import { connect } from '../../server/database/connect';
import { addJob } from '../../server/database/jobQueue';
import { migrations } from '../../server/migrations';
import { befriend } from '../support/acquaintances';
import { createTestDatabase } from '../support/database';
import { createFactories } from '../support/factories';
import { eventually, holdTable } from '../support/heldTable';
import { over } from '../support/httpClient';
import { relayDatabase, relayMail } from '../support/relay';
import { startServerProcess } from '../support/releaseServer';
import { TEST_SETTINGS } from '../support/settings';
import { startSmtpInbox } from '../support/smtpInbox';
import { openSocket } from '../support/socketClient';

// Two processes of the release build start together on an empty database. The first reaches everything by relays.
const [database, inbox] = await Promise.all([createTestDatabase(), startSmtpInbox()]);
const [postgres, smtp] = await Promise.all([relayDatabase(database.url), relayMail(inbox.url)]);
const keys = walletEnvironment(Date.now() + DAY);
const shared = { ...keys, FIRST_STAFF_EMAIL: 'first@example.org', LOG_LEVEL: 'debug' };
const output = [];
const [one, other] = await Promise.all([
  startServerProcess({ ...shared, DATABASE_URL: postgres.url, SMTP_URL: smtp.url }, output),
  startServerProcess({ ...shared, DATABASE_URL: database.url, SMTP_URL: inbox.url }, output),
]);
const db = connect(database.url);
const make = createFactories(db, Date);

afterAll(async () => {
  await Promise.all([one.stop(), other.stop(), db.destroy(), inbox.stop(), postgres.stop(), smtp.stop()]);
  await database.drop();
});

const secrets = [
  TEST_SETTINGS.APP_SECRET,
  keys.GOOGLE_WALLET_KEY.split(/\r?\n/)[1],
  'private message',
  '@example.org',
];
const statusOf = async (reply) => (await reply).status;
const askCode = ({ url }, email) => over(url)('POST /auth/request-code', { email });

async function delegate(fields) {
  const made = await make.delegate({ discoverable: true, ...fields });
  secrets.push(made.token);
  return made;
}

/** The recipient's socket is on the first process. */
async function expectChatToWork(sendersProcess) {
  const [ada, bob] = [await delegate(), await delegate()];
  const { threadId } = await befriend(db, ada, bob);
  const [sender, recipient] = [await openSocket(sendersProcess.url, ada), await openSocket(one.url, bob)];
  sender.send({ type: 'message.send', id: randomUUID(), threadId, body: 'private message' });
  expect((await recipient.next('message.new')).message.body).toBe('private message');
  await sender.next('message.delivered');
}

test('processes started together migrate once, and admit the first staff member once', async () => {
  expect(await db('knex_migrations').orderBy('id').pluck('name')).toEqual(Object.keys(migrations));
  expect(await db('registrants').pluck('email')).toEqual(['first@example.org']);
});

test('a code from one process signs in on the other, and chat crosses between them', async () => {
  await askCode(one, 'first@example.org');
  const [code] = inbox.mails.at(-1).text.match(/\d{6}/);
  const { token } = (await over(other.url)('POST /auth/verify', { email: 'first@example.org', code })).body;
  secrets.push(token, new RegExp(`\\b${code}\\b`));
  expect((await over(one.url, { token })('GET /me')).body.isStaff).toBe(true);
  await expectChatToWork(other);
});

test('limits count across processes', async () => {
  const ada = await delegate();
  const inTurns = async (count, call) => {
    const statuses = [];
    for (let turn = 0; turn < count; turn++) statuses.push(await statusOf(call([one, other][turn % 2])));
    return statuses;
  };
  expect(await inTurns(2, (process) => askCode(process, ada.email))).toEqual([200, 429]);
  expect(
    await inTurns(6, ({ url }) => over(url)('POST /auth/verify', { email: ada.email, code: 'wrong' })),
  ).toEqual([...Array(5).fill(401), 423]);
  expect(await inTurns(11, ({ url }) => over(url, ada)('GET /me/data'))).toEqual([
    ...Array(10).fill(200),
    429,
  ]);
});

const asStaff = async ({ authUserId }, edit) =>
  over(one.url, await delegate({ isStaff: true }))(`PATCH /staff/registrants/${authUserId}`, edit);

test.each([
  ['signing out', (ada) => over(one.url, ada)('POST /auth/sign-out')],
  ['revoking', ({ token }) => over(one.url)('POST /auth/revoke', { stub: stubOf(token) })],
  ['deleting the account', (ada) => over(one.url, ada)('DELETE /me')],
  ['a withdrawal', (ada) => asStaff(ada, { withdrawn: true })],
  ['a changed email', (ada) => asStaff(ada, { email: 'changed@example.org' })],
])('%s ends the token, its pass links and its sockets on every process', async (_name, end) => {
  const ada = await delegate();
  const sockets = await Promise.all([one, other].map(({ url }) => openSocket(url, ada)));
  const link = (await over(other.url, ada)('POST /wallets/apple/link')).body.url;
  await end(ada);
  expect(await Promise.all(sockets.map(({ closed }) => closed))).toEqual([4401, 4401]);
  for (const { url } of [one, other]) expect(await statusOf(over(url, ada)('GET /me'))).toBe(401);
  expect(await statusOf(fetch(link))).toBe(401);
});

test('a refusal from a chore’s thread keeps its status and its words', async () => {
  expect(await over(one.url, await delegate())('GET /cme/certificate.pdf')).toMatchObject({
    status: 409,
    body: { code: 'nothing_to_certify', message: 'A certificate needs at least one confirmed workshop.' },
  });
});

test('on SIGTERM a process finishes its requests, lets its phones go and exits cleanly', async () => {
  const [ada, session] = [await delegate(), await make.session()];
  const phone = await openSocket(other.url, ada);
  const stars = await holdTable(db, 'agendaItems');
  const starring = over(other.url, ada)(`PUT /agenda/${session.id}`);
  await stars.reached();

  const stopped = other.stop('SIGTERM');
  await phone.closed;
  other.child.kill('SIGTERM');
  await eventually(() => expect(fetch(`${other.url}/health`)).rejects.toThrow());
  await stars.release();
  expect((await starring).body).toMatchObject([{ sessionId: session.id }]);
  await stopped;
  expect(other.child.exitCode).toBe(0);
});

test('with SMTP down a code gets 503, and the next try works once it is back', async () => {
  const { email } = await make.registrant();
  smtp.become('down');
  expect(await askCode(one, email)).toMatchObject({ status: 503, body: { code: 'mail_unavailable' } });
  smtp.become('working');
  await make.congress({ name: 'Field\r\nBcc: spy@example.org\r\n.\r\nQUIT' });
  const sent = inbox.mails.length;
  expect(await statusOf(askCode(one, email))).toBe(200);
  expect(inbox.mails.slice(sent)).toMatchObject([
    { to: email, subject: expect.stringContaining('Bcc: spy') },
  ]);
});

async function expectAnOutage(condition, ada) {
  const routes = ['GET /health', 'GET /me', 'GET /sessions', 'GET /congress/summary', 'DELETE /me'];
  const crowd = () =>
    Promise.all(Array.from({ length: 50 }, (_, index) => over(one.url, ada)(routes[index % routes.length])));
  postgres.become(condition);
  for (const reply of [...(await crowd()), ...(await crowd()), await askCode(one, ada.email)]) {
    expect(reply).toMatchObject({ status: 503, body: { code: 'unavailable' } });
  }
}

async function expectToRecover(ada) {
  postgres.become('working');
  await eventually(async () => expect(await statusOf(over(one.url)('GET /health'))).toBe(200));
  expect(await statusOf(over(one.url, ada)('GET /me'))).toBe(200);
  // Until the process hears events again it tells sockets to try later, as phones then do.
  await vi.waitFor(() => expectChatToWork(one), { timeout: 40_000, interval: 600 });
}

test('with PostgreSQL down requests get 503, and afterwards even the job that was under way is done', async () => {
  const ada = await delegate();
  const incidents = await holdTable(db, 'incidents');
  await addJob(db, 'tellOldAddress', { registrantId: ada.authUserId, email: 'old@example.org' });
  await incidents.reached();

  await expectAnOutage('down', ada);
  await incidents.release();
  await expectToRecover(ada);
  const waiting = () => db('graphile_worker.jobs').where({ task_identifier: 'tellOldAddress' });
  await eventually(async () => expect(await waiting()).toEqual([]));
});

test('a silent PostgreSQL or SMTP hangs no request, and a token that ended meanwhile loses its socket', async () => {
  const [ada, leaver] = [await delegate(), await delegate()];
  const socket = await openSocket(one.url, leaver);
  smtp.become('silent');
  const mailing = askCode(one, leaver.email);
  await eventually(() => expect(smtp.connections()).toBe(1));

  const download = () => statusOf(over(one.url, ada)('GET /me/data'));
  const visits = await holdTable(db, 'visits');
  const inItsThread = download();
  await visits.reached();

  await expectAnOutage('silent', ada);
  expect([await statusOf(mailing), await inItsThread]).toEqual([503, 503]);
  await visits.release();
  await db('tokens').where({ delegateId: leaver.id }).delete();

  smtp.become('working');
  await expectToRecover(ada);
  expect(await socket.closed).toBe(1013);
  expect([await statusOf(askCode(one, ada.email)), await download()]).toEqual([200, 200]);
});

test('through all of that, the log is lines of JSON with no code, token, key, address or message', async () => {
  const [ada, bob] = [await delegate(), await delegate()];
  const link = new URL((await over(one.url, ada)('POST /wallets/apple/link')).body.url);
  secrets.push(link.searchParams.get('ticket'));
  expect(await statusOf(fetch(link))).toBe(200);
  await once(new WebSocket(link), 'close');

  // Faults in which PostgreSQL quotes the value, and the whole row.
  const { threadId } = await befriend(db, ada, bob);
  for (const rule of ['body::int > 0', 'false']) {
    await db.raw(`alter table messages add constraint fault check (${rule}) not valid`);
    const socket = await openSocket(one.url, ada);
    socket.send({ type: 'message.send', id: randomUUID(), threadId, body: 'private message' });
    expect(await socket.closed).toBe(1013);
    await db.raw('alter table messages drop constraint fault');
  }

  await eventually(() => expect(output.join('')).toMatch(/PostgreSQL is gone.*22P02.*23514/s));
  const log = output.join('').replace(/"pid":\d+/g, '');
  // graphile-worker prints a trace of its own for a worker that loses its connection while it is stopping.
  const lines = log
    .replace(/^Trace: .*\n( .*\n|}\n)*/gm, '')
    .trim()
    .split('\n');
  expect(lines.filter((line) => !line.startsWith('{"level"'))).toEqual([]);
  for (const secret of secrets) expect(log).not.toMatch(secret);
});

test('a phone that never answers its close does not hold up the exit', async () => {
  const { socket } = await openSocket(one.url, await delegate());
  socket.pause();
  await one.stop('SIGTERM');
  socket.terminate();
  expect(one.child.exitCode).toBe(0);
});
