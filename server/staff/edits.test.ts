import { randomUUID } from 'node:crypto';
import { toIso } from '@brassard/domain/time/clock';
import { afterAll, expect, test } from 'vitest';
import { at, startTestServer } from '../../test/support/testServer';

const { make, as, db, stop } = await startTestServer();
afterAll(stop);
const staff = as(await make.delegate({ name: 'Miriam Castell', isStaff: true }));

const noticesOf = (person) => db('inboxItems').where({ delegateId: person.id }).pluck('notice');
const logOf = async (subject) =>
  (await staff.get('/staff/log')).json().filter((entry) => entry.subject === subject);

async function starredSession(fields) {
  const [session, fan] = [await make.session({ start: at('10:00'), ...fields }), await make.delegate()];
  await make.star(fan, session);
  return { fan, path: `/staff/sessions/${session.id}` };
}

test('a move tells those who starred the session, once, and the log names both stages', async () => {
  const [from, to] = [await make.stage('Room 1.04'), await make.stage('Stage B')];
  const { fan, path } = await starredSession({ title: 'Surgery at sea', stageId: from.id });
  const bystander = await make.delegate();
  const move = { stageId: to.id, start: '2037-05-12T10:00:00+02:00' };

  expect((await staff.get(`${path}/stars`)).json()).toEqual({ count: 1 });
  expect((await staff.patch(path, move)).json().stageId).toBe(to.id);
  await staff.patch(path, move);

  expect(await noticesOf(fan)).toMatchObject([
    { before: { stageName: 'Room 1.04' }, after: { stageName: 'Stage B' } },
  ]);
  expect(await noticesOf(bystander)).toEqual([]);
  expect(await logOf('Surgery at sea')).toMatchObject([
    {
      action: 'sessionEdited',
      details: { changes: [{ field: 'stageId', from: 'Room 1.04', to: 'Stage B' }] },
    },
  ]);
});

test('edits to different fields both stay, and tell nobody', async () => {
  const { fan, path } = await starredSession();
  const edits = [
    { description: 'What is "new"? {a, b}' },
    { speakerNames: ['O’Neil, Jo', 'Léa'], cmeHours: 1.25 },
  ];
  await Promise.all(edits.map((edit) => staff.patch(path, edit)));

  expect((await staff.patch(path, {})).json()).toMatchObject({ ...edits[0], ...edits[1] });
  expect(await noticesOf(fan)).toEqual([]);
});

test('a cancelled session keeps its stars and can be restored', async () => {
  const { fan, path } = await starredSession({ title: 'Blast lung' });
  await staff.patch(path, { cancelled: true });
  expect(await noticesOf(fan)).toMatchObject([{ after: { cancelled: true } }]);
  await staff.patch(path, { cancelled: false });

  expect((await staff.get(`${path}/stars`)).json().count).toBe(1);
  expect(await logOf('Blast lung')).toMatchObject([
    { action: 'sessionRestored' },
    { action: 'sessionCancelled' },
  ]);
});

test.each([
  [{ end: toIso(at('10:00')) }, 400],
  [{ start: toIso(at('11:30')) }, 400],
  [{ cmeHours: 1.3 }, 400],
  [{ title: ' ' }, 400],
  [{ title: 'a\0b' }, 400],
  [{ stageId: '00000000-0000-4000-8000-000000000000' }, 409],
])('the edit %j is refused and changes nothing', async (edit, status) => {
  const { path } = await starredSession();
  const before = (await staff.patch(path, {})).json();
  expect((await staff.patch(path, { description: 'changed', ...edit })).statusCode).toBe(status);
  expect((await staff.patch(path, {})).json()).toEqual(before);
});

