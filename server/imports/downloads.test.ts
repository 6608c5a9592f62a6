import { IMPORT_KINDS, STANDARD_COLUMNS } from '@brassard/domain/imports/schemas';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openImportDesk } from '../../test/support/importDesk';

const { db, make, staff, send, apply, preview } = await openImportDesk();

const download = async (kind, what) => (await staff.get(`/staff/import/${kind}/${what}.csv`)).body;
const UNCHANGED = { created: 0, updated: 0, missing: 0, errors: [] };

test.each(IMPORT_KINDS)('every heading of the %s template is understood', async (kind) => {
  const { layout } = await preview(kind, await download(kind, 'template'));
  expect(layout.columns.map(({ column }) => column)).toEqual(STANDARD_COLUMNS[kind]);
});

test('an export imports back unchanged, and none of its cells is a formula', async () => {
  await make.congress({ firstDay: '2037-10-24', lastDay: '2037-10-25' });
  await apply('sessions', [
    'title,start,duration,track,stage,hall,speakers,workshop,cme,description',
    '=1+1,2037-10-25 02:30+01:00,60,Santé,Room 1,North,"Wei, Li; Zoé",x,"1,25","- One\n- ""Two"""',
    'Coffee,2037-10-24 10:00,30,,Room 1,South,,,,',
  ]);
  await apply('exhibitors', [
    'id,name,booth,hall',
    ',@Halden,A1,North',
    ',@Halden,,South',
    '7,Twin,B1,',
    '8,Twin,B2,',
  ]);
  await apply('sponsors', ['name,tier', '@Halden,gold', 'Kestrel,silver']);
  await apply('registrants', [
    'email,name,badge,country,exhibitor',
    'a@example.org,+Ada,007,Namibia,@Halden',
    'b@example.org,李伟,,,Awaited',
  ]);

  for (const [kind, unchanged] of Object.entries({
    sessions: 2,
    exhibitors: 4,
    sponsors: 2,
    registrants: 3,
  })) {
    const file = await download(kind, 'current');
    expect(file).not.toMatch(/(\r\n|,)"?[=+@-]/);
    expect(await apply(kind, file)).toMatchObject({ ...UNCHANGED, unchanged });
    expect(await download(kind, 'current')).toBe(file);
  }
});

test('whatever was typed in the app comes back from an export as the same', async () => {
  const piece = fc.constantFrom(...'a1é,;"\'=-\n\t #', '  ', 'e\u0301', '\u00A0', '\r\n', ', "', 'N/A');
  const typed = fc.string({ unit: piece, maxLength: 5 }).map((text) => text.trim());
  const firms = fc
    .sample(fc.tuple(typed, typed, typed), { seed: 8, numRuns: 500 })
    .map(([name, description, category]) => ({
      name: `${name}x`,
      description,
      categories: [`${category}x`],
    }));
  await db('exhibitors').insert(firms);
  const { records, errors } = await preview('exhibitors', await download('exhibitors', 'current'));
  expect([
    ...errors,
    ...records.filter(({ outcome }) => outcome !== 'unchanged').map(({ changes }) => changes),
  ]).toEqual([]);
});

test('problem rows download with their reasons, and import once mended', async () => {
  const file = ['Delegates', 'E-mail;Name;Diet', 'ada@example.org;Ada;', 'bo at example.org;Bo;vegan'];
  await apply('registrants', file);
  const { body } = await send('registrants/problems.csv', file);
  expect(body.trim().split('\r\n')).toEqual([
    'Original row,Problem,E-mail,Name,Diet',
    expect.stringMatching(/^4,E-mail: .*Enter an email address.*,bo at example.org,Bo,vegan$/),
  ]);
  expect(await apply('registrants', body.replaceAll(' at ', '@'))).toMatchObject({ created: 1, errors: [] });
});
