import { gunzipSync } from 'node:zlib';
import { DAY } from '@brassard/domain/time/durations';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { path, pavilion, rect } from '../../test/support/drawings';
import { starVenue } from '../../test/support/starVenue';
import { at, startTestServer } from '../../test/support/testServer';
import { buildInThread } from './buildInThread';
import { readLinks, readUnlinked, saveLinksByName } from './links';

const { db, make, as, clock, stop } = await startTestServer();
const staff = as(await make.delegate({ isStaff: true }));
const delegate = as(await make.delegate());
afterAll(stop);

beforeEach(async () => {
  clock.set(at('09:00'));
  await db('venue').update({ version: null, decidedAt: null });
  for (const table of ['boothLinks', 'exhibitors', 'stages', 'halls', 'staffLog']) await db(table).delete();
});

const upload = async (drawings, headers) =>
  (await staff.post('/staff/venue/drafts', { drawings }, headers)).json();
const publish = ({ version }) => staff.post('/staff/venue/publish', { version });
const state = async () => (await delegate.get('/venue')).json();
const halls = async () => (await delegate.get('/congress')).json().halls;

test('the bundled plan is provisional until staff confirm it, which they can do twice', async () => {
  await make.hall('room 1-04');
  expect(await state()).toMatchObject({ version: null, provisional: true });
  expect((await delegate.post('/staff/venue/confirm')).statusCode).toBe(403);
  await staff.post('/staff/venue/confirm');
  await staff.post('/staff/venue/confirm');
  expect(await state()).toMatchObject({ version: null, provisional: false });
  expect(await halls()).toMatchObject([{ level: 1, floorPlanNodeId: 'hall:room1.04' }]);
  expect(await db('staffLog').pluck('action')).toEqual(['venueConfirmed']);
});

test('a venue with 1,000 booths reaches delegates only once it is published', async () => {
  const wing = await make.hall('EAST WING');
  const draft = await upload(starVenue());
  expect(draft.problems).toEqual([]);
  expect(await state()).toMatchObject({ version: null, provisional: true });

  await publish(draft);
  expect(await state()).toMatchObject({ version: draft.version, provisional: false });
  const plan = (await delegate.get(`/venue/${draft.version}/plan`)).json();
  expect(plan.places.filter(({ kind }) => kind === 'booth')).toHaveLength(1000);
  const models = await delegate.get(`/venue/${draft.version}/models`, undefined, {
    'accept-encoding': 'gzip',
  });
  expect(JSON.parse(gunzipSync(models.rawPayload))).toHaveLength(2);
  expect((await readLinks(db)).links.booth({ code: 'h25', hallId: wing.id }).parentId).toBe('hall:eastwing');
});

test('the same drawings give the same version', async () => {
  expect(await upload([pavilion()])).toEqual(await upload([pavilion()]));
});

test('problems name the file and the shape, in the caller’s language', async () => {
  const drawings = [pavilion({ Booths: rect('Z9', 30, 13, 4, 4) })];
  const message = 'The walkway “Main aisle” runs through “Z9”. Lead it round, or leave a gap.';
  expect(await upload(drawings)).toEqual({
    version: null,
    problems: [{ file: 'level-0.svg', code: 'blockedWalkway', message }],
  });
  expect((await upload(drawings, { 'accept-language': 'fr' })).problems[0].message).toMatch(
    /Main aisle.+traverse.+Z9/,
  );
});

test('uploads past the limits are refused', async () => {
  expect(await upload([])).toMatchObject({ code: 'invalid_request' });
  expect(await upload(Array(13).fill(pavilion()))).toMatchObject({ code: 'invalid_request' });
  expect(await upload([{ name: 'level-0.svg', svg: ' '.repeat(21 * 2 ** 20) }])).toMatchObject({
    code: 'too_large',
  });
});

test('a drawing that would take too long is stopped, and requests are answered meanwhile', async () => {
  const tangle = Array.from({ length: 9000 }, (_, line) =>
    path('', `M0 ${line / 5} L1800 ${1800 - line / 7}`),
  );
  const build = buildInThread([pavilion({ Walkways: tangle })], 1).catch(({ code }) => code);
  expect(await Promise.race([build, state()])).toMatchObject({ provisional: true });
  expect(await build).toBe('too_intricate');
});

test('old drafts are cleared away, but never the published plan', async () => {
  const [published, forgotten] = [await upload([pavilion()]), await upload([pavilion({ Booths: [] })])];
  await publish(published);
  clock.advance(8 * DAY);
  await upload([pavilion({ Halls: [] })]);
  expect((await publish(forgotten)).json()).toMatchObject({ code: 'plan_gone' });
  expect((await delegate.get(`/venue/${published.version}/plan`)).statusCode).toBe(200);
});

test('a renamed hall keeps its link and its booths, through a revised plan too', async () => {
  const hall = await make.hall('Pavilion');
  await make.exhibitor({ booths: [{ code: 'P1', hallId: hall.id }] });
  await publish(await upload([pavilion()]));
  await db('halls').update({ name: 'Nightingale Hall' });
  await saveLinksByName(db);
  await publish(await upload([pavilion({ Booths: rect('P1', 50, 17, 4, 4) })]));
  expect(await readUnlinked(db)).toEqual({ halls: [], stages: [], booths: [] });
});

test('staff link what has no shape of its name, and can take a link away', async () => {
  const [hall, stage] = [await make.hall('Plenary'), await make.stage('Demo corner')];
  const booth = { code: 'Z9', hallId: hall.id };
  await make.exhibitor({ booths: [booth] });
  const unlinked = await readUnlinked(db);
  expect(unlinked).toMatchObject({
    halls: [{ id: hall.id }],
    stages: [{ id: stage.id }],
    booths: [{ name: 'Z9' }],
  });

  const linkAll = async (placeId) => {
    await staff.put(`/staff/venue/halls/${hall.id}`, { placeId });
    await staff.put(`/staff/venue/stages/${stage.id}`, { placeId });
    return staff.put('/staff/venue/booths', { ...booth, placeId });
  };
  expect((await linkAll('hall:nowhere')).json()).toMatchObject({ code: 'place_gone' });
  await linkAll('hall:auditorium');
  expect(await readUnlinked(db)).toEqual({ halls: [], stages: [], booths: [] });
  await linkAll(null);
  expect(await readUnlinked(db)).toEqual(unlinked);
});
