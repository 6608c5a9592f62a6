import { describe, expect, test } from 'vitest';
import { openImportDesk } from '../../../test/support/importDesk';

const { send, read, preview } = await openImportDesk();

const LINES = [
  'email,name,organisation',
  'zoe@example.org,Zoé Martin,"Field Hospital, North; ""B"" wing"',
  'li@example.org,Li Wei,',
];
const CLEAN = LINES.join('\n');
const PEOPLE = [
  { email: 'zoe@example.org', name: 'Zoé Martin', organisation: 'Field Hospital, North; "B" wing' },
  { email: 'li@example.org', name: 'Li Wei', organisation: '' },
];
const separatedBy = (separator) => CLEAN.replace(/,(?! North)/g, separator);

test.each([
  ['commas', CLEAN],
  ['semicolons', separatedBy(';')],
  ['tabs', separatedBy('\t')],
  ['Windows line ends', LINES.join('\r\n')],
  ['old Mac line ends', LINES.join('\r')],
  ['mixed line ends', CLEAN.replace('\n', '\r\n')],
  ['a byte-order mark', `\uFEFF${CLEAN}`],
  ['a sep= line', `\uFEFFsep=;\r\n${separatedBy(';')}`],
  ['titles above the header', `Delegates, final, by name\nName:;Sample Congress\n\n${separatedBy(';')}`],
  ['blank rows', `${LINES.join('\n\n,,\n  \n')}\n\n`],
  ['a header on every page', [LINES[0], LINES[1], LINES[0], LINES[2]]],
  ['a row of totals', `${CLEAN}\nTotal,2,`],
  ['an extra column', LINES.map((line, index) => `${index ? 'none' : 'Diet'},${line}`)],
  ['a separator after each row of data', LINES.map((line, index) => (index ? `${line},` : line))],
  ['reordered columns', LINES.map((line) => line.replace(/^([^,]*),(.*)$/, '$2,$1'))],
  ['stray spaces', separatedBy(' , ').replace('Li Wei', 'Li\u00A0 Wei\u200B')],
  ['accents as separate characters', CLEAN.normalize('NFD')],
  ['addresses copied from a mail program', CLEAN.replace('li@example.org', 'Li Wei <LI@Example.org>')],
])('a file with %s reads as a clean one', async (_, file) => {
  expect(await read('registrants', file)).toEqual(PEOPLE);
});

test('semicolons between speakers are not taken for the separator', async () => {
  const file = [
    'title,start,end,speakers',
    'Triage,2037-05-12 09:00,10:00,A One;B Two;C Three;D Four;E Five;F Six',
  ];
  expect(await read('sessions', file)).toMatchObject([
    { speakers: 'A One; B Two; C Three; D Four; E Five; F Six' },
  ]);
});

test('a list of one column may have a title', async () => {
  expect(await read('exhibitors', ['Exhibitors', '', 'Company', 'Halden'])).toEqual([{ name: 'Halden' }]);
});

test('refunded orders and inactive sessions are left out, and the preview says so', async () => {
  const orders = [
    'Email,Name,Attendee Status',
    'a@example.org,Ada,Attending',
    'b@example.org,Bo,Not Attending',
  ];
  const talks = ['name,event_start,event_end,seats,active', 'A,2037-05-12 09:00,10:00,0,Y', 'B,,,0,N'];
  const leftOut = { created: 1, errors: [], notes: [{ row: 3 }] };
  expect([await preview('registrants', orders), await preview('sessions', talks)]).toMatchObject([
    leftOut,
    leftOut,
  ]);
});

