import { readFile } from 'node:fs/promises';
import { build, type Plugin } from 'esbuild';
import subsetFont from 'subset-font';

/** Through Latin Extended-A. Other scripts fall back to the phone's own font. */
const LETTERS = String.fromCodePoint(...Array.from({ length: 0x160 }, (_, index) => 0x20 + index)) + '–’…−';

const inlineFonts: Plugin = {
  name: 'inline-fonts',
  setup(bundler) {
    bundler.onLoad({ filter: /\.ttf$/ }, async ({ path }) => ({
      contents: await subsetFont(await readFile(path), LETTERS, { targetFormat: 'woff' }),
      loader: 'dataurl',
    }));
  },
};

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [`${import.meta.dirname}/page/${entry}`],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome92', 'safari16'],
    plugins: [inlineFonts],
  });
  return outputFiles.map((file) => file.text).join('');
}

/** One document that needs no file or network, and whose policy lets it reach neither. */
export async function buildPage(): Promise<string> {
  const [script, styles] = await Promise.all([bundle('main.ts'), bundle('page.css')]);
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline'; style-src 'unsafe-inline'; font-src data:">
<title>Brassard</title>
<style>${styles}</style>
</head>
<body><script>${script}</script></body>
</html>`;
}
