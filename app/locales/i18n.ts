import './pluralRules';
import type { Language } from '@brassard/domain/fields';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { en } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  // React Native never reads text as markup.
  interpolation: { escapeValue: false },
});

export const currentLanguage = (): Language => (i18n.language === 'fr' ? 'fr' : 'en');

export async function setLanguage(language: Language): Promise<void> {
  if (language === currentLanguage()) return;
  if (language === 'fr') i18n.addResourceBundle('fr', 'translation', (await import('./fr')).fr);
  await i18n.changeLanguage(language);
}
