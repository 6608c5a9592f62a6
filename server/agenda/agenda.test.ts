import { randomUUID } from 'node:crypto';
import { MINUTE } from '@brassard/domain/time/durations';
import { afterAll, expect, test } from 'vitest';
import { openSocket } from '../../test/support/socketClient';
import { startTestServer } from '../../test/support/testServer';
import { exportAgendaData } from './personalData';

const { as, make, clock, db, url, stop } = await startTestServer();
afterAll(stop);
const session = await make.session({ title: 'Whole blood far forward' });
const star = `/agenda/${session.id}`;
const note = `/agenda/notes/${session.id}`;

test('starring or unstarring twice gives the same answer', async () => {
  const amara = await make.delegate();
  const first = (await as(amara).put(star)).json();
  expect(first).toMatchObject([{ delegateId: amara.id, sessionId: session.id }]);
  clock.advance(MINUTE);
  expect((await as(amara).put(star)).json()).toEqual(first);
  expect((await as(amara).get('/agenda')).json()).toEqual(first);

  expect((await as(amara).delete(star)).json()).toEqual([]);
  expect((await as(amara).delete(star)).json()).toEqual([]);
});

test('an unknown session, a malformed id and an overlong note are refused', async () => {
  const amara = as(await make.delegate());
  expect((await amara.put(`/agenda/${randomUUID()}`)).statusCode).toBe(404);
  expect((await amara.put(`/agenda/notes/${randomUUID()}`, { text: 'Ask' })).statusCode).toBe(404);
  expect((await amara.put('/agenda/12')).statusCode).toBe(400);
  expect((await amara.put(note, { text: 'x'.repeat(10_001) })).json().message).toContain('10,000');
});

test('a delegate’s other phone hears of a star', async () => {
  const amara = await make.delegate();
  const tablet = await openSocket(url, amara);
  await as(amara).put(star);
  expect(await tablet.next('changed')).toMatchObject({ documents: ['agenda'] });
  tablet.close();
});

test('a kept clash lasts as long as its star', async () => {
  const amara = as(await make.delegate());
  const keptClashes = [{ withId: randomUUID(), minutes: 30 }];
  await amara.put(star);
  await amara.patch(star, { keptClashes });
  expect((await amara.put(star)).json()).toMatchObject([{ keptClashes }]);
  await amara.delete(star);
  expect((await amara.put(star)).json()[0].keptClashes).toEqual([]);
});

test('a note is saved as typed, is safe to send twice, and goes when blank', async () => {
  const amara = as(await make.delegate());
  const text = 'Cold chain:\n  ask about 低温 ';
  const first = (await amara.put(note, { text })).json();
  expect(first).toMatchObject([{ sessionId: session.id, text }]);
  clock.advance(MINUTE);
  expect((await amara.put(note, { text })).json()).toEqual(first);
  expect((await amara.put(note, { text: 'Asked' })).json()).toMatchObject([{ text: 'Asked' }]);
  expect((await amara.put(note, { text: ' ' })).json()).toEqual([]);
});

test('stars and notes are their owner’s alone, and are in their download', async () => {
  const [amara, staff] = [await make.delegate(), await make.delegate({ isStaff: true })];
  await as(amara).put(star);
  await as(amara).put(note, { text: 'Private' });
  expect((await as(staff).delete(star)).json()).toEqual([]);
  expect((await as(staff).get('/agenda/notes')).json()).toEqual([]);
  expect(await exportAgendaData(db, amara)).toMatchObject({
    agenda: [{ title: session.title }],
    sessionNotes: [{ title: session.title, text: 'Private' }],
  });
});
