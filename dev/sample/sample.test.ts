import { findClashes } from '@brassard/domain/agenda/clashes';
import { doorState } from '@brassard/domain/cme/checkIn';
import { toMillis } from '@brassard/domain/time/clock';
import { congressDays } from '@brassard/domain/time/days';
import { DAY, MINUTE } from '@brassard/domain/time/durations';
import { venueTime } from '@brassard/domain/time/venueTime';
import { expect, onTestFinished, test } from 'vitest';
import { connect } from '../../server/database/connect';
import { migrate } from '../../server/database/migrate';
import { createTestDatabase } from '../../test/support/database';
import { startTestServer } from '../../test/support/testServer';
import { sampleCalendar } from './calendar';
import { splitList, titles } from './content';
import story from './data/story.json';
import { sessionRows } from './importFiles';
import { loadSample } from './loadSample';
import { makeRoomForSample } from './makeRoom';

test.each(['2027-03-28', '2027-12-31'])(
  'at any minute of %s it is day 2, with a door open and a star to come',
  (day) => {
    const isWorkshop = (star) => titles.some(({ title, cme_hours }) => title === star.title && cme_hours);
    for (let now = Date.parse(day); now < Date.parse(day) + DAY; now += MINUTE - 1) {
      const { dates, at } = sampleCalendar(now);
      const today = story.stars.filter((star) => star.at.startsWith('2 '));
      const doors = today
        .filter(isWorkshop)
        .map((star) => doorState({ start: at(star.at), checkInWindowMin: 15 }, now));

      expect(congressDays(dates).indexOf(venueTime(dates.timeZone).programmeDay(now))).toBe(1);
      expect(doors).toContain('open');
      expect(toMillis(at(today.at(-1).at))).toBeGreaterThan(now);
    }
  },
);

test('no speaker is in two rooms at once', () => {
  const clashes = findClashes(sessionRows(sampleCalendar(Date.parse('2027-05-11'))));
  const shared = clashes.flatMap(({ first, second }) =>
    splitList(first.speakers).filter((name) => splitList(second.speakers).includes(name)),
  );
  expect(shared).toEqual([]);
});

async function ownDatabase() {
  const { url, drop } = await createTestDatabase();
  const db = connect(url);
  onTestFinished(() => db.destroy().then(drop));
  return { url, db };
}

test('the sample loads whole, and makes way for the next one', async () => {
  const database = await ownDatabase();
  expect(await makeRoomForSample(database.url)).toBe(true);
  const { url, db, clock, as, stop } = await startTestServer({ DATABASE_URL: database.url });
  const { delegate, newcomer, rep, staff } = await loadSample({ url, db, now: clock.now() });
  const read = async (person, path) => (await as(person).get(path)).json();

  const overview = await read(staff, '/staff/overview');
  expect(overview.counts).toMatchObject({ registrants: 300, sessions: 150, exhibitors: 84 });
  expect(Object.values(overview.done)).not.toContain(false);
  expect(
    Object.values({ ...overview.unplaced, ...overview.programmeFaults }).flatMap(({ examples }) => examples),
  ).toEqual([]);

  const exhibitors = await read(rep, '/exhibitors');
  expect(exhibitors.filter(({ logoPath }) => !logoPath)).toEqual([]);
  expect(new Set(exhibitors.map(({ sponsorTier }) => sponsorTier)).size).toBe(5);
  expect(await read(staff, `/staff/registrants?q=${newcomer.email}`)).toMatchObject([{ hasSignedIn: false }]);

  const starred = (await read(delegate, '/agenda')).map(({ sessionId }) => sessionId);
  const agenda = (await read(delegate, '/sessions')).filter(({ id }) => starred.includes(id));
  expect(findClashes(agenda)).toMatchObject([
    { second: { title: 'Tourniquet conversion lab' }, minutes: 30 },
  ]);
  const tied = (await read(delegate, '/matches')).filter(({ score }) => score === 85);
  expect(tied.map(({ person }) => person.name)).toEqual([
    'Antoine Chevalier',
    'Rafael Moura',
    'Paweł Dudek',
    'Hana Takeda',
    'Ifeoma Eze',
  ]);
  expect((await read(delegate, '/cme')).totalHours).toBe(4.5);
  expect((await read(delegate, '/threads')).filter(({ unreadCount }) => unreadCount)).toHaveLength(2);
  expect((await read(delegate, '/inbox')).filter(({ seenAt }) => !seenAt)).toMatchObject([
    { notice: { kind: 'sessionChanged' } },
  ]);
  await stop();

  expect(await makeRoomForSample(database.url)).toBe(true);
  expect(await database.db.schema.hasTable('congress')).toBe(false);
});

test.each([
  ['registrants', { email: 'real@example.org', name: 'A Walk-in', badgeNumber: '1' }],
  ['sessions', { title: 'Our own talk', start: '2037-05-12T10:00Z', end: '2037-05-12T11:00Z' }],
  ['exhibitors', { name: 'Our own firm' }],
])('a sample database is kept once it has other %s', async (table, row) => {
  const { url, db } = await ownDatabase();
  await makeRoomForSample(url);
  await migrate(db);
  await db(table).insert(row);
  expect(await makeRoomForSample(url)).toBe(false);
  expect(await db(table)).toHaveLength(1);
});

test('a database that something else filled is kept', async () => {
  const { url, db } = await ownDatabase();
  await db.raw('create table invoices (amount int)');
  expect(await makeRoomForSample(url)).toBe(false);
  expect(await db.schema.hasTable('invoices')).toBe(true);
});
