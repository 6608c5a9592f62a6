import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { memoryDevice } from '../../test/support/memoryServices';
import { createConnection } from './connection';
import { wholeDocument } from './documents';
import { openAccount } from './openAccount';
import { effect, progressOf } from './writes';

const board = wholeDocument('board', '/board');
const chalk = {
  kind: 'chalk',
  records: ({ key }) => [key],
  send: (payload, { client }) => client.put('/board', payload),
  effects: ({ key, text }) => [effect(board, (data) => ({ ...data, [key]: text }))],
};

const reply = (status, body) => ({ status, body, headers: { [SERVER_HEADER]: '1' } });
const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

let device, onServer, tries, interfere, account;

async function http(request) {
  if (request.method === 'PUT') tries.push(request.body.text);
  const interference = await interfere(request);
  if (interference) return interference;
  if (request.method === 'PUT') onServer = { ...onServer, [request.body.key]: request.body.text };
  return reply(200, onServer);
}

async function restart() {
  account?.close();
  account?.connection.stop();
  const services = { ...device.services, http, openSocket: () => ({ send() {}, close() {} }) };
  account = await openAccount(
    { token: 'token', delegate: { id: 'ada' } },
    {
      services,
      connection: createConnection(services, () => 'en'),
      areas: [{ documents: [board], writes: [chalk] }],
    },
  );
  await wait(0);
}

function setOnline(online) {
  interfere = () => (online ? undefined : Promise.reject(new Error('No network')));
  device.setConnected(online);
}

const write = (key, text, options) => account.outbox.submit(chalk, { key, text }, options);
const waiting = () => account.outbox.state.getState().writes;

beforeEach(async () => {
  vi.useFakeTimers();
  [device, onServer, tries, interfere] = [memoryDevice(), { saved: 'earlier' }, [], () => undefined];
  await restart();
});
afterEach(() => vi.useRealTimers());

test('writes made offline show at once, spend no tries, survive a restart and are sent in order', async () => {
  setOnline(false);
  await Promise.all([write('a', 'first'), write('a', 'second')]);
  await wait(600);
  expect(tries).toEqual([]);

  await restart();
  expect(account.read(board)).toEqual({ saved: 'earlier', a: 'second' });
  expect(waiting().map(({ failures }) => failures)).toEqual([0, 0]);
  tries = [];
  setOnline(true);
  await wait(1);
  expect([tries, onServer.a, waiting()]).toEqual([['first', 'second'], 'second', []]);
});

test('a failing write stops after five tries, and holds up only its own record', async () => {
  interfere = ({ body }) => body?.text === 'stuck' && reply(500, { code: 'internal' });
  await Promise.all([write('a', 'stuck'), write('a', 'behind'), write('b', 'free')]);
  await wait(600);
  expect(tries).toEqual(['stuck', 'free', 'stuck', 'stuck', 'stuck', 'stuck']);
  expect(waiting().map((one) => progressOf(one).state)).toEqual(['failed', 'queued']);

  interfere = () => undefined;
  account.outbox.retry(waiting()[0].id);
  await wait(0);
  expect(onServer).toMatchObject({ a: 'behind', b: 'free' });
});

test('a write that has failed five times is tried again on reconnecting', async () => {
  interfere = ({ body }) => body && reply(500, { code: 'internal' });
  await write('a', 'stuck');
  await wait(600);
  setOnline(false);
  setOnline(true);
  await wait(1);
  expect(onServer.a).toBe('stuck');
});

test('a write discarded on its way cannot arrive after the one that follows it', async () => {
  interfere = ({ body }) => body?.text === 'slow' && new Promise((resolve) => setTimeout(resolve, 500));
  await Promise.all([write('a', 'slow'), write('a', 'latest')]);
  await account.outbox.discard(waiting()[0].id);
  await wait(1);
  expect([onServer.a, account.read(board).a]).toEqual(['latest', 'latest']);
});

test('a refused write is undone on screen, and kept with its text and the reason', async () => {
  const refusal = { code: 'no', message: 'Not allowed' };
  interfere = ({ body }) => body && reply(409, refusal);
  await write('a', 'mine');
  await wait(60);
  await restart();
  expect(account.read(board).a).toBeUndefined();
  expect(waiting()).toMatchObject([{ payload: { text: 'mine' }, refusal }]);
  expect(await write('a', 'again', { waitMs: 1000 })).toEqual({ outcome: 'refused', refusal });
  expect(tries).toEqual(['mine', 'again']);
});

test('an answer that set out before a write does not take the write off the screen', async () => {
  const stale = reply(200, onServer);
  interfere = () => new Promise((resolve) => setTimeout(resolve, 500, stale));
  void account.cache.refresh(board);
  await wait(0);
  interfere = () => undefined;

  await write('a', 'new');
  const seen = new Set();
  account.subscribe(() => seen.add(account.read(board).a));
  await wait(5);
  expect([...seen]).toEqual(['new']);
});

test("a captive portal's page counts as offline, and neither empties a document nor swallows a write", async () => {
  interfere = () => ({ status: 200, headers: {}, body: '<html>Accept the terms</html>' });
  await Promise.all([write('a', 'mine'), account.refreshAll()]);
  await wait(0);
  expect(account.connection.isOnline()).toBe(false);
  expect(account.read(board)).toEqual({ saved: 'earlier', a: 'mine' });
  expect(waiting()).toHaveLength(1);
});

test.each(['{"format":1,"da', '{"format":1,"data":"{half a reply"}'])(
  'damaged storage costs only the damaged parts: %s',
  async (copy) => {
    setOnline(false);
    await write('a', 'kept');
    device.records.set('outbox/ada/torn', '{"id":').set('outbox/ada/empty', 'null');
    device.files.set('board.json', copy);
    await restart();
    expect(account.read(board)).toBeUndefined();
    setOnline(true);
    await restart();
    await wait(2);
    expect(account.read(board)).toEqual({ saved: 'earlier', a: 'kept' });
  },
);

test('on a full phone the saved documents give way to a write, and one that still cannot be saved does not show', async () => {
  setOnline(false);
  const storing = vi.spyOn(device.services.records, 'write').mockRejectedValueOnce(new Error('Disk full'));
  expect(await write('a', 'fits')).toEqual({ outcome: 'queued' });
  expect(device.files.size).toBe(0);

  storing.mockRejectedValue(new Error('Disk full'));
  expect(await write('b', 'lost')).toEqual({ outcome: 'unsaved' });
  expect(account.read(board)).toEqual({ saved: 'earlier', a: 'fits' });
});

test('a document that there was no room for is saved once there is, though it has not changed', async () => {
  interfere = () => reply(304);
  await account.cache.makeRoom();
  vi.spyOn(device.services.files, 'write').mockRejectedValueOnce(new Error('Disk full'));
  await account.refreshAll();
  expect(device.files.size).toBe(0);
  await account.refreshAll();
  expect(device.files.get('board.json')).toContain('earlier');
});
