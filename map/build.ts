import { mkdir, writeFile } from 'node:fs/promises';
import { buildPage } from './buildPage';

const DIST = `${import.meta.dirname}/dist`;

/** Each is a file of its own, so that the app loads the page and the models only when the map opens. */
const bundled = { page: await buildPage() };

await mkdir(DIST, { recursive: true });
for (const [name, content] of Object.entries(bundled)) {
  await writeFile(`${DIST}/${name}.json`, JSON.stringify(content));
}
