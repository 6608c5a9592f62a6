import { randomUUID } from 'node:crypto';
import { CLOSE_SIGNED_OUT } from '@brassard/domain/sync/documents';
import { afterAll, expect, test, vi } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';

const { make, as, db, url, mails, stop } = await startTestServer();
afterAll(stop);
const organiser = await make.delegate({ name: 'Miriam Castell', isStaff: true });
const staff = as(organiser);

const pathOf = (person) => `/staff/registrants/${person.authUserId}`;
const logOf = (subject) => db('staffLog').where({ subject }).orderBy('id').pluck('action');
const namesFor = async (query) =>
  (await staff.get(`/staff/registrants?${query}`)).json().map(({ name }) => name);
const walkIn = (fields) => ({
  id: randomUUID(),
  name: 'Walk In',
  organisation: '',
  category: 'delegate',
  badgeNumber: '',
  ...fields,
});

test('a walk-in is added once, gets a badge number and can ask for a code', async () => {
  const body = walkIn({ name: 'Noor Sandhu', email: ' Noor@Example.org ', category: 'staff' });
  const added = (await staff.post('/staff/registrants', body)).json();

  expect(added).toMatchObject({ email: 'noor@example.org', isStaff: false, hasSignedIn: false });
  expect(added.badgeNumber).toMatch(/^D-\d+$/);
  expect((await staff.post('/staff/registrants', body)).json()).toEqual(added);
  expect(await logOf('Noor Sandhu')).toEqual(['registrantAdded']);
  expect((await as().post('/auth/request-code', { email: added.email })).statusCode).toBe(200);
});

test.each([
  ['email', 'email_taken'],
  ['badgeNumber', 'badge_number_taken'],
])('someone else’s %s is refused, and the field is named', async (field, code) => {
  const taken = { [field]: organiser[field] };
  const replies = [
    await staff.post('/staff/registrants', walkIn({ email: 'free@example.org', ...taken })),
    await staff.patch(pathOf(await make.delegate()), taken),
  ];
  for (const reply of replies) expect([reply.statusCode, reply.json()]).toMatchObject([409, { code, field }]);
});

test('a changed email keeps the account, signs its phones out, tells the old address and is logged', async () => {
  const person = await make.delegate({ name: 'Léa Fournier', email: 'old@example.org', language: 'fr' });
  await staff.patch(pathOf(person), { email: 'new@example.org' });
  await staff.patch(pathOf(person), { email: 'new@example.org' });

  expect((await as(person).get('/me')).statusCode).toBe(401);
  const letter = await vi.waitUntil(() => mails.find(({ to }) => to === 'old@example.org'), 15_000);
  expect(letter.subject).toContain('a été modifiée');
  expect(letter.text).not.toContain('new@example.org');

  await as().post('/auth/request-code', { email: 'new@example.org' });
  const [code] = mails.at(-1).text.match(/\d{6}/);
  const { delegate } = (await as().post('/auth/verify', { email: 'new@example.org', code })).json();
  expect(delegate.id).toBe(person.id);
  expect(await logOf('Léa Fournier')).toEqual(['emailChanged']);
  expect((await staff.get('/staff/log')).json()[0]).toMatchObject({
    staffName: 'Miriam Castell',
    details: { changes: [{ field: 'email', from: 'old@example.org', to: 'new@example.org' }] },
  });
});

test('nobody’s account can be moved to a mailbox that a console holder has or had', async () => {
  const [victim, colleague] = [await make.delegate(), await make.delegate({ email: 'eve.staff@gmail.com' })];
  const moveTo = async (person, email) => (await staff.patch(pathOf(person), { email })).json();
  await staff.patch(pathOf(colleague), { isStaff: true });
  await moveTo(colleague, 'eve@example.org');
  await staff.patch(pathOf(colleague), { isStaff: false, email: 'parked@example.org' });

  for (const email of [
    'eve.staff@gmail.com',
    'evestaff+x@googlemail.com',
    'eve@example.org',
    'Eve+2@example.org',
  ]) {
    expect(await moveTo(victim, email), email).toMatchObject({ code: 'console_address', field: 'email' });
  }
  expect((await as(victim).get('/me')).json().email).toBe(victim.email);
  expect(await moveTo(colleague, 'eve@example.org')).toMatchObject({ email: 'eve@example.org' });
});

