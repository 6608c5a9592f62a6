import { mkdir, writeFile } from 'node:fs/promises';
import { build } from 'esbuild';
import { buildVenue } from './builder/buildVenue';
import { readDrawings } from './builder/readDrawings';
import { buildPage } from './buildPage';

const DIST = `${import.meta.dirname}/dist`;

const venue = await buildVenue(await readDrawings(`${import.meta.dirname}/drawings`));

/** Each is a file of its own, so that the app loads the page and the models only when the map opens. */
const bundled = {
  // Metro's `import()` copies every key of what it loads, and a bare string has one for each character.
  page: { html: await buildPage() },
  ...venue,
};

await mkdir(DIST, { recursive: true });
for (const [name, content] of Object.entries(bundled)) {
  await writeFile(`${DIST}/${name}.json`, JSON.stringify(content));
}

// The server builds uploaded drawings in a thread, which needs a plain JavaScript file.
await build({
  entryPoints: [`${import.meta.dirname}/builder/worker.ts`],
  outfile: `${DIST}/builderWorker.cjs`,
  bundle: true,
  platform: 'node',
});
