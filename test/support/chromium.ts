import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** This list replaces Playwright's own. */
const DISABLED_FEATURES = [
  // The address bar's pages take over a second of CPU for each window, even a headless one.
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup', 'InitialWebUI'],
  ...[
    'AimEnabled',
    'LensOverlay',
    'MediaRouter',
    'NetworkTimeServiceQuerying',
    'OptimizationHints',
    'Translate',
  ],
  ...[
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
    'HttpsUpgrades',
    'PaintHolding',
  ],
];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  hasTouch: true,
  // A test of a cold start offline allows them.
  serviceWorkers: 'block',
} satisfies BrowserContextOptions;

/** Chromium from `CHROMIUM_PATH` or `PATH`, with WebGL drawn in software where there is no GPU. */
export function chromiumOptions(...args: string[]): LaunchOptions {
  const onPath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH ?? onPath.find((path) => existsSync(path));
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: ['--enable-unsafe-swiftshader', `--disable-features=${DISABLED_FEATURES.join()}`, ...args],
  };
}

export const LAPTOP = { viewport: { width: 1280, height: 800 }, isMobile: false };
