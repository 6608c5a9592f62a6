import { describe, expect, test } from 'vitest';
import { en as appEn } from '../app/locales/en';
import { fr as appFr } from '../app/locales/fr';
import { en as serverEn } from '../server/locales/en';
import { fr as serverFr } from '../server/locales/fr';

const entriesOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : entriesOf(value, `${prefix}${key}.`),
  );

/** A singular may spell its number out, so `count` is left aside. */
const blanksOf = (text) =>
  [...new Set([...text.matchAll(/{{(\w+)/g)].map(([, name]) => name))]
    .filter((name) => name !== 'count')
    .sort();

describe.each([
  ['app', appEn, appFr],
  ['server', serverEn, serverFr],
])('the %s', (_name, english, french) => {
  const shape = (texts) => Object.fromEntries(entriesOf(texts).map(([key, text]) => [key, blanksOf(text)]));

  test('has every text in both languages, with the same blanks to fill', () => {
    expect(shape(french)).toEqual(shape(english));
  });

  test('has one French word for each thing, and no line can start with its punctuation', () => {
    const strays =
      /participant|conversation|scène|société|organisme|parrainage|boîte de réception| [:;?!»]|« /i;
    expect(entriesOf(french).filter(([, text]) => strays.test(text))).toEqual([]);
  });

  test('has a singular for each plural, and no empty text', () => {
    const keys = Object.keys(shape(english));
    const stems = (suffix) =>
      keys.filter((key) => key.endsWith(suffix)).map((key) => key.slice(0, -suffix.length));
    expect(stems('_one').sort()).toEqual(stems('_other').sort());
    expect([...entriesOf(english), ...entriesOf(french)].filter(([, text]) => text.trim() === '')).toEqual(
      [],
    );
  });
});
