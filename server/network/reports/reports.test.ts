import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { startTestServer } from '../../../test/support/testServer';
import { storeMessage } from '../chat/storeMessage';
import { countOpenReports } from './queries';

const { as, make, db, clock, stop } = await startTestServer();
const { connect, read } = networkActions({ as });
const staff = await make.delegate({ name: 'Olga Organiser', isStaff: true, discoverable: true });
afterAll(stop);
beforeEach(async () => void (await db('reports').delete()));

async function quarrel() {
  const [ada, pest] = await Promise.all(
    ['Ada', 'Pest'].map((name) => make.delegate({ name, discoverable: true })),
  );
  const { threadId } = await connect(ada, pest);
  const say = (sender, body) =>
    storeMessage(db, sender.id, { id: randomUUID(), threadId, body }, clock.now());
  return { ada, pest, polite: await say(ada, 'No, thank you'), rude: await say(pest, 'Buy now') };
}

async function report(reporter, { id: personId }, messageId, id = randomUUID()) {
  const { statusCode } = await as(reporter).post('/reports', {
    id,
    personId,
    messageId,
    reason: 'spam',
    note: '',
  });
  return { id, statusCode };
}
const handle = ({ id }, outcome) => as(staff).patch(`/staff/reports/${id}`, { outcome });

test('staff read only the message that its recipient reported, and can remove it', async () => {
  const { ada, pest, polite, rude } = await quarrel();
  expect((await report(staff, pest, rude.id)).statusCode).toBe(404);
  expect((await report(ada, pest, polite.id)).statusCode).toBe(404);
  const filed = await report(ada, pest, rude.id);
  await report(ada, pest, rude.id, filed.id);

  expect(await countOpenReports(db)).toBe(1);
  expect(await read(staff, '/staff/reports')).toMatchObject([
    { reporter: { name: 'Ada' }, reported: { name: 'Pest' }, message: { body: 'Buy now' }, outcome: null },
  ]);
  expect((await as(ada).get('/staff/reports')).statusCode).toBe(403);

  expect((await handle(filed, 'messageRemoved')).json()).toMatchObject([
    { message: { body: '', deleted: true }, handledBy: 'Olga Organiser' },
  ]);
  expect((await handle(filed, 'dismissed')).json().code).toBe('already_handled');
  expect(await countOpenReports(db)).toBe(0);
  expect(await db('staffLog')).toMatchObject([{ action: 'reportHandled', subject: 'Pest' }]);
});

test.each([
  ['message', ({ id }) => `/messages/${id}`],
  ['account', () => '/me'],
])('a reported text outlives its deleted %s only until the report is closed', async (_name, pathOf) => {
  const { ada, pest, rude } = await quarrel();
  const filed = await report(ada, pest, rude.id);
  expect((await as(pest).delete(pathOf(rude))).statusCode).toBe(204);
  expect((await as(ada).get('/me/data')).body).not.toContain('Buy now');
  expect(await read(staff, '/staff/reports')).toMatchObject([
    { message: { body: 'Buy now', deleted: true } },
  ]);

  await handle(filed, 'dismissed');
  const stored = [await db('reports'), await db('messages').where({ id: rude.id })];
  expect(JSON.stringify(stored)).not.toContain('Buy now');
});

test('clearing a profile restores the registered name and hides it', async () => {
  const { ada, pest } = await quarrel();
  await as(pest).put('/me', { ...pest, name: 'Surgeon General', bio: 'Trust me' });
  await handle(await report(ada, pest), 'profileCleared');
  expect(await read(pest, '/me')).toMatchObject({ name: 'Pest', bio: '', discoverable: false });
});

test('blocking first is no escape from a report, and withdrawal signs out anyone but the last console holder', async () => {
  const { ada, pest, rude } = await quarrel();
  await as(pest).put(`/avoided/blocked/${ada.id}`);
  await handle(await report(ada, pest, rude.id), 'withdrawn');
  expect((await as(pest).get('/me')).statusCode).toBe(401);
  expect((await handle(await report(ada, staff), 'withdrawn')).json().code).toBe('last_staff');
});
