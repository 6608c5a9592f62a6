import type { Language } from '@brassard/domain/fields';
import en from 'i18n-iso-countries/langs/en.json';
import fr from 'i18n-iso-countries/langs/fr.json';
import memoizeOne from 'memoize-one';

const namesIn = (language: Language): Record<string, string | string[]> =>
  (language === 'fr' ? fr : en).countries;

/** Empty for no country. */
export const countryName = (code: string, language: Language): string =>
  [namesIn(language)[code]].flat()[0] ?? code;

export const countryOptions = memoizeOne((language: Language) =>
  Object.keys(namesIn(language))
    .map((value) => ({ value, label: countryName(value, language) }))
    .sort((a, b) => a.label.localeCompare(b.label, language)),
);
