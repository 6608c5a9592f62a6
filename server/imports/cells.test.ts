import { describe, expect, test } from 'vitest';
import { openImportDesk } from '../../test/support/importDesk';

const { make, read, preview, send } = await openImportDesk();

/** A programme of one session for each row of cells. */
const programme = (headings, ...rows) => [
  `title;${headings}`,
  ...rows.map((cells, index) => `Talk ${index};${cells}`),
];
const problemOf = async (kind, file) =>
  (await preview(kind, file)).errors.map(({ column, message }) => `${column}: ${message}`).join();

describe('times', () => {
  test.each([
    ['start;end', '2037-05-12 14:00;2037-05-12 15:30'],
    ['start;end', '2037-05-12T21:30:00+09:30;2037-05-12T08:30:00-0500'],
    ['start;end', '2037-05-12 12:00 UTC;13:30'],
    ['start;end', '2037-05-12 14:00 CEST;15:30 CEST'],
    ['start;end', '2037/05/12 2 PM;3:30p.m.'],
    ['start;end', '12/05/2037 14:00;12/05/37 15:30'],
    ['start;end', '5/12/2037 2:00:00\u202FPM;5/12/2037 3:30 PM'],
    ['start;end', '12.05.2037 14.00;15.30'],
    ['start;end', '12 May 2037 14:00;12-May-37 15:30'],
    ['start;end', 'Tuesday, May 12th, 2037 at 2pm;May 12, 3.30 pm'],
    ['start;end', 'mar. 12 mai 2037 à 14h00;15 h 30'],
    ['start;end', '50172.583333;50172,645833'],
    ['start (UTC);end (UTC)', '2037-05-12 12:00;2037-05-12 13:30'],
    ['start;end;time zone', '2037-05-12 13:00;14:30;Europe/London'],
    ['date;start;end', '12.05.;1400;1530'],
    ['date;start;end', '20370512;1200Z;1330Z'],
    ['date;start;end', '2037-05-12 00:00:00;14:00;15:30'],
    ['day;start;end', 'Day 2;14:00;15:30'],
    ['day;start;end', 'Tuesday;14:00;15:30'],
    ['start date;start time;end date;end time', '12.05.37;14:00;12.05.37;15:30'],
    ['start date;end date', '2037-05-12 14:00;2037-05-12 15:30'],
    ['date;time', '12 May;14:00-15:30'],
    ['date;time', '12 May;2 – 3:30 PM'],
    ['date;time;duration', '12 May;14:00;90'],
    ['start;duration', '2037-05-12 14:00;01:30'],
    ['start;duration', '2037-05-12 14:00;1 hour 30 minutes'],
    ['start;duration (hours)', '2037-05-12 14:00;1,5'],
    ['start;end;duration', '2037-05-12 14:00;;90 min'],
  ])('%s as %s', async (headings, cells) => {
    expect(await read('sessions', programme(headings, cells))).toMatchObject([
      { start: '2037-05-12T12:00:00.000Z', end: '2037-05-12T13:30:00.000Z' },
    ]);
  });

  test.each([
    ['23:00;00:30', '2037-05-14T22:30:00.000Z'],
    ['10 PM;12 AM', '2037-05-14T22:00:00.000Z'],
    ['09:00;00:00', '2037-05-14T22:00:00.000Z'],
    ['noon;24:00', '2037-05-14T22:00:00.000Z'],
  ])('%s runs to the next day, even on the last', async (cells, end) => {
    expect(await read('sessions', programme('date;start;end', `2037-05-14;${cells}`))).toMatchObject([
      { end },
    ]);
  });

  test.each([
    ['start;end', '2037-05-12 14:00;09:00', /end: 09:00 is not after the start/],
    ['start;end', '2037-05-12 11:00;1:00', /end: 1:00 is not after the start/],
    ['start;end', '2037-06-12 14:00;15:00', /start: .* outside the congress, 11–14 May 2037/],
    ['start;end', '2037-05-12 14:00;2038-05-12 15:00', /end: .* outside the congress/],
    ['start;end', '2037-02-30 14:00;15:00', /not a day in the calendar/],
    ['start;end', '2037-05-12;2037-05-13', /no time of day/],
    ['start;end', '14:00;15:00', /which day/],
    ['start;end', 'after lunch;15:00', /cannot be read/],
    ['start;end', '2037-05-12 25:00;26:00', /cannot be read/],
    ['start;end', '2037-05-12 14:00 EST;15:00', /zone “EST”/],
    ['start;end', '2037-05-12 14:00;', /end: This cell is empty/],
    ['date;time', '12 May;14:00', /has no end/],
    ['date;start;duration', '12 May;09:00-10:00;60', /cannot be read/],
    ['start;duration', '2037-05-12 14:00;1.5', /hours or minutes/],
  ])('%s as %s is a problem', async (headings, cells, message) => {
    expect(await problemOf('sessions', programme(headings, cells))).toMatch(message);
  });

  test('a start in the small hours is pointed out', async () => {
    const { notes } = await preview('sessions', programme('start;end', '2037-05-12 2:00;3:00'));
    expect(notes[0].message).toMatch(/02:00 at night/);
  });

  test('the order of day and month is decided once, and never guessed', async () => {
    await make.congress({ firstDay: '2037-05-06', lastDay: '2037-06-05' });
    const either = programme('start;end', '05/06/2037 14:00;15:00');
    const [may, june] = ['2037-05-06T12:00:00.000Z', '2037-06-05T12:00:00.000Z'];

    expect(await problemOf('sessions', either)).toMatch(/both day first and month first/);
    expect((await read('sessions', either, 'dateOrder=monthFirst'))[0].start).toBe(may);
    expect((await read('sessions', [...either, 'Other;05/20/2037 14:00;15:00']))[0].start).toBe(may);
    expect((await read('sessions', [...either, 'Other;20/05/2037 14:00;15:00']))[0].start).toBe(june);
  });

  test('a date written the other way round from the rest is a problem', async () => {
    const file = programme('date;time', '12/05/2037;9h-10h', '13/05/2037;9h-10h', '05/14/2037;9h-10h');
    expect((await preview('sessions', file)).errors).toMatchObject([
      { row: 4, message: expect.stringContaining('day first') },
    ]);
  });

  test('a time that a clock change skips or repeats needs an offset', async () => {
    await make.congress({ firstDay: '2037-03-28', lastDay: '2037-03-29' });
    expect(await problemOf('sessions', programme('start;end', '2037-03-29 02:30;04:00'))).toMatch(
      /clock change skips/,
    );

    await make.congress({ firstDay: '2037-10-24', lastDay: '2037-10-25' });
    expect(await problemOf('sessions', programme('start;end', '2037-10-25 02:30;04:00'))).toMatch(
      /twice.*\+02:00.*\+01:00/,
    );
    expect(await read('sessions', programme('start;end', '2037-10-25 02:30+02:00;04:00'))).toMatchObject([
      { start: '2037-10-25T00:30:00.000Z', end: '2037-10-25T03:00:00.000Z' },
    ]);
  });

  test('cannot be read before the congress has its days and zone', async () => {
    await make.congress({ firstDay: null, lastDay: null });
    expect((await send('sessions', programme('start;end'))).json().code).toBe('congress_not_set_up');
  });
});

