import type { Page } from '@playwright/test';
import { PHONE } from '../support/chromium';
import { settled } from '../support/stage';

export const { width: WIDTH, height: HEIGHT } = PHONE.viewport;
export const LAPTOP = 1280;
/** What a phone's status bar and home bar cover. */
export const BARS = { top: 47, bottom: 20 };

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
    await Promise.all([
      page.setViewportSize({ width, height: HEIGHT }),
      page.emulateMedia({ colorScheme }),
      devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: width === LAPTOP ? {} : BARS }),
      page.evaluate(
        (device) => {
          document.documentElement.style.fontSize = device.textSize;
          dispatchEvent(new Event('resize'));
          Object.defineProperty(navigator, 'languages', { value: [device.language], configurable: true });
          dispatchEvent(new Event('languagechange'));
        },
        { language, textSize },
      ),
    ]);
    if (language === 'fr') await page.locator('html[lang=fr]').waitFor();
    await settled(page);
    const { data } = await devTools.send('Page.captureScreenshot', { optimizeForSpeed: true });
    return Buffer.from(data, 'base64');
  };
}