describe('headings', () => {
  const TRIAGE = {
    title: 'Triage',
    start: '2037-05-13T12:00:00.000Z',
    end: '2037-05-13T13:30:00.000Z',
    stage: 'Sim Lab',
    track: 'Trauma',
  };

  test.each([
    [
      'Whova',
      '*Date,*Time Start,*Time End,Tracks (Optional),*Session Title,Room/Location',
      '05/13/2037,2:00 PM,3:30 PM,Trauma,Triage,Sim Lab',
    ],
    [
      'Sched',
      'name,active,event_start,event_end,event_type,venue',
      'Triage,Y,2037-05-13 14:00,2037-05-13 15:30,Trauma,Sim Lab',
    ],
    [
      'pretalx',
      'Proposal title,Track,Duration,Room,Start (date),Start (time)',
      'Triage,Trauma,90,Sim Lab,2037-05-13,14:00:00',
    ],
    [
      'a French',
      'Titre;Jour;Heure de début;Durée;Salle;Thème',
      'Triage;mercredi 13 mai;14h;1h30;Sim Lab;Trauma',
    ],
    [
      'a script’s',
      'TITLE,startTime,endTime,roomName,trackName',
      'Triage,2037-05-13T12:00:00.000Z,2037-05-13T13:30:00Z,Sim Lab,Trauma',
    ],
  ])('in %s style are understood', async (_, ...file) => {
    expect(await read('sessions', file)).toMatchObject([TRIAGE]);
  });

  test('in Eventbrite style are understood, and the preview says what each ticket becomes', async () => {
    const { records, notes } = await preview('registrants', [
      'Order #,Event Name,Buyer Email,First Name,Last Name,E-mail,Ticket Type,Attendee #,Company',
      '77,Sample Congress,office@example.org,Zoé,Martin,zoe@example.org,Three days,00417,Naval Institute',
      '78,Sample Congress,office@example.org,Li,Wei,li@example.org,Exhibitor Staff Pass,="00418",',
    ]);
    expect(records.map(({ values }) => values)).toEqual([
      {
        email: 'zoe@example.org',
        name: 'Zoé Martin',
        category: 'delegate',
        badge_number: '00417',
        organisation: 'Naval Institute',
      },
      {
        email: 'li@example.org',
        name: 'Li Wei',
        category: 'exhibitor',
        badge_number: '00418',
        organisation: '',
      },
    ]);
    expect(notes[0].message).toBe('Everyone with “Three days” gets a delegate’s badge.');
  });

  test('"Nom" beside "Prénom" is the family name, and a whole name is not doubled', async () => {
    const people = await read('registrants', [
      'Courriel;Prénom;Nom',
      'a@example.org;Zoé;Martin',
      'b@example.org;Li;Li Wei',
    ]);
    expect(people.map(({ name }) => name)).toEqual(['Zoé Martin', 'Li Wei']);
  });

  test('"Company" is the firm even beside a contact’s "Name", but not beside the template’s', async () => {
    const file = ['Name,Company,Booth Number', 'Hana Takeda,Halden,C12'];
    expect(await read('exhibitors', file)).toEqual([{ name: 'Halden', booth: 'C12' }]);
    expect(await read('exhibitors', ['name,Company', 'Halden,Parent Group'])).toEqual([{ name: 'Halden' }]);
  });

  test('that are unknown are refused with the layout, and can then be assigned', async () => {
    const file = ['Who,Reach at,Kind', 'Li Wei,li@example.org,Exhibitor'];
    const refusal = await send('registrants', file);
    expect(refusal.statusCode).toBe(422);
    expect(refusal.json()).toMatchObject({
      message: expect.stringContaining('email and name'),
      layout: { headerRow: 1, columns: [{ header: 'Who', sample: 'Li Wei', column: null }, {}, {}] },
    });
    expect(await read('registrants', file, 'columns=name,email,')).toEqual([
      { name: 'Li Wei', email: 'li@example.org' },
    ]);
  });
});

describe('a problem', () => {
  test('names the row that a spreadsheet shows, the heading, the value and the remedy', async () => {
    const file = [
      'sep=,',
      'Delegates',
      '',
      'E-mail,Name',
      'a@example.org,"Two',
      'lines"',
      '',
      'no address,Li Wei',
    ];
    expect((await preview('registrants', file)).errors).toEqual([
      {
        row: 6,
        column: 'E-mail',
        value: 'no address',
        message: '“no address” cannot be used. Enter an email address such as name@example.org.',
      },
    ]);
  });

  test('is worded in the reader’s language, and a value stays text', async () => {
    const reply = await send('exhibitors', ['name,country', 'Halden,$t(rules.email) {{row}}'], {
      'accept-language': 'fr',
    });
    expect(reply.json().errors[0].message).toMatch(
      /^«\s\$t\(rules.email\) \{\{row\}\}\s» ne désigne pas un pays/,
    );
  });

  test('is reported for a comma that shifts a row, even into an empty cell', async () => {
    const { errors, created } = await preview('exhibitors', [
      'name,booth,hall',
      'Halden, Inc.,C12,',
      'Kestrel,A01,',
    ]);
    expect(errors).toMatchObject([{ row: 2, column: 'D', message: expect.stringContaining('more cells') }]);
    expect(created).toBe(1);
  });
});

test.each([
  ['Windows-1252 text', Buffer.from(CLEAN, 'latin1'), 422, /not UTF-8.*CSV UTF-8/],
  ['UTF-16 text', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le'), 422, /not UTF-8/],
  ['an empty file', '', 422, /empty/],
  ['an unclosed quote', `${CLEAN}\nb@example.org,"Bo,\nc@example.org,Cy,`, 422, /Row 4 has a quotation mark/],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 422, /Save it as .xlsx/],
  ['100,001 rows', `email,name\n${'a,b\n'.repeat(100_001)}`, 413, /100,000 rows/],
  ['a million rows', `email,name\n${'a,b\n'.repeat(1_000_000)}`, 413, /100,000 rows/],
  ['more than 20 MB', Buffer.alloc(20 * 2 ** 20 + 1, 'a'), 413, /20 MB/],
])('%s is refused with the cause', async (_, file, status, message) => {
  const reply = await send('registrants', file);
  expect([reply.statusCode, reply.json().message]).toEqual([status, expect.stringMatching(message)]);
});

test('empty rows down to the end of a sheet do not count against the limit', async () => {
  expect(await read('registrants', CLEAN + '\n,,'.repeat(1_000_000))).toEqual(PEOPLE);
});

test('a cell of millions of quotation marks is only too long', async () => {
  const { errors } = await preview('registrants', `email,name\na@example.org, "${'""'.repeat(6_000_000)}"`);
  expect(errors).toMatchObject([{ column: 'name', message: expect.stringContaining('at most 120') }]);
});
