import { randomUUID } from 'node:crypto';
import { toIso } from '@brassard/domain/time/clock';
import { describe, expect, test } from 'vitest';
import { openImportDesk } from '../../../test/support/importDesk';
import { at } from '../../../test/support/testServer';

const { make, as, staff, apply, preview, get } = await openImportDesk();

/** Each row starts with its title and its times on the second day. */
const programme = (headings, ...rows) => [
  `date,title,time,${headings}`,
  ...rows.map((row) => `12 May,${row}`),
];
const load = (...file) => apply('sessions', programme(...file));
const sessions = () => get('/sessions');
const names = async (list) => (await get('/congress'))[list].map(({ name }) => name);

describe('a session is known', () => {
  test('by an id that a later file adds, which is worth applying though nothing changes', async () => {
    await load('track', 'Triage,9h-10h,Trauma');
    const withIds = programme('id', 'Triage,9h-10h,T1');
    expect(await preview('sessions', withIds)).toMatchObject({ updated: 0, unchanged: 1, remembered: 1 });
    await apply('sessions', withIds);
    expect(await preview('sessions', withIds)).toMatchObject({ unchanged: 1, remembered: 0 });
    expect(await load('id', 'Mass triage,11h-12h,T1')).toMatchObject({ created: 0, updated: 1 });
  });

  test('by its id, whatever else changes', async () => {
    await load('id', 'Triage,9h-10h,007');
    const [{ id }] = await sessions();
    expect(await load('id', 'Mass triage,11h-12h,007')).toMatchObject({ created: 0, updated: 1 });
    expect(await load('id', 'Triage drill,13h-14h,7')).toMatchObject({ created: 0, updated: 1 });
    expect(await sessions()).toMatchObject([{ id, title: 'Triage drill', start: toIso(at('13:00')) }]);
    expect(await load('id', 'Triage drill,13h-14h,8')).toMatchObject({ created: 1 });
  });

  test('without one by title and start, else by a title that is unique on both sides', async () => {
    await load('stage', 'Lab,9h-10h,A', 'Lab,14h-15h,A', 'Keynote,11h-12h,A');
    expect(await load('stage', 'LAB,9h-10h,B', 'Lab,16h-17h,A', 'Keynote,12h-13h,A')).toMatchObject({
      created: 1,
      updated: 2,
      missing: 1,
    });
  });

  test('when a file gains or loses its id column', async () => {
    await load('stage', 'Triage,9h-10h,A');
    expect(await load('id', 'Triage,9h-10h,S1')).toMatchObject({ unchanged: 1 });
    expect(await load('id', 'Drill,10h-11h,S1')).toMatchObject({ updated: 1 });
    expect(await load('stage', 'Drill,10h-11h,A')).toMatchObject({ unchanged: 1 });
  });

  test('apart from its twin in another room, in whichever order they come', async () => {
    await load('stage', 'Coffee,9h-10h,A', 'Coffee,9h-10h,B');
    expect(await load('stage', 'Coffee,9h-10h,B', 'Coffee,9h-10h,A', 'Coffee,9h-10h,A')).toMatchObject({
      unchanged: 2,
      errors: [{ row: 4 }],
    });
  });
});

test('an id that comes twice is a problem on the later row, and the good rows go in', async () => {
  const { errors } = await load('id', 'Triage,9h-10h,S1', 'Burns,10h-11h,S1', 'Blood,11h-12h,S2');
  expect(errors).toMatchObject([{ row: 3, column: 'id', message: expect.stringContaining('row 2') }]);
  expect(await sessions()).toMatchObject([
    { title: 'Triage', trackId: null, stageId: null },
    { title: 'Blood' },
  ]);
});

test('stars, attendances, door codes and the columns that a file lacks survive', async () => {
  await load('workshop,cme,series,speakers', 'Triage,9h-10h,yes,1.5,T,Li Wei;Zoé Martin');
  const [{ id, checkInCode }] = await get('/staff/workshops');
  const delegate = as(await make.delegate());
  await delegate.put(`/agenda/${id}`);
  await delegate.post('/attendance', { id: randomUUID(), code: checkInCode });

  await load('capacity', 'Triage,9h-11h,24');
  expect(await get('/staff/workshops')).toMatchObject([
    { id, checkInCode, capacity: 24, cmeHours: 1.5, series: 'T', speakerNames: ['Li Wei', 'Zoé Martin'] },
  ]);
  expect((await delegate.get('/agenda')).json()).toMatchObject([{ sessionId: id }]);
  expect((await delegate.get('/cme')).json().totalHours).toBe(1.5);
});

