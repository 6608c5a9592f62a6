import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import { afterAll, expect, test, vi } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';
import { SIGN_IN_FLOOD } from './flood';

const { as, make, db, clock, mails, mailer, url, stop } = await startTestServer({
  FIRST_STAFF_EMAIL: 'First@Example.org',
  LOG_LEVEL: 'silent',
});
afterAll(stop);

const ask = (email, headers) => as().post('/auth/request-code', { email }, headers);
const verify = (email, code) => as().post('/auth/verify', { email, code });
const lastCode = () => mails.at(-1).text.match(/\d{6}/)[0];
const wrongCode = () => (lastCode() === '000000' ? '000001' : '000000');

test('a registered email gets a code, whatever its case, and the first sign-in makes the delegate', async () => {
  await make.registrant({ email: 'ada@example.org', name: 'Ada Sample', badgeNumber: '00417' });
  expect((await ask('  ADA@example.org ')).statusCode).toBe(200);
  expect(mails.at(-1).to).toBe('ada@example.org');

  const { token, delegate } = (await verify('Ada@Example.org', lastCode())).json();
  expect(delegate).toMatchObject({
    name: 'Ada Sample',
    badgeNumber: '00417',
    discoverable: false,
    profileComplete: false,
    isStaff: false,
  });
  expect((await as({ token }).get('/me')).json()).toEqual(delegate);

  const stored = JSON.stringify([await db('tokens'), await db('signInCodes')]);
  expect(stored).not.toContain(token);
  expect((await verify('ada@example.org', lastCode())).statusCode).toBe(401);

  await ask('ada@example.org');
  expect((await verify('ada@example.org', lastCode())).json().delegate.id).toBe(delegate.id);
});

test('an unknown email is told so, in its language, and gets no mail', async () => {
  const sent = mails.length;
  const reply = await ask('nobody@example.org');
  expect([reply.statusCode, reply.json()]).toEqual([
    404,
    { code: 'not_registered', message: 'Not registered' },
  ]);
  expect((await ask('nobody@example.org', { 'accept-language': 'fr' })).json().message).toBe(
    'Adresse non inscrite',
  );
  expect(mails).toHaveLength(sent);
});

test('the first staff member comes from the settings', async () => {
  await ask('first@example.org');
  expect((await verify('first@example.org', lastCode())).json().delegate.isStaff).toBe(true);
});

test('a code can be resent after 60 s and lasts 10 minutes', async () => {
  const { email } = await make.registrant();
  await ask(email);
  clock.advance(59 * SECOND);
  const early = await ask(email);
  expect([early.statusCode, early.headers['retry-after']]).toEqual([429, '1']);
  clock.advance(SECOND);
  expect((await ask(email)).statusCode).toBe(200);
  clock.advance(10 * MINUTE + 1);
  expect((await verify(email, lastCode())).json().code).toBe('code_expired');
});

test('five wrong tries, across resends, lock both routes for 15 minutes but sign nobody out', async () => {
  const delegate = await make.delegate();
  await ask(delegate.email);
  for (let tries = 0; tries < 3; tries++) await verify(delegate.email, wrongCode());
  clock.advance(MINUTE);
  await ask(delegate.email);
  const replies = await Promise.all(Array.from({ length: 6 }, () => verify(delegate.email, wrongCode())));
  expect(replies.map((reply) => reply.statusCode).sort()).toEqual([401, 401, 423, 423, 423, 423]);

  clock.advance(15 * MINUTE - 1);
  expect((await verify(delegate.email, lastCode())).statusCode).toBe(423);
  expect((await ask(delegate.email)).statusCode).toBe(423);
  expect((await as(delegate).get('/me')).statusCode).toBe(200);

  clock.advance(1);
  await ask(delegate.email);
  expect((await verify(delegate.email, lastCode())).statusCode).toBe(200);
});

test('when mail is down the answer is 503, staff are told, and the next try need not wait', async () => {
  const { email } = await make.registrant();
  vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('Connection refused'));
  expect((await ask(email)).statusCode).toBe(503);
  expect(await db('incidents').pluck('kind')).toEqual(['mailFailing']);
  expect((await ask(email)).statusCode).toBe(200);
  expect(await db('incidents').pluck('kind')).toEqual([]);
});

test('the congress name stays text in the mail', async () => {
  await make.congress({ name: '<b>Field</b> & Sea' });
  await ask((await make.registrant()).email);
  expect(mails.at(-1).html).toContain('&lt;b&gt;Field&lt;/b&gt; &amp; Sea');
});

test.each([
  ['signing out', (delegate) => as(delegate).post('/auth/sign-out')],
  [
    'a changed email',
    ({ authUserId: id }) => db('registrants').where({ id }).update({ email: 'new@example.org' }),
  ],
  [
    'a withdrawal',
    ({ authUserId: id }) => db('registrants').where({ id }).update({ withdrawnAt: new Date() }),
  ],
])('%s ends the token and closes its socket', async (_name, end) => {
  const delegate = await make.delegate();
  const socket = await openSocket(url, delegate);
  await end(delegate);
  expect((await as(delegate).get('/me')).statusCode).toBe(401);
  expect(await socket.closed).toBe(4401);
});

test('a flood from one address is slowed for all emails alike, and staff are told', async () => {
  const { email } = await make.registrant();
  await ask('nobody@example.org');
  await db('rateLimits').update({ count: SIGN_IN_FLOOD.max });
  expect([(await ask(email)).statusCode, (await ask('nobody@example.org')).statusCode]).toEqual([429, 429]);
  expect(await db('incidents').pluck('kind')).toEqual(['signInFlood']);
  clock.advance(MINUTE);
  expect((await ask(email)).statusCode).toBe(200);
});