test('an account that was moved and moved back tells its owner, whatever its borrower did', async () => {
  const person = await make.delegate({ email: 'own@example.org' });
  async function moveAndSignIn(email) {
    await staff.patch(pathOf(person), { email });
    await as().post('/auth/request-code', { email });
    const [code] = mails
      .findLast(({ to, subject }) => to === email && subject.includes('code'))
      .text.match(/\d{6}/);
    return as((await as().post('/auth/verify', { email, code })).json());
  }
  const borrower = await moveAndSignIn('borrowed@example.org');
  await borrower.post('/inbox/seen', { ids: (await borrower.get('/inbox')).json().map(({ id }) => id) });

  const owner = await moveAndSignIn('own@example.org');
  expect((await owner.get('/inbox')).json()[0]).toMatchObject({
    seenAt: null,
    notice: {
      kind: 'emailChanged',
      staffName: 'Miriam Castell',
      from: 'borrowed@example.org',
      to: 'own@example.org',
    },
  });
});

test('a withdrawal signs the person out and takes their rights, which do not come back with them', async () => {
  const person = await make.delegate({ name: 'Owen Pryce', isStaff: true });
  const phone = await openSocket(url, person);
  const askForCode = async () => (await as().post('/auth/request-code', { email: person.email })).statusCode;

  await staff.patch(pathOf(person), { withdrawn: true });
  expect(await phone.closed).toBe(CLOSE_SIGNED_OUT);
  expect(await askForCode()).toBe(404);
  expect(await namesFor('group=withdrawn')).toEqual(['Owen Pryce']);
  expect((await staff.patch(pathOf(person), { isStaff: true })).json()).toMatchObject({
    withdrawn: true,
    isStaff: false,
  });

  expect((await staff.patch(pathOf(person), { withdrawn: false })).json().isStaff).toBe(false);
  expect(await askForCode()).toBe(200);
  expect((await as(person).get('/me')).statusCode).toBe(401);
  expect(await logOf('Owen Pryce')).toEqual(['registrationWithdrawn', 'rightsTaken', 'registrationRestored']);
});

test('search ignores accents, case and word order, and reads emails and badge numbers', async () => {
  await make.registrant({ name: 'Łukasz Wróbel', email: 'lw@example.org', badgeNumber: 'Z00471' });
  for (const words of ['wrobel LUKASZ', 'lw@example', 'Z00471']) {
    expect(await namesFor(`q=${encodeURIComponent(words)}`)).toEqual(['Łukasz Wróbel']);
  }
  expect(await namesFor('q=%25')).toEqual([]);
});

test('a long list comes in pages', async () => {
  await Promise.all(
    Array.from({ length: 55 }, (_, index) => make.registrant({ name: `Cadet ${index + 10}` })),
  );
  expect(await namesFor('q=cadet')).toHaveLength(50);
  expect(await namesFor('q=cadet&offset=53')).toEqual(['Cadet 63', 'Cadet 64']);
});

test('making someone a rep shows on their phone and in the directory', async () => {
  const [firm, person] = [
    await make.exhibitor(),
    await make.delegate({ name: 'Hana Takeda', discoverable: true }),
  ];
  const phone = await openSocket(url, person);
  await staff.patch(pathOf(person), { exhibitorId: firm.id });

  await vi.waitUntil(() => phone.frames.some(({ documents }) => documents?.includes('me')), 15_000);
  expect((await staff.get('/exhibitors')).json()[0].reps).toEqual([{ id: person.id, name: 'Hana Takeda' }]);
  expect(await namesFor(`exhibitorId=${firm.id}`)).toEqual(['Hana Takeda']);
  phone.close();
});

test('the last holder of console rights can neither give them up nor be withdrawn', async () => {
  for (const edit of [{ isStaff: false }, { withdrawn: true }]) {
    expect((await staff.patch(pathOf(organiser), edit)).json().code).toBe('last_staff');
  }
  expect(await namesFor('group=console')).toEqual(['Miriam Castell']);
});

test('when everyone gives up their rights at once, one keeps them', async () => {
  const colleagues = await Promise.all([1, 2, 3, 4].map(() => make.delegate()));
  for (const colleague of colleagues) await staff.patch(pathOf(colleague), { isStaff: true });

  const replies = await Promise.all(
    [organiser, ...colleagues].map((person) => as(person).patch(pathOf(person), { isStaff: false })),
  );
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 200, 200, 200, 409]);
  expect(await db('registrants').where({ isStaff: true })).toHaveLength(1);
});