describe('an edit made in the app', () => {
  async function editAfterImport(edit) {
    await load('capacity', 'Triage,9h-10h,24');
    await staff.patch(`/staff/sessions/${(await sessions())[0].id}`, edit);
  }

  test('stays until its cell changes, and the preview says so', async () => {
    await editAfterImport({ title: 'Triage drill', capacity: 30 });
    const [record] = (await preview('sessions', programme('capacity', 'Triage,9h-10h,'))).records;
    expect(record.kept).toEqual([{ field: 'title', inApp: 'Triage drill', inFile: 'Triage' }]);
    expect(record.changes).toEqual([{ field: 'capacity', inApp: '30', inFile: '' }]);

    await load('capacity', 'Triage,9h-11h,24');
    expect(await sessions()).toMatchObject([
      { title: 'Triage drill', capacity: 30, end: toIso(at('11:00')) },
    ]);
  });

  test('to both times gives way whole when the file changes one', async () => {
    await editAfterImport({ start: toIso(at('07:00')), end: toIso(at('08:00')) });
    await load('capacity', 'Triage,9h-11h,24');
    expect(await sessions()).toMatchObject([{ start: toIso(at('09:00')), end: toIso(at('11:00')) }]);
  });

  test('that cancels a session is not undone by its row', async () => {
    await editAfterImport({ cancelled: true });
    await load('capacity', 'Triage,9h-10h,30');
    expect(await sessions()).toMatchObject([{ cancelled: true, capacity: 30 }]);
  });
});

describe('tracks, stages and halls', () => {
  test('are made once, however they are spelled, and only by good rows', async () => {
    await load(
      'track,stage,hall',
      'A,9h-10h,Santé,Stage A,Hall 2',
      'B,10h-11h,SANTE,stage  a,',
      'C,never,Lost,Lost,Lost',
    );
    expect(await get('/congress')).toMatchObject({
      tracks: [{ name: 'Santé' }],
      stages: [{ name: 'Stage A', hallId: expect.any(String) }],
      halls: [{ name: 'Hall 2', floorPlanNodeId: expect.any(String) }],
    });
  });

  test('a misspelt track goes when the file is corrected, unless someone has chosen it', async () => {
    await load('track', 'A,9h-10h,Truama', 'B,9h-10h,Brns');
    await make.delegate({ interests: [(await get('/congress')).tracks[0].id] });
    await load('track', 'A,9h-10h,Trauma', 'B,9h-10h,Burns');
    expect(await names('tracks')).toEqual(['Brns', 'Burns', 'Trauma']);
  });

  test('two halls can each have a room of one name', async () => {
    await load('stage,hall', 'A,9h-10h,Room 1,North', 'B,9h-10h,Room 1,South');
    const { notes } = await load('stage,hall', 'C,9h-10h,Room 1,East', 'D,10h-11h,Room 1,South');
    expect(notes).toMatchObject([{ row: 2, message: expect.stringContaining('makes a second one') }]);
    expect(await names('stages')).toEqual(['Room 1', 'Room 1', 'Room 1']);
  });

  test('a stage moves to the hall that all its sessions move to', async () => {
    await load('stage,hall', 'A,9h-10h,Lab,North', 'B,10h-11h,Lab,North');
    expect(await load('stage,hall', 'A,9h-10h,Lab,South', 'B,10h-11h,Lab,South')).toMatchObject({
      updated: 2,
    });
    const { stages, halls } = await get('/congress');
    expect(halls).toMatchObject([{ name: 'South' }]);
    expect(stages).toMatchObject([{ hallId: halls[0].id }]);
  });

  test('the hall that staff gave a stage stays, for new sessions too', async () => {
    await load('stage,hall', 'A,9h-10h,Lab,North');
    const { id: hallId } = await make.hall('South');
    await staff.patch(`/staff/stages/${(await sessions())[0].stageId}`, { hallId });
    expect(await load('stage,hall', 'A,9h-10h,Lab,North', 'B,10h-11h,Lab,North')).toMatchObject({
      unchanged: 1,
    });
    expect((await get('/congress')).stages).toMatchObject([{ hallId }]);
  });

  test('a session that changes stage does not take its old hall along', async () => {
    await load('stage,hall', 'A,9h-10h,Lab,North', 'B,10h-11h,Arena,South');
    await load('stage', 'A,9h-10h,Arena');
    const [moved, other] = await sessions();
    expect(moved.stageId).toBe(other.stageId);
  });

  test('a session with only a hall gets a stage named after it', async () => {
    await load('hall', 'A,9h-10h,North');
    await load('hall', 'A,9h-10h,South');
    expect(await names('stages')).toEqual(['South']);
  });

  test('of a wrong file go with its sessions, and come back with their rows', async () => {
    const wrong = ['track,stage,hall', 'A,9h-10h,Dental,Annex,North', 'B,9h-10h,Vets,Barn,South'];
    const lists = () => Promise.all(['tracks', 'stages', 'halls'].map(names));
    await load(...wrong);
    await make.star(
      await make.delegate(),
      (await sessions()).find(({ title }) => title === 'B'),
    );

    await apply('sessions?removeMissing=true', programme('track', 'C,9h-10h,'));
    expect(await lists()).toEqual([['Vets'], ['Barn'], ['South']]);

    expect(await load(...wrong)).toMatchObject({ created: 0, updated: 2 });
    expect(await lists()).toEqual([
      ['Dental', 'Vets'],
      ['Annex', 'Barn'],
      ['North', 'South'],
    ]);
    expect((await preview('sessions', programme(...wrong))).records.flatMap(({ kept }) => kept)).toEqual([]);
  });

  test('an emptied stage stays if it is on the floor plan, or staff gave it its hall', async () => {
    await load('stage', 'A,9h-10h,Annex', 'B,10h-11h,Sim Lab', 'C,11h-12h,Sim Lba');
    const { id: hallId } = await make.hall('South');
    await staff.patch(`/staff/stages/${(await sessions())[0].stageId}`, { hallId });
    await load('stage', 'A,9h-10h,', 'B,10h-11h,', 'C,11h-12h,');
    expect(await names('stages')).toEqual(['Annex', 'Sim Lab']);
  });
});

