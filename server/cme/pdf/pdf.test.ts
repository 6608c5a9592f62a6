import { extractText } from 'unpdf';
import { afterAll, expect, test } from 'vitest';
import { startDoors } from '../../../test/support/checkIns';
import { at, startTestServer } from '../../../test/support/testServer';
import { runsOf } from './runs';

const server = await startTestServer();
const { as, make, db, clock } = server;
const { staff, workshop, scan } = await startDoors(server);
afterAll(server.stop);

const pagesOf = async ({ rawPayload }) => (await extractText(new Uint8Array(rawPayload))).text;
const certificateOf = async (person, headers) =>
  (await pagesOf(await as(person).get('/cme/certificate.pdf', undefined, headers))).join('\n');
const attend = (person, door) => scan(person, door, { scannedAt: door.start });

clock.set(at('20:00', '2037-05-14'));
await make.congress({ certificateWording: 'Recognised by the Sample College of Surgeons.' });
const ultrasound = await workshop({ title: 'Field ultrasound' });
const airway = await workshop({ title: 'Surgical airway', start: at('10:30'), cmeHours: 2.25 });

test('the door posters are one file, with a page for each workshop that takes place', async () => {
  await workshop({ title: 'Called off', cancelled: true });
  const pages = await pagesOf(await staff.get('/staff/door-posters.pdf'));
  expect(pages).toHaveLength(2);
  expect(pages[0]).toContain('Field ultrasound');
  expect(pages[0]).toContain('Check-in is open from 09:45 to 10:30');
  expect(pages[1].replaceAll(' ', '')).toContain(airway.checkInCode);
  expect(await pagesOf(await staff.get(`/staff/door-posters.pdf?sessionId=${airway.id}`))).toEqual([
    pages[1],
  ]);
});

test('the certificate lists the later of two overlapping scans, with the organiser’s wording', async () => {
  const ada = await make.delegate({ name: 'Ada Sample' });
  expect((await as(ada).get('/cme/certificate.pdf')).json().code).toBe('nothing_to_certify');
  await attend(ada, ultrasound);
  await attend(ada, airway);
  await db('delegates').where({ id: ada.id }).update({ name: 'Dr Ada Other' });

  const text = await certificateOf(ada);
  expect(text).toContain('12 May 2037 Surgical airway 2.25');
  expect(text).not.toContain('Field ultrasound');
  expect(text).toContain('Total CME hours 2.25');
  expect(text).toContain('Recognised by the Sample College of Surgeons.');
  expect(text).toMatch(/Dr Ada Other\sRegistered as Ada Sample/);
  expect(await certificateOf(ada, { 'accept-language': 'fr' })).toContain('Total des heures de FMC 2,25');
});

test.each(['Łukasz Nguyễn-Øst', 'Олена Їжакевич', 'Δημήτρης Παππάς', 'محمد الحسن', '王偉龙', '김민준'])(
  'the certificate prints the name %s',
  async (name) => {
    const person = await make.delegate({ name });
    await attend(person, ultrasound);
    const text = await certificateOf(person);
    for (const word of name.split(' ')) expect(text).toContain(word);
  },
);

test('PDF’s and the translator’s own marks stay text on a certificate and a poster', async () => {
  const marks = ')Tj\\ET/JS(x)<b>$&{{n}}$t(rules.email)';
  const ada = await make.delegate({ name: marks });
  await db('delegates').where({ id: ada.id }).update({ name: 'Ada' });
  const door = await workshop({ title: marks });
  await attend(ada, door);
  const text = await certificateOf(ada);
  expect(text).toContain(`Registered as ${marks}`);
  expect(text).toContain(`2037 ${marks}`);
  expect(
    (await pagesOf(await staff.get(`/staff/door-posters.pdf?sessionId=${door.id}`)))[0].replace(/\s/g, ''),
  ).toContain(marks);
});

test('a long record runs on to further pages and loses no workshop', async () => {
  const ada = await make.delegate();
  for (let hour = 0; hour < 24; hour++) {
    const start = at(`${String(hour).padStart(2, '0')}:00`, '2037-05-13');
    await attend(
      ada,
      await workshop({ title: `Drill ${'of some length '.repeat(8)}`, start, cmeHours: 0.25 }),
    );
  }
  const text = await certificateOf(ada);
  expect(text.match(/Drill/g)).toHaveLength(24);
  expect(text).toContain('Total CME hours 6');
  expect(text).toContain('Page 2 of');
});

test('mixed directions stand in reading order, with brackets and digits the right way round', () => {
  const fromLeft = (line, direction) => runsOf(line, 'regular', direction).map(({ text }) => text);
  expect(fromLeft('Dr سعد علي', 'ltr')).toEqual(['Dr ', 'علي', ' ', 'سعد']);
  expect(fromLeft('سعد (MD) ١٢', 'rtl')).toEqual(['١', '٢', ' ', '(', 'MD', ')', ' ', 'سعد']);
});
