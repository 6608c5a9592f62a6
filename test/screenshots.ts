// npm run screenshots -- [area or scene]...   one sheet for each scene; fails on an axe violation or lost text
// npm run screenshots -- --readme             the README's picture
import { mkdirSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { makeSheet } from './pictures/sheet';
import { makeShowcase } from './pictures/showcase';
import { chromiumOptions } from './support/chromium';
import { buildStage, readScenes } from './support/stage';

const FOLDER = 'screenshots';

const { positionals: wanted, values } = parseArgs({
  allowPositionals: true,
  options: { readme: { type: 'boolean' } },
});
const scenes = await readScenes();
const chosen = wanted.flatMap((word) => {
  const named = scenes.filter(({ area, name }) => word === area || word === name);
  if (named.length === 0) throw new Error(`No area or scene in test/scenes is named “${word}”.`);
  return named;
});
const waiting = (wanted.length > 0 ? chosen : scenes).values();

// Without a GPU, a page is painted much sooner when only WebGL goes through the software one.
const browser = await chromium.launch(
  chromiumOptions('--use-fake-device-for-media-stream', '--disable-gpu-compositing'),
);
const stage = await buildStage({ deviceScaleFactor: values.readme ? 2 : 1 });

async function makeSheets(): Promise<void> {
  mkdirSync(FOLDER, { recursive: true });
  for (const scene of waiting) {
    const file = `${FOLDER}/${scene.area}-${scene.name.toLowerCase().replace(/\W+/g, '-')}.png`;
    const faults = await stage
      .play(browser, scene, (page) => makeSheet(page, file))
      .catch((error) => [String(error)]);
    if (!browser.isConnected()) throw new Error('The browser has closed.');
    console.log([file, ...faults].join('\n  ✗ '));
    if (faults.length > 0) process.exitCode = 1;
  }
}

try {
  if (values.readme) await makeShowcase(browser, stage, 'docs/screens.png');
  else await Promise.all(Array.from({ length: Math.min(6, availableParallelism() + 1) }, makeSheets));
} finally {
  await Promise.all([browser.close(), stage.stop()]);
}
