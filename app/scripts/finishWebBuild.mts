// Readies Expo's web export for bad Wi-Fi: styles in the page, a service worker, and files compressed ahead of time.
import { readFileSync } from 'node:fs';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { generateSW } from 'workbox-build';

const FOLDER = 'dist';

// Each style sheet is a few lines, and its request would hold up the start.
const page = await readFile(`${FOLDER}/index.html`, 'utf8');
await writeFile(
  `${FOLDER}/index.html`,
  page.replace(/<link rel="(preload|stylesheet)" href="\/app\/([^"]+\.css)"[^>]*>/g, (_, rel, file) =>
    rel === 'stylesheet' ? `<style>${readFileSync(`${FOLDER}/${file}`, 'utf8')}</style>` : '',
  ),
);

const { warnings } = await generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*.{html,js,css,ttf,png,wasm,webmanifest}'],
  // Workbox would leave out the fonts, whose path runs through node_modules.
  globIgnores: [],
  dontCacheBustURLsMatching: /^(_expo\/static|assets)\//,
  maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
  navigateFallback: 'index.html',
  importScripts: ['notification-taps.js'],
  // The very first visit can then open screens offline that it has not yet downloaded.
  clientsClaim: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
  swDest: `${FOLDER}/service-worker.js`,
});
if (warnings.length > 0) throw new Error(warnings.join('\n'));

const compressible = (await readdir(FOLDER, { recursive: true })).filter((file) =>
  /\.(js|ttf|wasm)$/.test(file),
);
await Promise.all(
  compressible.map(async (file) => {
    const bytes = await readFile(`${FOLDER}/${file}`);
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${FOLDER}/${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    await writeFile(`${FOLDER}/${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
  }),
);
