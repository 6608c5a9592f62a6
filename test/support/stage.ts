import { readdirSync } from 'node:fs';
import type { Browser, BrowserContext, BrowserContextOptions, Page } from '@playwright/test';
import { sampleCalendar } from '../../dev/sample/calendar';
import { loadSample } from '../../dev/sample/loadSample';
import { walletEnvironment } from '../../dev/walletKeys';
import type { Scene } from '../scenes/scene';
import { PHONE } from './chromium';
import { mapOn } from './map';
import { setPageClock } from './pageClock';
import { startReleaseServer } from './releaseServer';
import { openAs, signInByMail } from './signIn';

const SCENES = `${import.meta.dirname}/../scenes`;
/** Its offset has a half hour, so it is never the sample venue's. */
const FAR_AWAY = 'Asia/Kolkata';

/** What a phone's status bar and home bar cover. */
export const BARS = { top: 47, bottom: 20 };

/** Every scene, with the area whose file it is in. */
export async function readScenes(): Promise<(Scene & { area: string })[]> {
  const areas = readdirSync(SCENES).map((file) => file.replace('.ts', ''));
  const lists = areas.map(async (area) => {
    const { scenes = [] } = (await import(`${SCENES}/${area}.ts`)) as { scenes?: Scene[] };
    return scenes.map((scene) => ({ ...scene, area }));
  });
  return (await Promise.all(lists)).flat();
}

/** Waits until fonts, layout and the map have stopped changing the page. */
export async function settled(page: Page): Promise<void> {
  await page.evaluate(async () => {
    let hasChanged = true;
    const watcher = new MutationObserver(() => (hasChanged = true));
    watcher.observe(document.body, { subtree: true, childList: true, attributes: true, characterData: true });
    for (let tries = 0; hasChanged && tries < 30; tries++) {
      hasChanged = false;
      await document.fonts.ready;
      // Longer than a list waits between two batches of rows.
      await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, 70)));
    }
    watcher.disconnect();
  });
  if (page.frames().length > 1 && (await isMapInView(page))) await mapOn(page).atRest();
}

/** A map that is scrolled out of view is given no frames, and so never comes to rest. */
async function isMapInView(page: Page): Promise<boolean> {
  const frame = page.locator('iframe');
  if (!(await frame.isVisible())) return false;
  return frame.evaluate(
    (element) =>
      new Promise<boolean>((resolve) =>
        new IntersectionObserver(([entry]) => resolve(Boolean(entry?.intersectionRatio))).observe(element),
      ),
  );
}

async function loaded(page: Page): Promise<void> {
  await page.getByRole('main', { includeHidden: true }).first().waitFor({ state: 'attached' });
  await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'detached' });
  await settled(page);
}

export type Stage = Awaited<ReturnType<typeof buildStage>>;

/** The release build with the sample congress, on which scenes are played. */
export async function buildStage(options?: BrowserContextOptions) {
  const congress = await startReleaseServer(walletEnvironment());
  const now = Date.now();
  const logins = await loadSample({ url: congress.url, db: congress.db, now });
  const calendar = sampleCalendar(now);
  /** A phone that has the app and its owner's documents already starts much sooner. */
  const idlePhones: Record<string, BrowserContext[]> = {};

  const newPhone = (browser: Browser, { abroad }: Scene) =>
    browser.newContext({
      ...PHONE,
      reducedMotion: 'reduce',
      timezoneId: abroad ? FAR_AWAY : calendar.dates.timeZone,
      ...options,
    });

  async function open(page: Page, { as = 'delegate', at = '2 09:41', path, ...scene }: Scene) {
    page.setDefaultTimeout(15_000);
    await setPageClock(page, Date.parse(calendar.at(at)));
    await page.addInitScript(`if (location.pathname === '/health') localStorage.clear()`);
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: BARS });
    await scene.prepare?.(page, congress);
    const link = typeof path === 'string' ? path : await path(congress);
    await openAs(page, congress.url, as === 'nobody' ? {} : logins[as], link);
    if (as === 'newcomer') {
      await signInByMail(page, congress, logins.newcomer.email);
      await page.getByRole('heading', { name: 'Profile setup' }).waitFor();
    }
    const ready = scene.staysLoading ? settled : loaded;
    await ready(page);
    await scene.act?.(page, congress).then(() => ready(page));
    if (await page.getByText('This screen ran into a problem').isVisible())
      throw new Error('The screen crashed.');
  }

  async function play<Result>(
    browser: Browser,
    scene: Scene,
    look: (page: Page) => Promise<Result>,
  ): Promise<Result> {
    const isShared = !scene.prepare && !scene.abroad && scene.as !== 'newcomer';
    const idle = isShared ? (idlePhones[scene.as ?? 'delegate'] ??= []) : undefined;
    const phone = idle?.pop() ?? (await newPhone(browser, scene));
    const page = await phone.newPage();
    try {
      await open(page, scene);
      return await look(page);
    } finally {
      await page.close();
      await Promise.all([phone.setOffline(false), phone.clearPermissions()]);
      if (idle) idle.push(phone);
      else await phone.close();
    }
  }

  return { congress, logins, play, stop: congress.stop };
}
