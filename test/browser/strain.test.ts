import { DAY } from '@brassard/domain/time/durations';
import { loadSample } from '../../dev/sample/loadSample';
import { expect, openTab, shown, test } from '../support/browserTest';
import { mapOn } from '../support/map';
import { savedFiles } from '../support/savedFiles';

const BANNER = 'Offline — showing saved data';
const isApi = ({ pathname }) => !pathname.startsWith('/app/');

test('after one sign-in, a cold start offline shows everything, a week later too', async ({
  congress,
  open,
}) => {
  const { url, db } = congress;
  const { delegate } = await loadSample({ url, db, now: Date.now() });
  const firm = await db('exhibitors').where({ name: 'Halden Haemostatics' }).first();
  const [{ count: logoCount }] = await db('exhibitors').countDistinct('logoPath');

  const firstVisit = await open(delegate, 'more', { serviceWorkers: 'allow', reducedMotion: 'reduce' });
  const context = firstVisit.context();
  await firstVisit.waitForFunction(() => navigator.serviceWorker.controller);
  await expect
    .poll(
      async () => Object.keys(await savedFiles(firstVisit)).filter((name) => name.includes('logo')).length,
      { timeout: 45_000 },
    )
    .toBe(logoCount);
  const { errors, manifest } = await (await context.newCDPSession(firstVisit)).send('Page.getAppManifest');
  expect([errors, manifest.display, manifest.startUrl]).toEqual([[], 'kStandalone', `${url}/app/`]);
  await firstVisit.close();

  await context.setOffline(true);
  await context.clock.setSystemTime(Date.now() + 7 * DAY);
  const page = await context.newPage();
  for (const [path, ...texts] of [
    ['agenda', /\d\d:\d\d–\d\d:\d\d · /],
    ['agenda?show=mine', /\d\d:\d\d–\d\d:\d\d · /],
    ['badge', 'Amara Okonjo'],
    ['cme', '4.5 hours'],
    ['network?section=connections', 'Ingrid Solheim'],
    ['network?section=chats', 'Ingrid Solheim'],
    ['network?section=meetings', 'Level 2 lounge'],
    ['exhibitors', 'Aldermoor Field Systems'],
  ]) {
    await page.goto(`${url}/app/${path}`);
    for (const text of [BANNER, ...texts]) await expect(shown(page, text).first(), path).toBeVisible();
  }
  await expect(page.locator('img[src^="blob:"]').last()).toHaveJSProperty('complete', true);
  await page.goto(`${url}/app/map?exhibitor=${firm.id}`);
  await expect(mapOn(page).pin).toHaveText(firm.name);
});

for (const [trouble, answer] of [
  [
    'a captive portal',
    (route) => route.fulfill({ contentType: 'text/html', body: '<h1>Accept the terms</h1>' }),
  ],
  ['a server that hangs', () => {}],
]) {
  test(`${trouble} shows the banner over the saved data, until the server answers again`, async ({
    congress,
    open,
  }) => {
    await congress.make.session({ title: 'Burn care' });
    const page = await open(await congress.make.delegate(), 'agenda');
    await expect(shown(page, 'Burn care')).toBeVisible();
    await expect.poll(() => savedFiles(page)).toHaveProperty(['sessions.json']);

    await page.route(isApi, answer);
    await page.routeWebSocket('**/chat', () => {});
    await page.reload();
    await expect(shown(page, 'Burn care')).toBeVisible();
    await expect(shown(page, BANNER)).toBeVisible();
    await expect(shown(page, 'Burn care')).toBeVisible();

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await expect(shown(page, BANNER)).toHaveCount(0);
  });
}

