import { expect, test } from 'vitest';
import { openImportDesk } from '../../../test/support/importDesk';

const { db, make, as, staff, send, apply, preview, get } = await openImportDesk();

const load = (...lines) => apply('exhibitors', lines);
const firms = async () => (await get('/exhibitors')).sort((a, b) => a.name.localeCompare(b.name));

test('an exhibitor is known by its id, else by its name', async () => {
  await load('id,name', '1,Halden', ',Médica Sud');
  expect(
    await load('id,name', '1,Halden Haemostatics', ',MEDICA  SUD', '3,Halden Haemostatics'),
  ).toMatchObject({ created: 1, updated: 2 });
  expect((await load('name', 'Halden Haemostatics')).errors[0].message).toMatch(/several firms/);
  expect((await load('id,name', '1,Halden', '1,Kestrel')).errors).toMatchObject([{ row: 3, column: 'id' }]);
});

test('one that comes twice has two booths, and a code can be shared and used in several halls', async () => {
  const report = await load(
    'name,booth,hall,categories,country',
    'Halden,C12,Hall 2,Blood,NO',
    'Kestrel,C12,Hall 2,,',
    'Halden,C12,Hall 1,Trauma;Blood,SE',
  );
  expect(report).toMatchObject({ created: 2, errors: [], notes: [{ row: 4, column: 'country' }] });
  const [one, two] = (await get('/congress')).halls;
  expect(await firms()).toMatchObject([
    {
      boothCode: 'C12',
      hallId: two.id,
      booths: [{ hallId: two.id }, { hallId: one.id }],
      categories: ['Blood', 'Trauma'],
      country: 'NO',
    },
    { boothCode: 'C12', hallId: two.id },
  ]);
});

test('a bad row costs its firm no booth, and the firm’s rows download together', async () => {
  await load('name,booth,country', 'Halden,A1,NO', 'Halden,A2,NO');
  const file = ['name,booth,country', 'Halden,A1,NO', 'Halden,A2,Nowhere', 'Kestrel,B1,'];
  await load(...file);
  expect((await firms())[0].booths).toHaveLength(2);
  expect((await send('exhibitors/problems.csv', file)).body.match(/Halden|Kestrel/g)).toEqual([
    'Halden',
    'Halden',
  ]);
});

test('a file without halls changes only the codes', async () => {
  await load('name,booth,hall', 'Halden,A1,Hall 1', 'Halden,C1,hall 2');
  const [{ booths }] = await firms();
  expect(await load('name,booth,hall', 'Halden,A1,HALL 1', 'Halden,C1,Hall 2')).toMatchObject({
    unchanged: 1,
  });
  await load('name,booth', 'Halden,A2', 'Halden,C1');
  expect((await firms())[0].booths).toEqual([{ ...booths[0], code: 'A2' }, booths[1]]);
  await load('name,booth', 'Halden,C1');
  expect((await firms())[0].booths).toEqual([booths[1]]);
});

test('what a rep or staff edited stays, and so does a saved booth', async () => {
  await load('name,booth,description', 'Halden,C12,From the file');
  const [{ id }] = await firms();
  const rep = as(await make.delegate({ exhibitorId: id }));
  await rep.patch(`/exhibitors/${id}`, { description: 'Our own words' });
  await rep.patch(`/visits/${id}`, { saved: true });
  await staff.patch(`/staff/exhibitors/${id}`, { name: 'Halden AS' });

  const revised = ['name,booth,description', 'Halden,C14,From the file'];
  expect((await preview('exhibitors', revised)).records[0].kept).toMatchObject([
    { field: 'name' },
    { field: 'description' },
  ]);
  await load(...revised);
  expect(await firms()).toMatchObject([
    { id, name: 'Halden AS', boothCode: 'C14', description: 'Our own words' },
  ]);
  expect((await rep.get('/visits')).json()).toMatchObject([{ exhibitorId: id, saved: true }]);
});

const FILES = {
  registrants: ['email,name,exhibitor', 'hana@example.org,Hana,halden'],
  sessions: ['title,start,end,stage,hall', 'Triage,2037-05-12 09:00,10:00,Stage B,Hall 2'],
  exhibitors: ['name,booth,hall,description,sponsor_tier', 'Halden,C12,Hall 2,Dressings,none'],
  sponsors: ['name,sponsor_tier,description', 'HALDEN,gold,'],
};

test.each([
  'registrants sessions exhibitors sponsors',
  'sponsors exhibitors sessions registrants',
  'sessions registrants sponsors exhibitors',
  'exhibitors registrants sponsors sessions exhibitors registrants',
])('files can come in the order %s', async (order) => {
  for (const kind of order.split(' ')) await apply(kind, FILES[kind]);
  const { halls } = await get('/congress');
  const { exhibitorId: id } = await db('registrants').where({ name: 'Hana' }).first();
  expect(halls).toHaveLength(1);
  expect(await firms()).toMatchObject([
    { id, name: 'Halden', sponsorTier: 'gold', description: 'Dressings', hallId: halls[0].id },
  ]);
});

test('a rep’s unknown firm is pointed out every time, and is not put in the directory', async () => {
  await apply('registrants', FILES.registrants);
  expect((await apply('registrants', FILES.registrants)).notes).toMatchObject([{ row: 2, value: 'halden' }]);
  expect(await firms()).toEqual([]);
});

test('each kind of file removes only what it brought', async () => {
  await make.exhibitor({ name: 'By hand' });
  await load('name,booth', 'Both,A1', 'Exhibitor,A2', 'Stays,A3');
  await apply('sponsors', ['name,tier', 'Both,gold', 'Sponsor,silver', 'Stays,partner']);
  const summary = async () =>
    (await firms()).map((firm) => `${firm.name} ${firm.boothCode} ${firm.sponsorTier}`);

  await apply('exhibitors?removeMissing=true', ['name,booth', 'Stays,A3']);
  expect(await summary()).toEqual(['Both  gold', 'By hand  none', 'Sponsor  silver', 'Stays A3 partner']);
  await apply('sponsors?removeMissing=true', ['name,tier', 'Sponsor,silver']);
  expect(await summary()).toEqual(['By hand  none', 'Sponsor  silver', 'Stays A3 none']);
});

test('a wrong file costs a firm none of its reps, and leaves no hall behind', async () => {
  await load(...FILES.exhibitors);
  await apply('registrants', FILES.registrants);
  await apply('exhibitors?removeMissing=true', ['name,booth,hall', 'Last year’s firm,1,Old annex']);
  await apply('exhibitors?removeMissing=true', FILES.exhibitors);

  const { exhibitorId: id } = await db('registrants').where({ name: 'Hana' }).first();
  expect(await firms()).toMatchObject([{ id }]);
  expect((await get('/congress')).halls).toMatchObject([{ name: 'Hall 2' }]);
});
