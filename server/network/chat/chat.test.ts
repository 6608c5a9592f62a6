import { randomUUID } from 'node:crypto';
import { MINUTE } from '@brassard/domain/time/durations';
import { afterAll, expect, test } from 'vitest';
import { networkActions } from '../../../test/support/network';
import { openSocket } from '../../../test/support/socketClient';
import { startTestServer } from '../../../test/support/testServer';
import { MESSAGES_A_MINUTE } from '../limits';

const { as, make, db, url, clock, settings, stop } = await startTestServer();
const second = await startTestServer({ DATABASE_URL: settings.DATABASE_URL });
const { answer, connect, read } = networkActions({ as });
afterAll(() => second.stop().then(stop));

async function chat() {
  const [ada, ben] = await Promise.all([1, 2].map(() => make.delegate({ discoverable: true })));
  const { threadId, connection } = await connect(ada, ben);
  const adasPhone = await openSocket(url, ada);
  function say(body, id = randomUUID(), phone = adasPhone) {
    phone.send({ type: 'message.send', id, threadId, body });
    return id;
  }
  return { ada, ben, threadId, connection, adasPhone, say, history: `/threads/${threadId}/messages` };
}

test('a message is acknowledged, delivered and read across two processes and two phones of each person', async () => {
  const { ada, ben, threadId, adasPhone, say } = await chat();
  const others = await Promise.all([
    openSocket(second.url, ben),
    openSocket(url, ben),
    openSocket(second.url, ada),
  ]);

  const id = say('Hello');
  expect(await adasPhone.next('message.ack')).toMatchObject({ id, message: { position: 1 } });
  expect(await db('messages').where({ id })).toHaveLength(1);
  for (const phone of others) {
    expect((await phone.next('message.new')).message).toMatchObject({ id, senderId: ada.id, body: 'Hello' });
  }
  expect((await adasPhone.next('message.delivered')).id).toBe(id);

  await as(ada).put(`/threads/${threadId}/read`, { position: 1 });
  expect(await read(ben, '/threads')).toMatchObject([{ unreadCount: 1, lastMessage: { id, readAt: null } }]);
  await as(ben).put(`/threads/${threadId}/read`, { position: 1 });
  for (const phone of [adasPhone, ...others]) expect((await phone.next('message.read')).id).toBe(id);
  expect(await read(ben, '/threads')).toMatchObject([{ unreadCount: 0 }]);
});

test('a message sent three times, at once and to two processes, is stored once and acknowledged each time', async () => {
  const { ada, ben, adasPhone, say, history } = await chat();
  const phones = [adasPhone, adasPhone, await openSocket(second.url, ada)];
  for (let position = 1; position <= 10; position++) {
    const id = randomUUID();
    for (const phone of phones) say('Again', id, phone);
    for (const phone of phones)
      expect((await phone.next('message.ack')).message).toMatchObject({ id, position });
  }
  expect(await read(ben, history)).toHaveLength(10);
});

test('a phone that was away gets its history in order and in pages, which counts as delivery', async () => {
  const { ben, adasPhone, say, history } = await chat();
  const ids = Array.from({ length: 60 }, (_, index) => say(`Line ${index}`));
  for (const id of ids) expect((await adasPhone.next('message.ack')).id).toBe(id);
  expect(adasPhone.frames.map(({ type }) => type)).not.toContain('message.delivered');

  expect((await read(ben, history)).map(({ id }) => id)).toEqual(ids.slice(10));
  expect((await read(ben, `${history}?before=11`)).map(({ id }) => id)).toEqual(ids.slice(0, 10));
  for (const id of ids) expect((await adasPhone.next('message.delivered')).id).toBe(id);
});

test('the longest messages arrive whole and in order, whatever they are written in', async () => {
  const { ben, say } = await chat();
  const bensPhone = await openSocket(second.url, ben);
  const bodies = ['血'.repeat(2000), '\u0001'.repeat(2000), `"'); <b>? :id \\u0000`, '🩸'.repeat(1000)];
  bodies.forEach((body) => say(body));
  for (const body of bodies) expect((await bensPhone.next('message.new')).message.body).toBe(body);
});

test('a bad message is refused and leaves the socket working', async () => {
  const { adasPhone, say } = await chat();
  for (const body of ['', '  \n', 'x'.repeat(2001), 'a\0b', 7, undefined]) {
    const id = say(body);
    expect(await adasPhone.next('message.refused')).toMatchObject({ id, code: 'invalid_message' });
  }
  const id = say('Half an emoji: \ud83e');
  expect((await adasPhone.next('message.ack')).id).toBe(id);
});

test('the right to chat is checked on every send, and neither strangers nor staff can read', async () => {
  const { ada, ben, threadId, connection, adasPhone, say, history } = await chat();
  const staff = await make.delegate({ isStaff: true });
  const staffPhone = await openSocket(url, staff);
  const id = say('Private');
  await adasPhone.next('message.ack');
  say('Let me in', id, staffPhone);
  expect((await staffPhone.next('message.refused')).code).toBe('chat_not_allowed');
  expect((await as(staff).get(history)).statusCode).toBe(404);
  expect((await as(staff).put(`/threads/${threadId}/read`, { position: 1 })).statusCode).toBe(404);

  await answer(ben, 'connections', connection, 'cancelled');
  say('Still there?');
  expect((await adasPhone.next('message.refused')).code).toBe('chat_not_allowed');

  await connect(ada, ben);
  say('Back again');
  expect((await adasPhone.next('message.ack')).message.position).toBe(2);
});

test('only its sender deletes a message, which loses its text everywhere and is not revived by a resend', async () => {
  const { ada, ben, adasPhone, say } = await chat();
  const bensPhone = await openSocket(second.url, ben);
  const id = say('Regrettable');
  await adasPhone.next('message.ack');
  expect((await as(ben).delete(`/messages/${id}`)).statusCode).toBe(404);

  await as(ada).delete(`/messages/${id}`);
  expect((await bensPhone.next('message.deleted')).id).toBe(id);
  say('Regrettable', id);
  await adasPhone.next('message.ack');
  expect(await db('messages').where({ id })).toMatchObject([{ body: '', deleted: true }]);
});

test('a flood is refused until the minute has passed', async () => {
  const { threadId, adasPhone, say } = await chat();
  say('First');
  await adasPhone.next('message.ack');
  await db('threads').where({ id: threadId }).update({ lastPosition: MESSAGES_A_MINUTE });
  const id = say('One too many');
  expect((await adasPhone.next('message.refused')).code).toBe('too_many_messages');
  clock.advance(MINUTE);
  say('One too many', id);
  expect((await adasPhone.next('message.ack')).id).toBe(id);
});
