import { randomUUID } from 'node:crypto';
import { latestOf, stateOf, unreadIn } from '@brassard/domain/network/chats';
import { newMessage } from '@brassard/domain/network/messages';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { createHttp } from '~/services/http';
import { openWebSocket } from '~/services/socket';
import { befriend } from '../../../../test/support/acquaintances';
import { memoryDevice } from '../../../../test/support/memoryServices';
import { startTestServer } from '../../../../test/support/testServer';
import { createConnection } from '../../connection';
import { openAccount } from '../../openAccount';
import { networkArea } from '.';
import { sendMessage } from './chatWrites';
import { chatsDocument } from './documents';

vi.stubGlobal('WebSocket', WebSocket);
vi.mock('@brassard/domain/sync/backoff', () => ({ backoffDelay: () => 20 }));

const { as, make, db, url, stop } = await startTestServer();
afterAll(stop);

const eventually = (read) => expect.poll(read, { timeout: 20_000 });

/** Ada's phone, with the real store, on a network that the test can cut. */
async function adasPhone() {
  const [ada, ben] = await Promise.all([1, 2].map(() => make.delegate({ discoverable: true })));
  const { threadId, say } = await befriend(db, ada, ben);
  const device = memoryDevice();
  const network = { isUp: true, losesAcks: false };
  let socket;
  const http = createHttp(url);
  const services = {
    ...device.services,
    http: (request) => (network.isUp ? http(request) : Promise.reject(new Error('No network'))),
    openSocket: (events) =>
      (socket = openWebSocket(url, {
        ...events,
        onOpen: () => (network.isUp ? events.onOpen() : socket.close()),
        onMessage: (text) =>
          network.losesAcks && text.includes('message.ack') ? socket.close() : events.onMessage(text),
      })),
  };
  const connection = createConnection(services, () => 'en');
  const account = await openAccount(
    { token: ada.token, delegate: ada },
    { services, connection, areas: [networkArea] },
  );
  onTestFinished(() => void [account.close(), connection.stop()]);
  const chat = () => account.read(chatsDocument)?.[0];
  await eventually(() => account.link.isReady() && chat()).toBeTruthy();

  async function setOnline(isUp) {
    device.setConnected((network.isUp = isUp));
    if (!isUp) socket.close();
    await eventually(account.link.isReady).toBe(isUp);
  }
  const send = (body) =>
    account.outbox.submit(
      sendMessage,
      newMessage({ id: randomUUID(), threadId, body }, ada.id, new Date().toISOString()),
    );
  const waiting = () => account.outbox.state.getState().writes;
  return { ada, ben, threadId, say, device, network, account, chat, setOnline, send, waiting };
}

test('after a time offline, a phone holds all that it missed in order, and no deleted text', async () => {
  const { ben, say, device, chat, setOnline } = await adasPhone();
  const regretted = await say(ben, 'Regrettable');
  await eventually(() => device.files.get('threads.json')).toContain('Regrettable');

  await setOnline(false);
  await as(ben).delete(`/messages/${regretted.id}`);
  const missed = Array.from({ length: 70 }, (_, index) => `Line ${index}`);
  for (const body of missed) await say(ben, body);
  await setOnline(true);
  await say(ben, 'Live');

  await eventually(() => chat().messages.map(({ body }) => body)).toEqual(['', ...missed, 'Live']);
  expect(unreadIn(chat())).toHaveLength(71);
  await eventually(() => device.files.get('threads.json')).not.toContain('Regrettable');
});

test('messages whose acknowledgements are lost are shown and stored once, in order', async () => {
  const { threadId, network, account, chat, send, waiting } = await adasPhone();
  network.losesAcks = true;
  await send('One');
  await send('Two');
  await eventually(() => waiting()[0].failures).toBe(5);
  await eventually(() => chat().unsent.map(({ body }) => body)).toEqual(['Two']);

  network.losesAcks = false;
  account.outbox.retry(waiting()[0].id);
  await eventually(waiting).toEqual([]);
  expect(await db('messages').where({ threadId }).orderBy('position').pluck('body')).toEqual(['One', 'Two']);
});

test('a message that fails five times offers Retry, and one that is refused keeps its text', async () => {
  const { ada, ben, account, chat, send, waiting } = await adasPhone();
  const request = vi.spyOn(account.link, 'request').mockRejectedValue(new Error('No socket gets through'));
  await send('Hello');
  expect(stateOf(latestOf(chat()))).toBe('queued');
  await eventually(() => stateOf(latestOf(chat()))).toBe('failed');
  expect(request).toHaveBeenCalledTimes(5);

  request.mockRestore();
  account.outbox.retry(latestOf(chat()).writeId);
  await eventually(() => stateOf(latestOf(chat()))).toBe('sent');

  await as(ben).put(`/avoided/blocked/${ada.id}`);
  await send('Anyone there?');
  await eventually(waiting).toMatchObject([
    { payload: { body: 'Anyone there?' }, refusal: { message: 'You can no longer write in this chat.' } },
  ]);
});
