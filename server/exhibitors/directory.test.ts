import { randomUUID } from 'node:crypto';
import { exhibitorSchema } from '@brassard/domain/exhibitors/schemas';
import { afterAll, describe, expect, test } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';
import { openAccount } from '../account/queries';

const { as, make, db, url, clock, stop } = await startTestServer();
afterAll(stop);
const visitor = await make.delegate();
const api = as(visitor);

/** The records that a phone would fetch after `change`. */
async function changedBy(change) {
  const { etag } = (await api.get('/exhibitors')).headers;
  await change();
  return (await api.get(`/exhibitors/changes?since=${encodeURIComponent(etag)}`)).json().changed;
}

test('a firm is served with exactly its public fields, and repeats its first booth', async () => {
  const hall = await make.hall('Hall 2');
  const booths = [
    { code: 'C12', hallId: hall.id },
    { code: 'D01', hallId: null },
  ];
  const [withBooths] = await changedBy(() => make.exhibitor({ booths }));
  const [without] = await changedBy(() => make.exhibitor());
  expect(exhibitorSchema.strict().parse(withBooths)).toMatchObject({
    boothCode: 'C12',
    hallId: hall.id,
    booths,
  });
  expect(without).toMatchObject({ boothCode: '', hallId: null, booths: [], reps: [], logoPath: null });
});

describe('the reps that phones hold', () => {
  const repsAfter = async (change) => (await changedBy(change)).map(({ reps }) => reps);

  test('follow a rep from the first sign-in to the deleted account', async () => {
    const firm = await make.exhibitor();
    const { id: registrantId } = await make.registrant({ name: 'Hana Takeda', exhibitorId: firm.id });
    const account = () => db('delegates').where({ registrantId });
    const only = (name) => [[{ id: expect.any(String), name }]];

    expect(await repsAfter(() => openAccount(db, registrantId, 'en', clock.now()))).toEqual(only(null));
    expect(await repsAfter(() => account().update({ name: 'Hana T.' }))).toEqual([]);
    expect(await repsAfter(() => account().update({ discoverable: true }))).toEqual(only('Hana T.'));
    expect(await repsAfter(() => account().update({ name: 'Hana Mori' }))).toEqual(only('Hana Mori'));
    expect(await repsAfter(() => account().update({ bio: 'New' }))).toEqual([]);
    expect(await repsAfter(() => account().update({ discoverable: false }))).toEqual(only(null));
    expect(await repsAfter(() => account().delete())).toEqual([[]]);
  });

  test('follow a registration that is linked, moved, withdrawn, restored and removed', async () => {
    const [first, second] = [await make.exhibitor({ name: 'A' }), await make.exhibitor({ name: 'B' })];
    const { id, authUserId } = await make.delegate({ name: 'Omar', discoverable: true });
    const registration = () => db('registrants').where({ id: authUserId });
    const omar = [{ id, name: 'Omar' }];

    expect(await repsAfter(() => registration().update({ exhibitorId: first.id }))).toEqual([omar]);
    expect(await repsAfter(() => registration().update({ exhibitorId: second.id }))).toEqual([[], omar]);
    expect(await repsAfter(() => registration().update({ withdrawnAt: new Date() }))).toEqual([[]]);
    expect(await repsAfter(() => registration().update({ withdrawnAt: null }))).toEqual([omar]);
    expect(await repsAfter(() => registration().delete())).toEqual([[]]);
  });
});

describe('a rep', async () => {
  const own = await make.exhibitor({ name: 'Own', categories: ['Imaging'] });
  const other = await make.exhibitor({ name: 'Other' });
  const rep = as(await make.delegate({ exhibitorId: own.id }));

  test('changes the texts that they name, and nothing else of the firm', async () => {
    const edit = { description: ' Ours ', website: 'own.example.org', name: 'Best', sponsorTier: 'platinum' };
    expect(await changedBy(() => rep.patch(`/exhibitors/${own.id}`, edit))).toMatchObject([
      {
        name: 'Own',
        sponsorTier: 'none',
        categories: ['Imaging'],
        description: 'Ours',
        website: 'https://own.example.org',
      },
    ]);
    expect((await rep.patch(`/exhibitors/${own.id}`, {})).statusCode).toBe(200);
  });

  test('is told why a website is refused', async () => {
    const reply = await rep.patch(`/exhibitors/${own.id}`, { website: 'javascript:alert(1)' });
    expect(reply.statusCode).toBe(400);
    expect(reply.json().message).toBe('website: Enter an address that starts with https:// or http://.');
  });

  test('can change no other booth, and a visitor none', async () => {
    const edit = { description: 'Not mine' };
    expect((await rep.patch(`/exhibitors/${other.id}`, edit)).json().code).toBe('not_your_booth');
    expect((await api.patch(`/exhibitors/${other.id}`, edit)).statusCode).toBe(403);
    expect(await db('exhibitors').where(edit)).toEqual([]);
  });

  test('learns nothing when someone saves the booth', async () => {
    const before = await rep.get('/exhibitors');
    await api.patch(`/visits/${own.id}`, { saved: true, note: 'Too dear' });
    expect((await rep.get('/exhibitors')).headers.etag).toBe(before.headers.etag);
    expect((await rep.get('/visits')).json()).toEqual([]);
  });
});

describe('a visit', () => {
  test('keeps the marks that a change does not name, and reaches the other phone', async () => {
    const delegate = await make.delegate();
    const { id } = await make.exhibitor({ name: 'Corvane' });
    const otherPhone = await openSocket(url, delegate);

    for (const change of [{ note: 'Ask about 40 °C ' }, { saved: true }, { saved: true }, {}]) {
      expect((await as(delegate).patch(`/visits/${id}`, change)).statusCode).toBe(200);
    }
    expect((await as(delegate).get('/visits')).json()).toEqual([
      { exhibitorId: id, exhibitorName: 'Corvane', saved: true, visited: false, note: 'Ask about 40 °C ' },
    ]);
    await expect.poll(() => otherPhone.frames.flatMap(({ documents }) => documents)).toContain('visits');

    await as(delegate).patch(`/visits/${id}`, { saved: false, note: '' });
    expect((await as(delegate).get('/visits')).json()).toEqual([]);
  });

  test('keeps its note when the firm is removed, until the delegate clears it', async () => {
    const mine = as(await make.delegate());
    const { id } = await make.exhibitor({ name: 'Gone Ltd' });
    await make.delegate({ exhibitorId: id });
    await mine.patch(`/visits/${id}`, { note: 'Quote promised' });
    await db('exhibitors').where({ id }).delete();

    expect((await mine.get('/visits')).json()).toMatchObject([
      { exhibitorName: 'Gone Ltd', note: 'Quote promised' },
    ]);
    await mine.patch(`/visits/${id}`, { note: '' });
    expect((await mine.get('/visits')).json()).toEqual([]);
  });

  test('is refused for a firm that never was, or with too long a note', async () => {
    const { id } = await make.exhibitor();
    expect((await api.patch(`/visits/${randomUUID()}`, { saved: true })).statusCode).toBe(404);
    expect((await api.patch(`/visits/${id}`, { note: 'x'.repeat(5001) })).statusCode).toBe(400);
  });
});
