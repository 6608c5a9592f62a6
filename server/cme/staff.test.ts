import { randomUUID } from 'node:crypto';
import { readDoor } from '@brassard/domain/cme/doorCodes';
import Papa from 'papaparse';
import { readSheet } from 'read-excel-file/universal';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { startDoors } from '../../test/support/checkIns';
import { at, startTestServer } from '../../test/support/testServer';
import { cmeHoursByDay } from './totals';

const server = await startTestServer();
const { as, make, db, clock } = server;
const { staff, workshop, scan } = await startDoors(server);
afterAll(server.stop);
beforeEach(() => clock.set(at('10:00')));

const decide = ({ id }, action, reason, changeId = randomUUID()) =>
  staff.post(`/staff/attendance/${id}/changes`, { id: changeId, action, reason });
const add = (registrantId, door, id = randomUUID()) =>
  staff.post('/staff/attendance', { id, registrantId, sessionId: door.id, reason: 'Flat battery' });
const cmeOf = async (person) => (await as(person).get('/cme')).json();
const rowsOf = async (path) => Papa.parse((await staff.get(path)).body, { header: true }).data;

test('a session that becomes a workshop has one code, however many ask at once, and keeps it', async () => {
  const { id } = await make.session();
  const find = async () => (await staff.get('/staff/workshops')).json().find((one) => one.id === id);
  expect(await find()).toBeUndefined();

  await db('sessions').where({ id }).update({ isWorkshop: true });
  const [first, ...others] = await Promise.all([find(), find(), find()]);
  await db('sessions').where({ id }).update({ title: 'Renamed' });
  for (const { checkInCode } of [...others, await find()]) expect(checkInCode).toBe(first.checkInCode);
  expect(readDoor(first.doorLink)).toEqual({ sessionId: id, code: first.checkInCode });
});

test('reject and restore need a reason, and every change is kept with who and why', async () => {
  const ada = await make.delegate();
  const attendance = (await scan(ada, await workshop())).json();
  expect((await decide(attendance, 'reject', ' ')).statusCode).toBe(400);

  const rejectionId = randomUUID();
  await decide(attendance, 'reject', 'Left at the break', rejectionId);
  expect((await cmeOf(ada)).totalHours).toBe(0);
  await decide(attendance, 'restore', 'Wrong person');
  await decide(attendance, 'reject', 'Left at the break', rejectionId);
  expect((await cmeOf(ada)).totalHours).toBe(1.5);

  expect((await staff.get(`/staff/attendance/${attendance.id}/changes`)).json()).toMatchObject([
    { action: 'scan', rejection: null, staffName: null },
    { action: 'reject', rejection: 'byStaff', staffName: 'Sam Steward', reason: 'Left at the break' },
    { action: 'restore', rejection: null, staffName: 'Sam Steward', reason: 'Wrong person' },
  ]);
  expect(await db('inboxItems').where({ delegateId: ada.id })).toHaveLength(2);
});

test('restoring a try that a later scan replaced does not count the workshop twice', async () => {
  const ada = await make.delegate();
  const door = await workshop({ start: at('11:00') });
  const tooEarly = (await scan(ada, door)).json();
  clock.set(at('11:00'));
  await scan(ada, door);
  expect((await decide(tooEarly, 'restore', 'Was there')).json().status).toBe('confirmed');
  expect((await cmeOf(ada)).totalHours).toBe(1.5);
  expect((await staff.get(`/staff/workshops/${door.id}/attendance`)).json()).toHaveLength(1);
});

test('staff add someone without an account, after the window and past capacity, once', async () => {
  const door = await workshop({ capacity: 1 });
  await scan(await make.delegate(), door);
  const { id: walkIn } = await make.registrant();
  const id = randomUUID();
  clock.set(at('16:00'));

  const added = (await add(walkIn, door, id)).json();
  expect(added).toMatchObject({
    status: 'confirmed',
    source: 'staff',
    delegateId: null,
    cmeHoursAwarded: 1.5,
  });
  expect((await add(walkIn, door, id)).json()).toEqual(added);
  expect((await add(walkIn, door)).json().code).toBe('already_checked_in');
  await decide(added, 'reject', 'Mistake');
  expect((await add(walkIn, door)).json()).toEqual(added);
});