test('a session and a stage are each added once', async () => {
  const stage = { id: randomUUID(), name: 'Overflow room', hallId: null };
  const session = { ...(await make.session()), id: randomUUID(), title: 'Extra run', stageId: stage.id };
  for (let sending = 0; sending < 2; sending++) {
    expect((await staff.post('/staff/stages', stage)).json()).toMatchObject(stage);
    expect((await staff.post('/staff/sessions', session)).json().id).toBe(session.id);
  }
  expect([...(await logOf('Overflow room')), ...(await logOf('Extra run'))]).toHaveLength(2);
  const twin = { ...stage, id: randomUUID(), name: 'OVERFLOW ROOM' };
  expect((await staff.post('/staff/stages', twin)).json().code).toBe('stage_exists');
});

test('track colours, stage halls and texts reach delegates', async () => {
  const [track, stage, hall] = [
    await make.track('Evacuation'),
    await make.stage('Arena'),
    await make.hall('Hall 1'),
  ];
  await staff.patch(`/staff/tracks/${track.id}`, { colour: '#146C43' });
  await staff.patch(`/staff/stages/${stage.id}`, { hallId: hall.id });
  await staff.patch('/staff/texts', { helpText: 'Ask at the desk.' });
  await staff.patch('/staff/texts', { terms: 'Be kind.' });

  const delegate = as(await make.delegate());
  const { tracks, stages } = (await delegate.get('/congress')).json();
  expect(tracks).toMatchObject([{ colour: '#146C43' }]);
  expect(stages.find(({ id }) => id === stage.id).hallId).toBe(hall.id);
  expect((await delegate.get('/congress/texts')).json()).toMatchObject({
    helpText: 'Ask at the desk.',
    terms: 'Be kind.',
  });
  expect((await staff.patch(`/staff/tracks/${track.id}`, { colour: 'green' })).statusCode).toBe(400);
});

test('an exhibitor moves to another booth, in a hall that must exist', async () => {
  const [firm, hall] = [await make.exhibitor({ name: 'Halden' }), await make.hall('Hall 2')];
  const move = (hallId) =>
    staff.patch(`/staff/exhibitors/${firm.id}`, {
      booths: [
        { code: 'C12', hallId },
        { code: '', hallId: null },
      ],
    });

  expect((await move(randomUUID())).statusCode).toBe(404);
  expect((await move(hall.id)).json()).toMatchObject({ boothCode: 'C12', hallId: hall.id });
  await move(hall.id);
  expect(await logOf('Halden')).toMatchObject([
    { details: { changes: [{ from: [], to: ['C12 · Hall 2'] }] } },
  ]);
});

test('an announcement reaches every inbox once, also of someone who signs in later', async () => {
  const [present, withdrawn] = [await make.delegate(), await make.delegate()];
  await staff.patch(`/staff/registrants/${withdrawn.authUserId}`, { withdrawn: true });
  const draft = { title: 'Lunch has moved', body: 'It is on the terrace.' };
  const id = randomUUID();
  await Promise.all([1, 2].map(() => staff.post('/staff/announcements', { id, ...draft })));

  for (const person of [present, await make.delegate()]) {
    expect(await noticesOf(person)).toEqual([{ kind: 'announcement', ...draft }]);
  }
  expect(await noticesOf(withdrawn)).toEqual([]);
  expect((await staff.get('/staff/announcements')).json()).toMatchObject([
    { ...draft, staffName: 'Miriam Castell' },
  ]);
});

test('the log lists one staff member’s changes, newest first, page by page', async () => {
  const colleague = await make.delegate({ name: 'Pavel Horák', isStaff: true });
  const { path } = await starredSession();
  for (let draft = 1; draft <= 52; draft++) await as(colleague).patch(path, { title: `Draft ${draft}` });

  expect((await staff.get('/staff/log/authors')).json()).toContainEqual({
    id: colleague.authUserId,
    name: 'Pavel Horák',
  });
  const page = async (more = '') =>
    (await staff.get(`/staff/log?staffId=${colleague.authUserId}${more}`)).json();
  const first = await page();
  expect(await page('&q=DRAFT+17')).toMatchObject([{ subject: 'Draft 17' }]);
  expect(first[0].subject).toBe('Draft 52');
  expect(await page(`&before=${first.at(-1).id}`)).toMatchObject([
    { subject: 'Draft 2' },
    { subject: 'Draft 1' },
  ]);
});
