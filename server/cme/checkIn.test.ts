import { randomUUID } from 'node:crypto';
import { MAX_WRONG_CODES, WRONG_CODE_WINDOW } from '@brassard/domain/cme/checkIn';
import { toIso } from '@brassard/domain/time/clock';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startDoors } from '../../test/support/checkIns';
import { openSocket } from '../../test/support/socketClient';
import { at, startTestServer } from '../../test/support/testServer';

const server = await startTestServer();
const { as, make, db, clock } = server;
const { staff, workshop, scan } = await startDoors(server);
afterAll(server.stop);

let ada;
beforeEach(async () => {
  clock.set(at('10:00'));
  ada = await make.delegate();
});

const totalOf = async (person) => (await as(person).get('/cme')).json().totalHours;
const noticesOf = (person) => db('inboxItems').where({ delegateId: person.id }).pluck('notice');
const replaceCode = async ({ id, checkInCode }) =>
  (await staff.post(`/staff/workshops/${id}/code`, { leakedCode: checkInCode })).json();

test('a scan confirms the attendance, raises the total and tells the other phones', async () => {
  const door = await workshop({ title: 'Field ultrasound' });
  const phone = await openSocket(server.url, ada);
  const id = randomUUID();
  const attendance = (await scan(ada, door, { id })).json();

  expect(attendance).toMatchObject({
    id,
    delegateId: ada.id,
    sessionId: door.id,
    title: 'Field ultrasound',
    scannedAt: toIso(at('10:00')),
    status: 'confirmed',
    cmeHoursAwarded: 1.5,
    reason: null,
  });
  expect((await as(ada).get('/attendance')).json()).toEqual([attendance]);
  const { totalHours, days } = (await as(ada).get('/cme')).json();
  expect([totalHours, days.map(({ hours }) => hours)]).toEqual([1.5, [0, 1.5, 0, 0]]);
  await expect.poll(() => phone.frames.flatMap(({ documents }) => documents)).toContain('attendance');
  expect(await noticesOf(ada)).toEqual([]);

  phone.frames.length = 0;
  await db('sessions').where({ id: door.id }).update({ cmeHours: 2.25 });
  expect(await totalOf(ada)).toBe(2.25);
  await expect.poll(() => phone.frames.flatMap(({ documents }) => documents)).toContain('attendance');
  phone.close();
});

test.each([
  ['live', '09:45', -1, 'Too early'],
  ['live', '09:45', 0, null],
  ['live', '10:30', 0, null],
  ['live', '10:30', 1, 'Check-in window closed'],
  ['queued', '09:40', -1, 'Too early'],
  ['queued', '09:40', 0, null],
  ['queued', '10:35', 0, null],
  ['queued', '10:35', 1, 'Check-in window closed'],
])(
  'for a 10:00 workshop, a %s scan at %s and %i s has the reason %s',
  async (source, time, seconds, reason) => {
    const instant = at(time) + seconds * SECOND;
    clock.set(source === 'live' ? instant : at('18:00'));
    const reply = await scan(ada, await workshop(), { scannedAt: source === 'live' ? undefined : instant });
    expect(reply.json()).toMatchObject({ source, reason, status: reason ? 'rejected' : 'confirmed' });
    expect(await totalOf(ada)).toBe(reason ? 0 : 1.5);
  },
);

test('a scan time more than five minutes ahead is refused', async () => {
  const door = await workshop();
  const ahead = await scan(ada, door, { scannedAt: at('10:05') + SECOND });
  expect([ahead.statusCode, ahead.json().code]).toEqual([422, 'scan_in_future']);
  expect((await scan(ada, door, { scannedAt: at('10:05') })).json().status).toBe('confirmed');
});

test('200 scans at once, on two processes, for 24 seats confirm exactly 24', async () => {
  const second = await startTestServer({ DATABASE_URL: server.settings.DATABASE_URL });
  second.clock.set(clock.now());
  const scanners = [scan, (await startDoors(second)).scan];
  const door = await workshop({ capacity: 24 });
  const crowd = await Promise.all(Array.from({ length: 200 }, () => make.delegate()));

  const replies = await Promise.all(crowd.map((person, index) => scanners[index % 2](person, door)));
  await second.stop();
  const outcomes = replies.map((reply) => reply.json().reason ?? reply.json().status);
  expect(outcomes.filter((outcome) => outcome === 'confirmed')).toHaveLength(24);
  expect(outcomes.filter((outcome) => outcome === 'Full')).toHaveLength(176);
  expect((await staff.get(`/staff/workshops/${door.id}`)).json().confirmedCount).toBe(24);
});

test('one person’s scans at once count once, and the rest are "Already checked in"', async () => {
  const door = await workshop();
  const replies = await Promise.all(Array.from({ length: 8 }, () => scan(ada, door)));
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, ...Array(7).fill(409)]);
  clock.set(at('12:00'));
  expect((await scan(ada, door)).json()).toEqual({
    code: 'already_checked_in',
    message: 'Already checked in',
  });
  expect(await totalOf(ada)).toBe(1.5);
});

test('the same id gets the same answer, at once or after the door has opened', async () => {
  const door = await workshop({ start: at('11:00') });
  const id = randomUUID();
  const [first, twin] = await Promise.all([scan(ada, door, { id }), scan(ada, door, { id })]);
  expect(first.json().reason).toBe('Too early');
  expect(twin.json()).toEqual(first.json());

  clock.set(at('11:00'));
  const confirmed = (await scan(ada, door)).json();
  expect(confirmed.status).toBe('confirmed');
  expect((await scan(ada, door, { id })).json()).toEqual(first.json());
  expect((await as(ada).get('/attendance')).json()).toEqual([confirmed]);
  expect((await scan(await make.delegate(), door, { id })).json().code).toBe('conflict');
});

