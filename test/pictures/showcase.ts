import type { Browser } from '@playwright/test';
import sharp from 'sharp';
import { BARS, readScenes, type Stage } from '../support/stage';
import { cameraOn, HEIGHT, WIDTH } from './views';

const PHONES = [
  ['Home', 'light'],
  ['My timeline', 'light'],
  ['Directory', 'light'],
  ['Show booth', 'light'],
  ['Matches', 'dark'],
] as const;
const PICTURE_WIDTH = 2400;

const STYLE = `<style>
  body { display: inline-flex; gap: 28px; margin: 0; padding: 48px; background: #F0E4EB; }
  figure { position: relative; flex: none; width: ${WIDTH}px; height: ${HEIGHT}px; margin: 0; overflow: hidden;
    border: 8px solid #21161D; border-radius: 52px; background: #21161D; }
  img { width: 100%; }
  figure::before, figure::after { content: ''; position: absolute; left: 50%; translate: -50%; border-radius: 16px; }
  figure::before { top: 11px; width: 108px; height: ${BARS.top - 18}px; background: black; }
  figure::after { bottom: 8px; width: 132px; height: 5px; background: #FFFFFFCC; }
</style>`;

/** The README's picture: five phones side by side. */
export async function makeShowcase(browser: Browser, stage: Stage, file: string): Promise<void> {
  const scenes = await readScenes();
  const phones = [];
  // One after another, so that they share a phone, on which the logos have arrived by the time they show.
  for (const [name, colorScheme] of PHONES) {
    const scene = scenes.find((other) => other.name === name);
    if (!scene) throw new Error(`There is no scene named ${name}.`);
    const picture = await stage.play(browser, scene, async (page) => {
      const photograph = await cameraOn(page);
      await photograph({ width: WIDTH, colorScheme });
      // Only Playwright's own picture has the finer pixels.
      return page.screenshot();
    });
    phones.push(`<figure><img src="data:image/png;base64,${picture.toString('base64')}"></figure>`);
  }
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  await page.setContent(`<!doctype html>${STYLE}${phones.join('')}`);
  await sharp(await page.locator('body').screenshot())
    .resize(PICTURE_WIDTH)
    .png({ palette: true, dither: 0 })
    .toFile(file);
}
