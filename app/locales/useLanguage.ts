import type { Language } from '@brassard/domain/fields';
import { remembered } from '@brassard/domain/remembered';
import { useSyncExternalStore } from 'react';
import { currentLanguage, i18n } from './i18n';

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export const useLanguage = (): Language => useSyncExternalStore(onLanguageChange, currentLanguage);

const translatorFor = remembered((language: Language) => i18n.getFixedT(language));

/** `t` for the rows of a list, where `useTranslation` would copy the whole i18next instance for each one. */
export const useRowTranslator = () => translatorFor(useLanguage());
