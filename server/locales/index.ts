import { LANGUAGES, type Language } from '@brassard/domain/fields';
import { createInstance, type TFunction } from 'i18next';
import { en } from './en';
import { fr } from './fr';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, fr: { translation: fr } },
  fallbackLng: 'en',
  initAsync: false,
  // Messages are plain text. Whatever puts one into HTML escapes it there.
  interpolation: { escapeValue: false },
});

export const translator = (language: Language): TFunction => i18n.getFixedT(language);

/** The app names one language in `Accept-Language`. */
export const languageOf = ({ headers }: { headers: { 'accept-language'?: string } }): Language =>
  LANGUAGES.find((language) => headers['accept-language']?.startsWith(language)) ?? 'en';
