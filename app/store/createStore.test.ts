import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { ada, ben, lecture } from '../../test/standins/sampleCongress';
import { startSampleServer } from '../../test/standins/sampleServer';
import { memoryDevice } from '../../test/support/memoryServices';
import { readProgramme, starWrites } from './api/agenda';
import { starsDocument } from './api/stars';
import { createStore } from './createStore';

const wait = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

let server, browser, tabs;

/** Tabs share their storage, and each hears of the others' changes a moment later. */
async function openTab({ isOnline = true } = {}) {
  const { records, files, tokenVault } = browser.services;
  const own = memoryDevice();
  const tab = { watches: new Set(), interfere: () => undefined };
  const tell = (key) => {
    for (const { prefix, listener } of tabs.flatMap((other) => (other === tab ? [] : [...other.watches])))
      if (key.startsWith(prefix)) setTimeout(listener);
  };
  const watch = (prefix, listener) => {
    const entry = { prefix, listener };
    tab.watches.add(entry);
    return () => tab.watches.delete(entry);
  };
  const services = {
    ...own.services,
    files,
    records: {
      ...records,
      write: (key, text) => records.write(key, text).then(() => tell(key)),
      remove: (key) => records.remove(key).then(() => tell(key)),
      watch,
    },
    tokenVault: {
      read: tokenVault.read,
      write: (token) => tokenVault.write(token).then(() => tell('token')),
      clear: () => tokenVault.clear().then(() => tell('token')),
      watch: (listener) => watch('token', listener),
    },
    http: async (request) =>
      isOnline ? tab.interfere(request) || server.http(request) : Promise.reject(new Error('No network')),
    openSocket: (events) => (isOnline ? server.openSocket(events) : { send() {}, close() {} }),
  };
  const store = createStore(services, () => 'en');
  tabs.push(tab);
  await store.start();

  return Object.assign(tab, {
    store,
    account: () => store.state.getState().account,
    waiting: () => tab.account().outbox.state.getState().writes,
    setOnline: (online) => own.setConnected((isOnline = online)),
    async signIn({ email }) {
      await store.publicClient.post('/auth/request-code', { email });
      await store.signIn(await store.publicClient.post('/auth/verify', { email, code: server.codeSentTo() }));
      await wait(1);
    },
  });
}

async function twoTabs() {
  const [first, second] = [await openTab(), await openTab()];
  await first.signIn(ada);
  return [first, second];
}

beforeEach(() => {
  vi.useFakeTimers();
  [server, browser, tabs] = [startSampleServer(), memoryDevice(), []];
});
afterEach(() => {
  tabs.forEach(({ store }) => store.stop());
  vi.useRealTimers();
});

test('every tab follows a sign-in and a sign-out, also one that the server never hears of', async () => {
  const [first, second] = await twoTabs();
  expect(second.account().delegate.id).toBe(ada.id);

  first.setOnline(false);
  await first.store.signOut();
  await wait(1);
  expect(second.store.state.getState()).toEqual({});
  expect(JSON.stringify([...browser.records, ...browser.files])).not.toContain(ada.id);

  first.setOnline(true);
  await first.signIn(ben);
  expect(second.account().delegate.id).toBe(ben.id);
});

test('a sign-out made offline ends the token once the phone is online, without keeping it', async () => {
  const tab = await openTab();
  await tab.signIn(ada);
  const token = await browser.services.tokenVault.read();
  const headers = { authorization: `Bearer ${token}` };
  const statusOfToken = async () => (await server.http({ method: 'GET', path: '/me', headers })).status;

  tab.setOnline(false);
  await tab.store.signOut();
  tab.store.stop();
  const restarted = await openTab({ isOnline: false });
  await wait(1);
  expect(await statusOfToken()).toBe(200);
  expect(JSON.stringify([...browser.records])).not.toContain(token);

  restarted.setOnline(true);
  await wait(1);
  expect(await statusOfToken()).toBe(401);
  expect(JSON.stringify([...browser.records])).not.toContain(token.slice(0, 8));
});

test('sign-out takes away the reminders that are already on show', async () => {
  const { store, signIn } = await openTab();
  await signIn(ada);
  store.services.push.dismissShown = vi.fn();
  await store.signOut();
  expect(store.services.push.dismissShown).toHaveBeenCalledOnce();
});

test('what a closed tab left unsent is listed and sent by another', async () => {
  const [first, second] = await twoTabs();
  first.setOnline(false);
  await starWrites(first.account()).star(lecture);
  first.store.stop();
  await wait(1);
  expect(second.waiting()).toHaveLength(1);

  await wait(20);
  expect(await second.account().client.get('/agenda')).toMatchObject([{ sessionId: lecture.id }]);
});

test('a tab that reconnects late does not bring back a star that another tab took away', async () => {
  const first = await openTab();
  await first.signIn(ada);
  first.setOnline(false);
  await starWrites(first.account()).star(lecture);
  const second = await openTab({ isOnline: false });
  await starWrites(first.account()).unstar(lecture);

  for (const tab of [first, second]) {
    tab.setOnline(true);
    await wait(30);
  }
  expect(await second.account().client.get('/agenda')).toEqual([]);
});

test('a change that could not be fetched from a busy server is fetched later', async () => {
  const [first, second] = await twoTabs();
  second.interfere = () => ({ status: 429, headers: { [SERVER_HEADER]: '1' }, body: { code: 'busy' } });
  await first.account().client.put(`/agenda/${lecture.id}`);
  await wait(5);
  expect(second.account().read(starsDocument)).toEqual([]);

  second.interfere = () => undefined;
  await wait(60);
  expect(second.account().read(starsDocument)).toMatchObject([{ sessionId: lecture.id }]);
});

test('a token that the server ends takes the saved documents along', async () => {
  const tab = await openTab();
  await tab.signIn(ada);
  expect(browser.files.size).toBeGreaterThan(0);
  tab.interfere = () => ({ status: 401, headers: { [SERVER_HEADER]: '1' }, body: { code: 'unauthorized' } });
  await tab.account().refreshAll();
  await wait(1);
  expect([tab.account(), browser.files.size]).toEqual([undefined, 0]);
});

test('a full phone keeps the congress, without which the badge could not open', async () => {
  const tab = await openTab();
  await tab.signIn(ada);
  await tab.account().cache.makeRoom();
  expect([...browser.files.keys()]).toEqual(['congress.json']);
});

test('10,000 sessions open offline, and take none of the few megabytes that small records share', async () => {
  const body = Array.from({ length: 10_000 }, (_, index) => ({
    ...lecture,
    id: `${index}`,
    description: 'x'.repeat(1000),
  }));
  const first = await openTab();
  first.interfere = ({ path }) =>
    path === '/sessions' && { status: 200, headers: { [SERVER_HEADER]: '1' }, body };
  await first.signIn(ada);
  first.store.stop();

  const second = await openTab({ isOnline: false });
  expect(readProgramme(second.account()).sessions).toHaveLength(10_000);
  expect([...browser.records.values()].join('').length).toBeLessThan(10_000);
});
