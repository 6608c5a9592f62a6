import { describe, expect, test } from 'vitest';
import { openImportDesk } from '../../../test/support/importDesk';

const { db, clock, make, as, staff, apply, preview } = await openImportDesk();

const list = (...rows) => ['name,email,badge_number', ...rows];
const load = (...rows) => apply('registrants', list(...rows));
const person = (name) => db('registrants').where({ name }).first();
const edit = async (name, change) => staff.patch(`/staff/registrants/${(await person(name)).id}`, change);
const canSignIn = async (email) => (await as().post('/auth/request-code', { email })).statusCode !== 404;

test('a registrant is known by email, and one that comes twice is a problem on the later row', async () => {
  await load('Ada,ada@example.org');
  expect(await load('Ada Sample, ADA@Example.org ', 'Ada,ada@example.org')).toMatchObject({
    created: 0,
    updated: 1,
    errors: [{ row: 3, column: 'email' }],
  });
  expect(await canSignIn('ada@example.org')).toBe(true);
});

test('the badge category "staff" gives no console rights', async () => {
  await apply('registrants', ['name,email,category', 'Ada,ada@example.org,staff']);
  expect(await person('Ada')).toMatchObject({ category: 'staff', isStaff: false });
});

describe('a changed email', () => {
  test('still matches its old row, even after a file has used the new one', async () => {
    await load('Ada,ada@example.org');
    await edit('Ada', { email: 'home@example.org' });
    expect((await preview('registrants', list('Ada,ada@example.org'))).records[0].kept).toMatchObject([
      { field: 'email' },
    ]);
    expect(await load('Ada,home@example.org')).toMatchObject({ unchanged: 1 });
    expect(await load('Ada Sample,ada@example.org')).toMatchObject({ created: 0, updated: 1 });
    expect((await person('Ada Sample')).email).toBe('home@example.org');
  });

  test('listed beside the old one makes no second person', async () => {
    await load('Ada,ada@example.org');
    await edit('Ada', { email: 'home@example.org' });
    expect(await load('Ada,home@example.org', 'Ada,ada@example.org')).toMatchObject({
      created: 0,
      errors: [{ row: 3 }],
    });
  });

  test('that went to someone else does not mix the two up', async () => {
    const rows = ['Ada,office@example.org', 'Bo,bo@example.org'];
    await load(...rows);
    await edit('Ada', { email: 'ada@example.org' });
    await edit('Bo', { email: 'office@example.org' });
    expect(await load(...rows)).toMatchObject({ unchanged: 2, errors: [] });
  });
});

describe('a badge number', () => {
  test('that is missing is made once and kept', async () => {
    await load('Ada,ada@example.org,', 'Bo,bo@example.org,１７');
    const { badgeNumber } = await person('Ada');
    expect(badgeNumber).toMatch(/^D-\d+$/);
    expect(await load('Ada,ada@example.org,', 'Bo,bo@example.org,')).toMatchObject({ unchanged: 2 });
    expect([await person('Ada'), await person('Bo')]).toMatchObject([{ badgeNumber }, { badgeNumber: '17' }]);
  });

  test('keeps its zeros when a spreadsheet has dropped them', async () => {
    await load('Ada,ada@example.org,00417');
    await load('Ada,ada@example.org,417');
    expect((await person('Ada')).badgeNumber).toBe('00417');
  });

  test('that comes twice is a problem on the later row', async () => {
    expect(await load('Ada,ada@example.org,1', 'Bo,bo@example.org,1')).toMatchObject({
      created: 1,
      errors: [{ row: 3, column: 'badge_number' }],
    });
  });

  test('can be swapped, or handed to someone new', async () => {
    await load('Ada,ada@example.org,1', 'Bo,bo@example.org,2');
    expect(await load('Ada,ada@example.org,2', 'Bo,bo@example.org,1')).toMatchObject({ updated: 2 });
    expect(await load('Cy,cy@example.org,2', 'Ada,ada@example.org,3')).toMatchObject({
      created: 1,
      updated: 1,
    });
  });

  test('cannot be taken from someone who keeps it, even through a chain of rows', async () => {
    await load('Ada,ada@example.org,1', 'Bo,bo@example.org,2');
    const { errors } = await load('Cy,cy@example.org,2', 'Bo,bo@example.org,1');
    expect(errors.map(({ message }) => message)).toEqual([
      expect.stringContaining('belongs to Bo'),
      expect.stringContaining('belongs to Ada'),
    ]);
  });
});

test('removal spares console holders and walk-ins, and a row brings its person back', async () => {
  await make.registrant({ name: 'Walk-in', email: 'walkin@example.org' });
  await load('Ada,ada@example.org', 'Bo,bo@example.org', 'Cy,cy@example.org', 'Walk-in,walkin@example.org');
  await edit('Cy', { isStaff: true });

  expect(await apply('registrants?removeMissing=true', list('Ada,ada@example.org'))).toMatchObject({
    removed: 1,
  });
  expect(await db('registrants').whereNotNull('withdrawnAt').pluck('name')).toEqual(['Bo']);
  expect(await canSignIn('bo@example.org')).toBe(false);

  await load('Bo,bo@example.org');
  expect(await canSignIn('bo@example.org')).toBe(true);
});

test('someone whom staff withdrew is not let back in by their row', async () => {
  await load('Ada,ada@example.org');
  await edit('Ada', { withdrawn: true });
  await load('Ada Sample,ada@example.org');
  expect(await canSignIn('ada@example.org')).toBe(false);
});

test('nor is someone whom an import removed, and staff then restored and withdrew', async () => {
  await load('Ada,ada@example.org');
  await apply('registrants?removeMissing=true', list('Bo,bo@example.org'));
  clock.advance(1000);
  await edit('Ada', { withdrawn: false });
  await edit('Ada', { withdrawn: true });
  await load('Ada,ada@example.org');
  expect(await canSignIn('ada@example.org')).toBe(false);
});
