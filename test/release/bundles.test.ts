import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import congress from '../../dev/sample/data/congress.json';

const ROOT = join(import.meta.dirname, '../..');
/** Minifying drops file names but keeps texts, so dev/ is known by its sentences and email addresses. */
const PHRASE = /\b[A-Z][a-z]+(?: [a-z]+){3,}|\b[a-z.]{1,40}@example\.org/g;

const textsIn = (folder, pattern) =>
  readdirSync(join(ROOT, folder), { recursive: true })
    .filter((file) => pattern.test(file) && !/^(dist|node_modules|\.)|\.test\./.test(file))
    .map((file) => readFileSync(join(ROOT, folder, file), 'utf8'));
const phrasesOf = (texts) => new Set(texts.flatMap((text) => text.match(PHRASE) ?? []));
const sourcePhrases = (...folders) =>
  phrasesOf(folders.flatMap((folder) => textsIn(folder, /\.(tsx?|json|csv|svg)$/)));

const shipped = sourcePhrases('app', 'domain', 'map', 'server');
const devOnly = [...sourcePhrases('dev')].filter((phrase) => !shipped.has(phrase));

test('the test logins are among what is looked for', () => {
  expect(devOnly).toEqual(expect.arrayContaining(Object.values(congress.logins)));
});

const RELEASES = {
  server: 'server/dist',
  web: 'app/dist',
  iOS: 'app/dist-phones/_expo/static/js/ios',
  Android: 'app/dist-phones/_expo/static/js/android',
};

test.each(Object.keys(RELEASES))('the %s release holds no text from dev/', (release) => {
  const phrases = phrasesOf(textsIn(RELEASES[release], /\.(js|html)$/));
  expect([...phrases].filter((phrase) => shipped.has(phrase)).length).toBeGreaterThan(50);
  expect(devOnly.filter((phrase) => phrases.has(phrase))).toEqual([]);
});

test.each(['server', 'iOS', 'Android'])('the %s source map lists no file of dev/ or test/', (release) => {
  const ours = textsIn(RELEASES[release], /\.map$/)
    .flatMap((map) => JSON.parse(map).sources)
    .filter((file) => !file.includes('node_modules'));
  expect(ours).toContainEqual(expect.stringContaining('/domain/'));
  expect(ours.filter((file) => /\/(dev|test|bench)\/|\.test\./.test(file))).toEqual([]);
});
