import { expect, test } from 'vitest';
import { openImportDesk } from '../../../test/support/importDesk';
import { dateCell, workbook } from '../../../test/support/workbook';

const { send, read, preview } = await openImportDesk();
const timeCell = (hours) => ({ number: hours / 24, format: 'h:mm' });

test('dates are the venue’s wall time, whether in one cell or two', async () => {
  const rows = [
    ['Programme'],
    [],
    [null, 'Title', 'Date', 'Start', 'End', 'Workshop', 'CME'],
    [null, 'Triage', null, dateCell('2037-05-12T09:10', 'd/m/yy h:mm'), timeCell(10 + 1 / 3), true, 1.5],
    [
      null,
      'Night drill',
      dateCell('2037-05-12T00:00', 'd mmm'),
      timeCell(23),
      timeCell(0.5),
      false,
      { number: 1.25, format: '0.0' },
    ],
  ];
  expect(await read('sessions', workbook({ rows }))).toMatchObject([
    {
      start: '2037-05-12T07:10:00.000Z',
      end: '2037-05-12T08:20:00.000Z',
      is_workshop: 'yes',
      cme_hours: '1.5',
    },
    {
      start: '2037-05-12T21:00:00.000Z',
      end: '2037-05-12T22:30:00.000Z',
      is_workshop: 'no',
      cme_hours: '1.25',
    },
  ]);
});

test('a date without a time is not taken for midnight', async () => {
  const rows = [
    ['title', 'start', 'duration'],
    ['Triage', dateCell('2037-05-12T00:00', 'dd/mm/yyyy'), 60],
  ];
  expect((await preview('sessions', workbook({ rows }))).errors[0].message).toMatch(/no time of day/);
});

test('badge numbers keep the zeros that their format shows', async () => {
  const badges = ['00415', 416, { number: 417, format: '00000' }, { number: 418, format: '"D-"0000' }];
  const rows = [
    ['email', 'name', 'badge'],
    ...badges.map((badge, index) => [`${index}@example.org`, 'Li Wei', badge]),
  ];
  const people = await read('registrants', workbook({ rows }));
  expect(people.map(({ badge_number }) => badge_number)).toEqual(['00415', '416', '00417', 'D-0418']);
});

test('a cell merged down holds for each of its rows', async () => {
  const rows = [
    ['name', 'hall'],
    ['Halden', 'Hall 2'],
    ['Kestrel', null],
    ['Médica', null],
  ];
  const firms = await read('exhibitors', workbook({ rows, merges: ['B2:B3'] }));
  expect(firms.map(({ hall }) => hall)).toEqual(['Hall 2', 'Hall 2', '']);
});

test('a formula’s error is a problem on its row, not an empty cell', async () => {
  const rows = [
    ['name', 'booth'],
    ['Halden', { error: '#N/A' }],
  ];
  const { errors } = await preview('exhibitors', workbook({ rows, from: 7 }));
  expect(errors).toMatchObject([{ row: 8, column: 'booth', message: expect.stringContaining('formula') }]);
});

test('the visible sheet that fits is read, unless another is chosen', async () => {
  const file = workbook(
    { name: 'Read me', rows: [['Fill in the next sheet']] },
    { name: 'Last year', hidden: true, rows: [['name', 'booth', 'hall'], ['Gone']] },
    { name: 'Hall 1', rows: [['name', 'booth'], ['Halden']] },
    { name: 'Hall 2', rows: [['name', 'booth'], ['Kestrel']] },
  );
  expect(await preview('exhibitors', file)).toMatchObject({
    layout: { sheet: 'Hall 1', sheets: ['Read me', 'Hall 1', 'Hall 2'] },
    notes: [{ message: expect.stringContaining('“Hall 2” has a list too') }],
  });
  expect(await read('exhibitors', file, 'sheet=Hall 2')).toMatchObject([{ name: 'Kestrel' }]);
});

const vast = workbook({ rows: [['name'], ['a'.repeat(21 * 2 ** 20)]] });
const understated = Buffer.from(vast);
// The first part's unpacked size, in the archive's directory.
understated.writeUInt32LE(1000, understated.indexOf('PK\x01\x02') + 24);

test.each([
  ['unpacks to more than 20 MB', 'workbook_too_large', vast],
  ['understates its unpacked size', 'broken_workbook', understated],
  ['reaches far down', 'too_many_rows', workbook({ rows: [['name']], from: 900_000 })],
  ['is cut short', 'broken_workbook', workbook({ rows: [['name']] }).subarray(0, 300)],
])('a workbook that %s is refused as %s', async (_, code, file) => {
  expect((await send('exhibitors', file, { 'content-type': 'application/octet-stream' })).json().code).toBe(
    code,
  );
});