test('"Full" may be scanned again once a seat is free, but a rejection by staff may not', async () => {
  const door = await workshop({ capacity: 1 });
  const ben = await make.delegate();
  const { id } = (await scan(ada, door)).json();
  expect((await scan(ben, door)).json().reason).toBe('Full');

  await staff.post(`/staff/attendance/${id}/changes`, { id: randomUUID(), action: 'reject', reason: 'Left' });
  expect((await scan(ada, door)).json().code).toBe('rejected_by_staff');
  expect((await scan(ada, door, { id, scannedAt: at('10:00') })).json().reason).toBe(
    'Rejected by staff: Left',
  );
  expect((await scan(ben, door)).json().status).toBe('confirmed');
});

test('the inbox tells a queued scan’s result once, in the delegate’s language', async () => {
  const door = await workshop({ title: 'Triage' });
  const zoe = await make.delegate({ language: 'fr' });
  const late = { id: randomUUID(), scannedAt: at('11:00') };
  const wrong = { id: randomUUID(), scannedAt: at('11:00') };
  clock.set(at('12:00'));
  for (let round = 0; round < 2; round++) {
    await scan(zoe, door, late);
    await scan(ada, { checkInCode: 'AAAAAA' }, wrong);
  }
  expect(await noticesOf(zoe)).toMatchObject([
    { title: 'Triage', confirmed: false, reason: 'Émargement clos' },
  ]);
  expect(await noticesOf(ada)).toMatchObject([{ sessionId: null, reason: 'That is not one of our codes.' }]);
});

test.each(['10:29', '10:31'])(
  'a live scan that arrived at %s and got no answer counts once when it comes again as a queued one',
  async (arrival) => {
    const door = await workshop();
    const id = randomUUID();
    clock.set(at(arrival));
    await scan(ada, door, { id });
    clock.set(at('12:00'));
    for (let round = 0; round < 2; round++) {
      expect((await scan(ada, door, { id, scannedAt: at('10:29') })).json().status).toBe('confirmed');
    }
    expect(await totalOf(ada)).toBe(1.5);
    expect(await noticesOf(ada)).toMatchObject([{ confirmed: true, cmeHours: 1.5 }]);
  },
);

test('a scan is judged by the code in force when it was made', async () => {
  const leaked = await workshop();
  clock.set(at('10:10'));
  const fresh = await replaceCode(leaked);
  expect(fresh.checkInCode).not.toBe(leaked.checkInCode);
  expect((await replaceCode(leaked)).checkInCode).toBe(fresh.checkInCode);

  const rejection = async (door, scannedAt) =>
    (await scan(await make.delegate(), door, { scannedAt })).json().rejection;
  expect(await rejection(leaked)).toBe('codeReplaced');
  expect(await rejection(fresh)).toBeNull();
  expect(await rejection(leaked, at('10:10') - SECOND)).toBeNull();
  expect(await rejection(leaked, at('10:10'))).toBe('codeReplaced');
  expect(await rejection(fresh, at('10:06'))).toBeNull();
  expect(await rejection(fresh, at('10:00'))).toBe('codeReplaced');
});

test('a typed code ignores case and spaces, and a cancelled workshop takes nobody', async () => {
  const { checkInCode } = await workshop({ cancelled: true });
  const typed = ` ${checkInCode.slice(0, 3).toLowerCase()} ${checkInCode.slice(3)}`;
  expect((await scan(ada, { checkInCode: typed })).json().reason).toBe('Workshop cancelled');
});

test('a queued scan counts if it was made before the workshop was cancelled', async () => {
  const door = await workshop();
  clock.set(at('10:10'));
  await staff.patch(`/staff/sessions/${door.id}`, { cancelled: true });
  clock.set(at('10:20'));
  const rejection = async (scannedAt) => (await scan(ada, door, { scannedAt })).json().rejection;

  expect(await rejection(undefined)).toBe('cancelled');
  expect(await rejection(at('10:10'))).toBe('cancelled');
  expect(await rejection(at('10:10') - SECOND)).toBeNull();
});

test('wrong codes are limited by account, and the limit then stops a right guess too', async () => {
  const door = await workshop();
  for (let tries = 0; tries < MAX_WRONG_CODES; tries++) {
    expect((await scan(ada, { checkInCode: 'WRONG1' })).json().code).toBe('unknown_code');
  }
  clock.advance(MINUTE);
  const limited = await scan(ada, door);
  expect([limited.statusCode, limited.headers['retry-after']]).toEqual([429, '240']);
  expect((await scan(await make.delegate(), door)).json().status).toBe('confirmed');

  clock.advance(WRONG_CODE_WINDOW - MINUTE);
  expect((await scan(ada, door)).json().status).toBe('confirmed');
});

test('no reply to a delegate holds a door code', async () => {
  const door = await workshop();
  const replies = [await scan(ada, door, { scannedAt: at('10:00') })];
  for (const path of ['/sessions', '/attendance', '/cme', '/inbox', '/staff/workshops'])
    replies.push(await as(ada).get(path));
  for (const { body } of replies) expect(body).not.toContain(door.checkInCode);
});
