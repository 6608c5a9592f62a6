// Photographs scenes in both themes at three widths, one sheet for each: npm run screenshots -- [area or scene]...
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';
import { chromiumOptions } from './support/chromium';
import { buildStage, readScenes, settled } from './support/stage';

const FOLDER = 'screenshots';
const HEIGHT = 844;
const GAP = 12;
/** A laptop's picture is shown at half size, the dark one under the light one. */
const LAPTOP = 1280;

const { positionals: wanted, values } = parseArgs({
  allowPositionals: true,
  options: { phone: { type: 'boolean' } },
});
const widths = values.phone ? [390] : [390, 320, LAPTOP];

async function photograph(page: Page, file: string): Promise<void> {
  const pictures = [];
  let left = GAP;
  for (const width of widths) {
    await page.setViewportSize({ width, height: HEIGHT });
    for (const [index, colorScheme] of (['light', 'dark'] as const).entries()) {
      await page.emulateMedia({ colorScheme });
      await settled(page);
      const input = await page.screenshot();
      pictures.push(
        width === LAPTOP
          ? {
              input: await sharp(input)
                .resize(LAPTOP / 2)
                .toBuffer(),
              left,
              top: GAP + (index * HEIGHT) / 2,
            }
          : { input, left: left + index * (width + GAP), top: GAP },
      );
    }
    left += width === LAPTOP ? LAPTOP / 2 + GAP : 2 * (width + GAP);
  }
  const create = { width: left, height: HEIGHT + 2 * GAP, channels: 3, background: '#B9AFB5' } as const;
  await sharp({ create }).composite(pictures).toFile(file);
}

const scenes = (await readScenes()).filter(
  ({ area, name }) => wanted.length === 0 || wanted.includes(area) || wanted.includes(name),
);
mkdirSync(FOLDER, { recursive: true });
const [stage, browser] = await Promise.all([
  buildStage(),
  chromium.launch(chromiumOptions('--use-fake-device-for-media-stream')),
]);

const waiting = scenes.values();
async function work(): Promise<void> {
  for (const scene of waiting) {
    const file = `${FOLDER}/${scene.area}-${scene.name.toLowerCase().replace(/\W+/g, '-')}.png`;
    try {
      const page = await stage.play(browser, scene);
      await photograph(page, file);
      await page.close();
      console.log(file);
    } catch (error) {
      console.error(`${scene.name}: ${String(error)}`);
      process.exitCode = 1;
    }
  }
}
await Promise.all(Array.from({ length: Math.min(4, availableParallelism()) }, work));
await Promise.all([browser.close(), stage.stop()]);
