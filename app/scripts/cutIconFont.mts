// Cuts MaterialCommunityIcons down to the icons that the app names: the whole font is 1.3 MB.
import { mkdir, readdir, readFile, writeFile } from 'node:fs/promises';
import subsetFont from 'subset-font';

const SOURCES = ['components', 'navigation', 'screens'];
const FOLDER = 'assets/dist';

const fromIconSet = (file: string) =>
  readFile(new URL(import.meta.resolve(`@expo/vector-icons/build/vendor/react-native-vector-icons/${file}`)));

const quotedWords = new Set<string | undefined>();
for (const folder of SOURCES) {
  for (const file of (await readdir(folder, { recursive: true })).filter((name) => /\.tsx?$/.test(name))) {
    const source = await readFile(`${folder}/${file}`, 'utf8');
    for (const [, word] of source.matchAll(/['"]([a-z0-9-]+)['"]/g)) quotedWords.add(word);
  }
}

const allGlyphs = JSON.parse(String(await fromIconSet('glyphmaps/MaterialCommunityIcons.json'))) as object;
const glyphs = Object.fromEntries(Object.entries(allGlyphs).filter(([name]) => quotedWords.has(name)));
const font = await fromIconSet('Fonts/MaterialCommunityIcons.ttf');

await mkdir(FOLDER, { recursive: true });
await writeFile(`${FOLDER}/icons.json`, JSON.stringify(glyphs));
await writeFile(
  `${FOLDER}/icons.ttf`,
  await subsetFont(font, String.fromCodePoint(...Object.values(glyphs))),
);
