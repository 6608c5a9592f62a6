import type { Page } from '@playwright/test';
import sharp, { type OverlayOptions } from 'sharp';
import { axeFaults } from '../support/axe';
import { lostText } from './lostText';
import { cameraOn, HEIGHT, LAPTOP, WIDTH, type View } from './views';

const GAP = 12;
const SMALL = 320;

const VIEWS: (View & { axe?: 'all' | 'colours' })[] = [
  { width: WIDTH, colorScheme: 'light', axe: 'all' },
  { width: WIDTH, colorScheme: 'dark', axe: 'colours' },
  { width: SMALL, colorScheme: 'dark' },
  { width: SMALL, colorScheme: 'light', language: 'fr' },
  { width: WIDTH, colorScheme: 'light', textSize: '200%' },
  { width: LAPTOP, colorScheme: 'light' },
  { width: LAPTOP, colorScheme: 'dark' },
];

/** Writes the page in each view, side by side, and returns the faults that the views show. */
export async function makeSheet(page: Page, file: string): Promise<string[]> {
  const photograph = await cameraOn(page);
  const pictures: OverlayOptions[] = [];
  const faults = [];
  let left = GAP;
  for (const { axe, ...view } of VIEWS) {
    const input = await photograph(view);
    if (view.width === LAPTOP) {
      // At half size, the dark one under the light one.
      const top = GAP + (view.colorScheme === 'dark' ? HEIGHT / 2 : 0);
      const half = sharp(input).resize(LAPTOP / 2);
      pictures.push({ input: await half.toBuffer(), left, top });
    } else {
      pictures.push({ input, left, top: GAP });
      left += view.width + GAP;
    }
    const found = [...(await lostText(page)), ...(axe ? await axeFaults(page, axe) : [])];
    faults.push(...found.map((fault) => `${Object.values(view).join(' ')}: ${fault}`));
  }
  const size = { width: left + LAPTOP / 2 + GAP, height: HEIGHT + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: '#B9AFB5' } })
    .composite(pictures)
    .png({ compressionLevel: 2 })
    .toFile(file);
  return faults;
}