test('the preview counts who will be told and changes nothing; the import tells them', async () => {
  await load('stage,capacity', 'A,9h-10h,Lab,', 'B,10h-11h,Lab,', 'C,11h-12h,Lab,');
  const [ada, bo] = [await make.delegate(), await make.delegate()];
  const before = await sessions();
  for (const session of before) await make.star(ada, session);
  await make.star(bo, before[2]);

  const revised = programme('stage,capacity', 'A,9h-10h,Arena,', 'B,14h-15h,Lab,', 'C,11h-12h,Lab,20');
  expect(await preview('sessions', revised)).toMatchObject({
    told: 1,
    records: [{ told: 1 }, { told: 1 }, { told: 0 }],
  });
  expect([await sessions(), await names('stages')]).toEqual([before, ['Lab']]);

  await apply('sessions', revised);
  expect((await as(ada).get('/inbox')).json()).toHaveLength(2);
  expect((await as(bo).get('/inbox')).json()).toEqual([]);
});

test('a missing session is cancelled only on request, by a file with no bad row, and comes back with its row', async () => {
  await load('id', 'A,9h-10h,1', 'B,10h-11h,2');
  await make.session({ title: 'Added by staff', start: at('15:00') });
  const delegate = await make.delegate();
  await make.star(delegate, (await sessions())[1]);
  const cancelled = async () =>
    (await sessions()).filter((session) => session.cancelled).map(({ title }) => title);
  const loadRemoving = (...rows) => apply('sessions?removeMissing=true', programme('id', ...rows));

  await load('id', 'A,9h-10h,1');
  await loadRemoving('A,9h-10h,1', 'C,never,3');
  await loadRemoving();
  expect(await cancelled()).toEqual([]);

  expect(await loadRemoving('A,9h-10h,1')).toMatchObject({ removed: 1, told: 1 });
  expect(await cancelled()).toEqual(['B']);
  expect((await as(delegate).get('/inbox')).json()).toMatchObject([
    { notice: { after: { cancelled: true } } },
  ]);

  expect(await load('id', 'B,10h-11h,2')).toMatchObject({ updated: 1, told: 1 });
  expect(await cancelled()).toEqual([]);
});
