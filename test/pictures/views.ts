import type { Page } from '@playwright/test';
import { PHONE } from '../support/chromium';
import { BARS, settled } from '../support/stage';

export const { width: WIDTH, height: HEIGHT } = PHONE.viewport;
export const LAPTOP = 1280;

export interface View {
  width: number;
  colorScheme: 'light' | 'dark';
  language?: 'fr';
  textSize?: '200%';
}

/** Gives a function that photographs a view. It changes the device under the open page, which so keeps its state. */
export async function cameraOn(page: Page): Promise<(view: View) => Promise<Buffer>> {
  const devTools = await page.context().newCDPSession(page);
  return async ({ width, colorScheme, language = 'en', textSize = '' }) => {
    const english = language === 'fr' && (await page.textContent('body'));
    await Promise.all([
      page.setViewportSize({ width, height: HEIGHT }),
      page.emulateMedia({ colorScheme }),
      devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: width === LAPTOP ? {} : BARS }),
      page.evaluate(
        (device) => {
          document.documentElement.style.fontSize = device.textSize;
          dispatchEvent(new Event('resize'));
          Object.defineProperties(navigator, {
            language: { value: device.language, configurable: true },
            languages: { value: [device.language], configurable: true },
          });
          dispatchEvent(new Event('languagechange'));
        },
        { language, textSize },
      ),
    ]);
    if (english) await page.waitForFunction((before) => document.body.textContent !== before, english);
    await settled(page);
    const { data } = await devTools.send('Page.captureScreenshot', { optimizeForSpeed: true });
    return Buffer.from(data, 'base64');
  };
}
