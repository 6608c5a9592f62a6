import { randomUUID } from 'node:crypto';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { startDoors } from '../../test/support/checkIns';
import { eventually } from '../../test/support/heldTable';
import { networkActions } from '../../test/support/network';
import { openSocket } from '../../test/support/socketClient';
import { at, startTestServer } from '../../test/support/testServer';
import { storeMessage } from '../network/chat/storeMessage';
import { publish } from './events';

const one = await startTestServer({ LOG_LEVEL: 'silent' });
const { as, db, make, clock, settings } = one;
const other = await startTestServer({ DATABASE_URL: settings.DATABASE_URL, LOG_LEVEL: 'silent' });
const { workshop, scan } = await startDoors(one);
const { ask, connect } = networkActions(one);
afterAll(() => other.stop().then(one.stop));

/** Sets a mark, and waits until both processes have heard it, and so all before it. */
async function markTime() {
  const mark = randomUUID();
  await publish(db, 'mark', mark);
  await eventually(() => {
    for (const { server } of [one, other]) expect(server.changeLog.since(mark, '').documents).toBeDefined();
  });
}

async function reconnect({ url }, person, since) {
  const { frames, close } = await openSocket(url, person, since);
  close();
  return frames[0];
}

/** What a phone that left one process is told by the other, after this happened in between. */
async function missed(person, happen) {
  await markTime();
  const { mark } = await reconnect(one, person, null);
  await happen();
  await markTime();
  return (await reconnect(other, person, mark)).documents?.sort();
}

test('a phone that reconnects is told what it missed, and nothing of other people’s', async () => {
  const [ada, ben, cy] = await Promise.all([1, 2, 3].map(() => make.delegate({ discoverable: true })));
  const door = await workshop({ start: at('09:00') });
  const { threadId } = await connect(ada, ben);
  const say = () => storeMessage(db, ada.id, { id: randomUUID(), threadId, body: 'Hello' }, clock.now());

  expect(await missed(ada, () => as(ben).put(`/agenda/${door.id}`))).toEqual([]);
  expect(await missed(ada, () => as(ada).put(`/agenda/${door.id}`))).toEqual(['agenda']);
  expect(await missed(ada, () => make.session())).toEqual(['sessions']);
  expect(await missed(ada, () => scan(ada, door))).toEqual(['attendance']);
  expect(await missed(ben, say)).toEqual(['threads']);
  expect(await missed(ada, () => as(ben).put(`/threads/${threadId}/read`, { position: 1 }))).toEqual([
    'threads',
  ]);
  expect(await missed(ben, () => as(cy).put(`/avoided/blocked/${ben.id}`))).toContain('matches');
  expect(await missed(ada, () => ask(cy, ada))).toEqual(['connections', 'inbox']);
  expect(await missed(ada, () => as(cy).delete('/me'))).toEqual(
    expect.arrayContaining(['connections', 'inbox']),
  );
});

test('a process that started later, or lost its events for a while, does not claim to know', async () => {
  const ada = await make.delegate();
  const { mark } = await reconnect(one, ada, null);
  const late = await startTestServer({ DATABASE_URL: settings.DATABASE_URL, LOG_LEVEL: 'silent' });
  onTestFinished(late.stop);
  expect(await reconnect(late, ada, mark)).not.toHaveProperty('documents');

  const phone = await openSocket(one.url, ada, mark);
  expect(phone.frames[0]).toHaveProperty('documents');
  await db.raw(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and (query = 'select 1' or query like 'listen brassard%')`,
  );
  await phone.closed;
  expect(await eventually(() => reconnect(one, ada, mark))).not.toHaveProperty('documents');
});
