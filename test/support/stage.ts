import { readdirSync } from 'node:fs';
import { expect, type Browser, type BrowserContextOptions, type Page } from '@playwright/test';
import { loadSample } from '../../dev/sample/loadSample';
import { walletEnvironment } from '../../dev/walletKeys';
import type { Scene } from '../scenes/scene';
import { PHONE } from './chromium';
import { startReleaseServer } from './releaseServer';
import { openAs, signInByMail } from './signIn';

const SCENES = `${import.meta.dirname}/../scenes`;

/** Every scene, with the area whose file it is in. */
export async function readScenes(): Promise<(Scene & { area: string })[]> {
  const areas = readdirSync(SCENES).map((file) => file.replace('.ts', ''));
  const lists = areas.map(async (area) => {
    const { scenes = [] } = (await import(`${SCENES}/${area}.ts`)) as { scenes?: Scene[] };
    return scenes.map((scene) => ({ ...scene, area }));
  });
  return (await Promise.all(lists)).flat();
}

/** Waits until fonts, data and layout have stopped changing the page. */
export async function settled(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar', { name: /Loading|Chargement/ })).toHaveCount(0, {
    timeout: 30_000,
  });
  await page.evaluate(async () => {
    await document.fonts.ready;
    for (let before = '', tries = 0; before !== document.body.innerHTML && tries < 20; tries++) {
      before = document.body.innerHTML;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 120));
    }
  });
}

/** The release build with the sample congress, on which scenes are played. */
export async function buildStage() {
  const congress = await startReleaseServer(walletEnvironment());
  const logins = await loadSample({ url: congress.url, db: congress.db, now: Date.now() });

  async function play(browser: Browser, scene: Scene, options?: BrowserContextOptions): Promise<Page> {
    const page = await browser.newPage({ ...PHONE, reducedMotion: 'reduce', ...options });
    page.setDefaultTimeout(15_000);
    const path = typeof scene.path === 'string' ? scene.path : await scene.path(congress);
    await openAs(page, congress.url, scene.as === 'nobody' ? {} : logins[scene.as ?? 'delegate'], path);
    if (scene.as === 'newcomer') {
      await signInByMail(page, congress, logins.newcomer.email);
      await page.getByRole('heading', { name: 'Profile setup' }).waitFor();
    }
    await page.getByRole('main').first().waitFor();
    await settled(page);
    await scene.act?.(page, congress);
    await settled(page);
    return page;
  }

  return { congress, logins, play, stop: congress.stop };
}
