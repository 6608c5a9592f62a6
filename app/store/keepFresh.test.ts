import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import { HOUR, MINUTE, SECOND } from '@brassard/domain/time/durations';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ada } from '../../test/standins/sampleCongress';
import { startSampleServer } from '../../test/standins/sampleServer';
import { memoryDevice } from '../../test/support/memoryServices';
import { areas } from './api';
import { inboxDocument } from './api/inbox';
import { createStore } from './createStore';

const DOCUMENTS = areas.flatMap(({ documents = [] }) => documents).length;

let store, socket, asked, sent, isBusy;

/** Drops the socket, answers the next one with these fields, and gives the paths that the phone then asks for. */
async function reconnect(ready) {
  socket.onClose(1006);
  await vi.advanceTimersByTimeAsync(SECOND);
  asked = [];
  socket.onOpen();
  socket.onMessage(JSON.stringify({ type: 'ready', ...ready }));
  await vi.advanceTimersByTimeAsync(5 * SECOND);
  return asked;
}

beforeEach(async () => {
  vi.useFakeTimers();
  [asked, sent, isBusy] = [[], [], false];
  const server = startSampleServer();
  const busy = { status: 429, headers: { [SERVER_HEADER]: '1' }, body: { code: 'busy' } };
  const network = {
    async http(request) {
      // The server in memory refuses these, and the phone then asks for the whole list.
      if (!request.path.endsWith('/changes')) asked.push(request.path);
      return isBusy ? busy : server.http(request);
    },
    openSocket(events) {
      socket = events;
      const send = (text) =>
        text.includes('ping')
          ? queueMicrotask(() => events.onMessage('{"type":"pong"}'))
          : sent.push(JSON.parse(text));
      return { send, close() {} };
    },
  };
  store = createStore({ ...memoryDevice().services, ...network }, () => 'en');
  await store.start();
  const { email } = ada;
  await store.publicClient.post('/auth/request-code', { email });
  await store.signIn(await store.publicClient.post('/auth/verify', { email, code: server.codeSentTo() }));
});
afterEach(() => {
  store.stop();
  vi.useRealTimers();
});

test('a reconnection fetches only what the server names, and everything when it cannot say', async () => {
  expect(await reconnect({ mark: 'a' })).toHaveLength(DOCUMENTS);
  expect(await reconnect({ mark: 'b', documents: [] })).toEqual([]);
  expect(await reconnect({ mark: 'c', documents: ['inbox'] })).toEqual(['/inbox']);
  expect(sent.map(({ since }) => since)).toEqual([null, 'a', 'b']);
});

const touchInbox = () => store.state.getState().account.cache.update(inboxDocument, (items) => [...items]);

async function missAChange() {
  await reconnect({ mark: 'a' });
  isBusy = true;
  await reconnect({ mark: 'b', documents: ['inbox'] });
  isBusy = false;
}

test('a reconnection also fetches what failed before, and what the phone changed by itself', async () => {
  await missAChange();
  expect(await reconnect({ mark: 'c', documents: [] })).toEqual(['/inbox']);
  await touchInbox();
  expect(await reconnect({ mark: 'd', documents: [] })).toEqual(['/inbox']);
});

test('a change that could not be fetched is not forgotten, though a write has touched the copy since', async () => {
  await missAChange();
  await touchInbox();
  asked = [];
  await vi.advanceTimersByTimeAsync(MINUTE);
  expect(asked).toEqual(['/inbox']);
});

test('once an hour a reconnection checks everything', async () => {
  await reconnect({ mark: 'a' });
  await vi.advanceTimersByTimeAsync(HOUR);
  expect(await reconnect({ mark: 'b', documents: [] })).toHaveLength(DOCUMENTS);
  expect(await reconnect({ mark: 'c', documents: [] })).toEqual([]);
});

test('a write whose answer comes after the news of it is checked with the server, and no other is', async () => {
  await reconnect({ mark: 'a' });
  async function hearNews() {
    socket.onMessage(JSON.stringify({ type: 'changed', documents: ['inbox'], spreadMs: 0 }));
    await vi.advanceTimersByTimeAsync(SECOND);
  }
  async function askedAfter(first, second) {
    asked = [];
    await first().then(second);
    await vi.advanceTimersByTimeAsync(20 * SECOND);
    return asked;
  }
  expect(await askedAfter(touchInbox, hearNews)).toEqual(['/inbox']);
  expect(await askedAfter(hearNews, touchInbox)).toEqual(['/inbox', '/inbox']);
});
