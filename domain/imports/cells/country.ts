import countries from 'i18n-iso-countries';
import { problem } from '../findings';
import type { CellReader } from '../table/readCells';
import { wordsOf } from '../text';

/** Where two languages spell different countries alike, the later one stands. */
const LANGUAGES = ['nb', 'sv', 'pl', 'nl', 'pt', 'it', 'es', 'de', 'fr', 'en'];

/** Everyday and ISO names that the library lacks. */
const OTHER_NAMES = {
  BN: ['Brunei'],
  BO: ['Plurinational State of Bolivia'],
  CD: ['DR Congo', 'DRC', 'RDC', 'Congo-Kinshasa'],
  CG: ['Congo-Brazzaville'],
  CZ: ['Tchéquie'],
  FK: ['Falkland Islands'],
  FM: ['Micronesia'],
  GB: [
    'England',
    'Scotland',
    'Wales',
    'Northern Ireland',
    'United Kingdom of Great Britain and Northern Ireland',
  ],
  HK: ['Hong Kong SAR', 'Hong Kong SAR China'],
  KG: ['Kirghizstan'],
  KP: ["Democratic People's Republic of Korea"],
  MM: ['Burma'],
  NL: ['Holland'],
  PS: ['Palestinian Territories'],
  SV: ['Salvador'],
  SY: ['Syria'],
  TL: ['East Timor', 'Timor oriental'],
  TZ: ['Tanzanie'],
  US: ['États-Unis', 'Vereinigte Staaten'],
  VA: ['Vatican', 'Vatican City', 'Holy See'],
  VE: ['Bolivarian Republic of Venezuela'],
  VN: ['Viet Nam'],
};

const FILLER = ['the', 'of', 'and'];

/** Word order is left out, so that "Korea, Republic of" is "Republic of Korea". */
const keyOf = (name: string) =>
  wordsOf(name.replace(/\bSt\b/gi, 'Saint ').replaceAll('.', ''))
    .filter((word) => !FILLER.includes(word))
    .sort()
    .join(' ');

/** A name that two countries share, such as "Congo", leads to neither. */
function indexNames(names: Record<string, string[]>): [string, string | null][] {
  const index = new Map<string, string | null>();
  for (const [code, spellings] of Object.entries(names)) {
    for (const key of new Set(spellings.map(keyOf))) index.set(key, index.has(key) ? null : code);
  }
  return [...index];
}

const codeByName = new Map([
  ...LANGUAGES.flatMap((language) => indexNames(countries.getNames(language, { select: 'all' }))),
  ...indexNames(OTHER_NAMES),
  ...Object.entries(countries.getAlpha2Codes()).flatMap(([code, longCode]) =>
    indexNames({ [code]: [code, longCode] }),
  ),
]);

export const readCountry: CellReader = (text) => codeByName.get(keyOf(text)) ?? problem('country');
