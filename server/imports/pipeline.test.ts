import { columnsOf, IMPORT_KINDS } from '@brassard/domain/imports/schemas';
import { toCsv } from '@brassard/domain/text/csv';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { openImportDesk } from '../../test/support/importDesk';
import { startTestServer } from '../../test/support/testServer';

const { server, db, settings, make, organiser, send, apply, get } = await openImportDesk();

const programme = (version) =>
  [
    'id,title,start,end,track,stage',
    ...Array.from(
      { length: 200 },
      (_, id) => `${id},${version},2037-05-12 09:00,10:00,${version},${version}`,
    ),
  ].join('\n');
const everything = () =>
  Promise.all(
    ['sessions', 'tracks', 'stages', 'inboxItems', 'staffLog'].map((table) => db(table).orderBy('id')),
  );

test('an import killed halfway leaves nothing changed', async () => {
  await apply('sessions', programme('First'));
  await make.star(await make.delegate(), (await get('/sessions'))[0]);
  const before = await everything();
  server.log.level = 'silent';
  onTestFinished(() => void (server.log.level = settings.LOG_LEVEL));

  // The import has written its sessions by the time it waits for this table.
  const obstacle = await db.transaction();
  await obstacle.raw('lock table "inboxItems"');
  const reply = Promise.resolve(send('sessions', programme('Second')));
  const waiting = () =>
    db('pg_stat_activity')
      .where({ datname: db.raw('current_database()'), wait_event_type: 'Lock' })
      .whereLike('query', '%insert into "inboxItems"%');
  await expect.poll(waiting, { timeout: 30_000 }).toHaveLength(1);
  await waiting().select(db.raw('pg_terminate_backend(pid)'));
  await obstacle.commit();

  expect((await reply).statusCode).toBe(503);
  expect(await everything()).toEqual(before);
  expect(await apply('sessions', programme('Second'))).toMatchObject({ updated: 200 });
});

test('two imports at once, on two processes, do not mix', async () => {
  const other = await startTestServer({ DATABASE_URL: settings.DATABASE_URL });
  onTestFinished(other.stop);
  const replies = await Promise.all([
    send('sessions', programme('First')),
    other.as(organiser).post('/staff/import/sessions', programme('Second'), { 'content-type': 'text/csv' }),
  ]);

  const outcomes = replies.map((reply) => `${reply.json().created} new, ${reply.json().updated} changed`);
  expect(outcomes.sort()).toEqual(['0 new, 200 changed', '200 new, 0 changed']);
  expect(await db('sessions').distinct('title', 'trackId', 'stageId')).toHaveLength(1);
});

test('an import is logged, and a preview is not', async () => {
  await apply('sessions?preview=true', programme('First'));
  await apply('sessions', programme('First'));
  expect(await db('staffLog')).toMatchObject([
    { action: 'imported', details: { kind: 'sessions', created: 200 } },
  ]);
});

const GOOD_CELLS = {
  email: ['a@example.org', 'b@example.org', 'c@example.org'],
  start: ['2037-05-12 09:00', '12/05/2037 10:00'],
  end: ['11:00', '12:00'],
  sponsor_tier: ['gold', 'none'],
  ...Object.fromEntries(['name', 'title'].map((column) => [column, ['A', 'a', 'B', 'C']])),
  ...Object.fromEntries(
    ['id', 'badge_number', 'track', 'stage', 'hall', 'booth', 'exhibitor'].map((column) => [
      column,
      ['', '1', '01', 'A', 'a'],
    ]),
  ),
};
const oddCell = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 6 }),
  fc.constantFrom(
    '0000-01-01 00:00',
    '9999-12-31 24:00',
    '1e999',
    '__proto__',
    'Day 0',
    ';',
    'x'.repeat(30_000),
  ),
);

test.each(IMPORT_KINDS)('any %s file gets a report, and changes nothing when sent again', async (kind) => {
  const columns = columnsOf(kind);
  const row = fc.tuple(
    ...columns.map((column) =>
      fc.oneof({ weight: 60, arbitrary: fc.constantFrom(...(GOOD_CELLS[column] ?? [''])) }, oddCell),
    ),
  );
  for (const [rows, removeMissing] of fc.sample(fc.tuple(fc.array(row, { maxLength: 4 }), fc.boolean()), {
    seed: 8,
    numRuns: 25,
  })) {
    const again = () => apply(`${kind}?removeMissing=${removeMissing}`, toCsv([columns, ...rows]));
    await again();
    expect(await again(), JSON.stringify(rows).slice(0, 1000)).toMatchObject({
      created: 0,
      updated: 0,
      removed: 0,
    });
  }
});