const sessionWith = (heading, cell) => programme(`start;end;${heading}`, `2037-05-12 14:00;15:00;${cell}`);

test.each([
  ...['1,5', '1.50', '1.5 h', '1:30', '1.5 credits'].map((cell) => ['cme_hours', cell, '1.5']),
  ...['yes', 'Y', 'TRUE', '1', 'x', 'Oui', '✓'].map((cell) => ['is_workshop', cell, 'yes']),
  ...['no', 'N', 'FALSE', '0', '-', ''].map((cell) => ['is_workshop', cell, 'no']),
  ...['1200', '1,200', '1.200', '1 200', '1200.0'].map((cell) => ['capacity', cell, '1200']),
])('%s "%s" is %s', async (column, cell, value) => {
  expect(await read('sessions', sessionWith(column, cell))).toMatchObject([{ [column]: value }]);
});

test.each([
  ['cme_hours', '1.3', /Use 1.25 or 1.5/],
  ['cme_hours', '9', /8 or less/],
  ['cme_hours', 'some', /not a number/],
  ['capacity', '12.5', /not a whole number/],
  ['capacity', '0', /let nobody in/],
  ['is_workshop', 'maybe', /neither yes nor no/],
  ['id', '1.23457E+11', /shortened this number/],
  ['track', '#REF!', /formula/],
  ['track', 'Trauma\0', /control characters/],
])('%s %j is a problem', async (column, cell, message) => {
  expect(await problemOf('sessions', sessionWith(column, cell))).toMatch(message);
});

test('countries are read by name or code', async () => {
  const countries = {
    NO: ['Norway', 'no', 'NOR', 'Norvège', 'Norge'],
    GB: ['UK', 'United Kingdom', 'Scotland'],
    US: ['U.S.A.', 'États-Unis'],
    KR: ['Korea, Republic of', 'South Korea'],
    CI: ['Côte d’Ivoire', 'Ivory Coast'],
    NA: ['NA', 'Namibia'],
    LC: ['St. Lucia'],
    LA: ['Laos'],
    MD: ['Moldova'],
  };
  const file = [
    'name;country',
    ...Object.values(countries)
      .flat()
      .map((name, index) => `Firm ${index};${name}`),
  ];
  const codes = Object.entries(countries).flatMap(([code, names]) => names.map(() => code));
  expect((await read('exhibitors', file)).map(({ country }) => country)).toEqual(codes);
});

test.each(['Congo', 'Korea', 'ZZ'])('%s is not one country', async (name) => {
  expect(await problemOf('exhibitors', ['name,country', `Halden,${name}`])).toMatch(
    /does not name one country/,
  );
});

test('tiers and websites are read as people write them', async () => {
  const { records, errors } = await preview('sponsors', [
    'Sponsor,Level,URL',
    'Halden,GOLD Partner,www.example.org',
    'Kestrel,Partner,',
    'Médica,Bronze,',
    'Norda,Silver,javascript:alert(1)',
  ]);
  expect(records.map(({ values }) => values)).toMatchObject([
    { sponsor_tier: 'gold', website: 'https://www.example.org' },
    { sponsor_tier: 'partner' },
  ]);
  expect(errors).toMatchObject([
    { row: 4, column: 'Level' },
    { row: 5, column: 'URL' },
  ]);
});