test('a badge shows whose it is and whether it still holds', async () => {
  const ada = await make.delegate({ name: 'Ada Sample', badgeNumber: 'D-20417' });
  const lookUp = async (number) => (await staff.get(`/staff/badge?number=${number}`)).json();
  expect(await lookUp('d-20417')).toMatchObject({
    name: 'Ada Sample',
    category: 'delegate',
    withdrawnAt: null,
  });
  expect((await lookUp('D-99999')).code).toBe('unknown_badge');

  await db('registrants').where({ id: ada.authUserId }).update({ withdrawnAt: db.fn.now() });
  expect((await lookUp('D-20417')).withdrawnAt).not.toBeNull();
  expect((await add(ada.authUserId, await workshop())).json().code).toBe('registration_withdrawn');
});

test.each([
  ['allowOverlap', 3.5, 3.5],
  ['reject', 1.5, 1.5],
])(
  'overlapping workshops are flagged and the later scan is certified, until %s',
  async (action, total, certified) => {
    const ada = await make.delegate();
    const first = (await scan(ada, await workshop({ title: 'First' }))).json();
    clock.set(at('10:30'));
    const later = (await scan(ada, await workshop({ start: at('10:30'), cmeHours: 2 }))).json();
    const flagged = async () =>
      (await staff.get('/staff/cme')).json().find((one) => one.id === ada.authUserId).hasOverlap;

    expect(later.overlapsWith).toEqual([{ id: first.id, title: 'First' }]);
    expect(await cmeOf(ada)).toMatchObject({ totalHours: 3.5, certificateHours: 2 });
    expect(await flagged()).toBe(true);

    await decide(later, action, 'Checked with the tutor');
    expect(await cmeOf(ada)).toMatchObject({ totalHours: total, certificateHours: certified });
    expect(await flagged()).toBe(false);
  },
);

test('the record outlives a deleted account, and its registration and workshop cannot be deleted', async () => {
  const ada = await make.delegate();
  const door = await workshop({ start: at('10:00', '2037-05-14') });
  clock.set(door.start);
  await scan(ada, door);
  await db('delegates').where({ id: ada.id }).delete();

  expect((await staff.get(`/staff/cme/${ada.authUserId}`)).json()).toMatchObject([{ cmeHoursAwarded: 1.5 }]);
  expect((await cmeHoursByDay(db)).at(-1)).toEqual({ day: '2037-05-14', hours: 1.5, attendances: 1 });
  await expect(db('registrants').where({ id: ada.authUserId }).delete()).rejects.toThrow(/foreign key/);
  await expect(db('sessions').where({ id: door.id }).delete()).rejects.toThrow(/foreign key/);
});

test('the exports open as UTF-8 in Excel, show late scans, and hold no formula', async () => {
  const ada = await make.delegate({ name: '=SUM(1,2)', organisation: 'Hôpital "Nord", 北京' });
  clock.set(at('14:00'));
  await scan(ada, await workshop({ title: '@Triage\n+drill' }), { scannedAt: at('10:05') });

  const { rawPayload, headers } = await staff.get('/staff/cme.csv');
  expect([...rawPayload.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(headers['x-brassard-size']).toBe(String(rawPayload.length));
  expect(headers['content-type']).toBe('text/csv; charset=utf-8');
  const hers = ({ email }) => email === ada.email;
  expect((await rowsOf('/staff/cme.csv')).find(hers)).toMatchObject({
    name: "'=SUM(1,2)",
    organisation: 'Hôpital "Nord", 北京',
    total_hours: '1.5',
    late_scans: '1',
  });
  expect((await rowsOf('/staff/attendance.csv')).find(hers)).toMatchObject({
    workshop: "'@Triage\n+drill",
    scanned_at: '2037-05-12 10:05',
    received_at: '2037-05-12 14:00',
    arrived_late: 'yes',
  });
});

test('the workbooks hold the same columns, with badge numbers and formulas as text and hours as numbers', async () => {
  const name = '=1+1 <b> & "Łukasz" 北京';
  await scan(await make.delegate({ name, badgeNumber: '00417' }), await workshop({ title: 'Bell\u0007' }));

  for (const file of ['cme', 'attendance']) {
    const [headings, ...rows] = await readSheet((await staff.get(`/staff/${file}.xlsx`)).rawPayload);
    const csv = await rowsOf(`/staff/${file}.csv`);
    expect([headings, rows.length]).toEqual([Object.keys(csv[0]), csv.length]);
    expect(rows.find((row) => row[0] === name)).toEqual(expect.arrayContaining(['00417', 1.5]));
  }
});