test('what waits to be sent is listed, and can be discarded or retried', async ({ congress, open }) => {
  const [kept] = await Promise.all([
    congress.make.session({ title: 'Burn care', start: congress.at('11:00') }),
    congress.make.session({ title: 'Cold injuries', start: congress.at('13:00') }),
  ]);
  const page = await open(await congress.make.delegate(), 'agenda');
  const refusal = {
    status: 409,
    headers: { 'x-brassard': '1' },
    json: { code: 'conflict', message: 'Not just now.' },
  };
  await page.route(
    ({ pathname }) => /^\/agenda\/[\da-f-]{36}$/.test(pathname),
    (route) => route.fulfill(refusal),
  );
  for (const title of ['Burn care', 'Cold injuries'])
    await page.getByRole('checkbox', { name: title }).click();
  await expect(shown(page, /Not accepted: .*Cold injuries/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Burn care' })).not.toBeChecked();

  await page.unrouteAll();
  await page.goto(`${congress.url}/app/saved-data`);
  await expect(shown(page, 'Last saved')).toBeVisible();
  await expect(shown(page, 'Not just now.')).toHaveCount(2);
  await page.getByRole('button', { name: 'Discard' }).last().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(shown(page, 'Not just now.')).toHaveCount(1);
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'Everything is sent')).toBeVisible();
  expect(await congress.db('agendaItems').pluck('sessionId')).toEqual([kept.id]);
});

test('the app starts when its storage is damaged or refused', async ({ congress, open }) => {
  await congress.make.session({ title: 'Burn care' });
  const delegate = await congress.make.delegate();
  const page = await open(delegate, 'agenda');
  await page.addInitScript((id) => {
    Object.assign(localStorage, { 'device/theme': '{"', [`outbox/${id}/torn`]: '[' });
    indexedDB.open = () => {
      throw new DOMException('The disk is full', 'QuotaExceededError');
    };
  }, delegate.id);
  await page.reload();
  await page.getByRole('checkbox', { name: 'Burn care' }).click();
  await expect.poll(() => congress.db('agendaItems')).toHaveLength(1);
});

// In WebKit, one that still waits for a page that was left keeps the app from starting again.
test('every transaction on the saved data is committed at once', async ({ congress, open }) => {
  await congress.make.session({ title: 'Burn care' });
  const page = await open(await congress.make.delegate(), 'agenda');
  await page.addInitScript(() => {
    window.calls = [];
    for (const [{ prototype }, name] of [
      [IDBDatabase, 'transaction'],
      [IDBTransaction, 'commit'],
    ]) {
      prototype[name] = new Proxy(prototype[name], {
        apply: (...call) => window.calls.push(name) && Reflect.apply(...call),
      });
    }
  });
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'Burn care' })).toBeVisible();
  expect(await page.evaluate(() => window.calls.join(' '))).toMatch(/^(transaction commit ?)+$/);
});

test('a screen that fails says so, leaves the tabs working, and opens on Retry', async ({
  congress,
  open,
}) => {
  const page = await open(await congress.make.delegate({ isStaff: true }), 'more');
  const entry = page.getByRole('button', { name: 'Staff console' });
  await entry.waitFor();
  await page.route('**/*.js', (route) => route.abort());
  // The app hands the error to the browser, where any other would fail the test.
  await page.evaluate(() => window.addEventListener('error', (event) => event.preventDefault()));

  await entry.click();
  await expect(shown(page, 'This screen ran into a problem')).toBeVisible();
  await openTab(page, 'Badge');
  await expect(shown(page, 'Sample Delegate')).toBeVisible();
  await openTab(page, 'More');
  await page.unrouteAll();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Staff console' })).toBeVisible();
});

test('a page whose later code a release has removed loads afresh on Retry', async ({ congress, open }) => {
  const page = await open(await congress.make.delegate({ isStaff: true }), 'more');
  const entry = page.getByRole('button', { name: 'Staff console' });
  await entry.waitFor();
  let isOldPage = true;
  page.on('request', (request) => (isOldPage &&= !request.isNavigationRequest()));
  await page.route('**/*.js', (route) => (isOldPage ? route.fulfill({ status: 404 }) : route.continue()));
  await page.evaluate(() => window.addEventListener('error', (event) => event.preventDefault()));

  await entry.click();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByRole('heading', { name: 'Staff console' })).toBeVisible();
});
