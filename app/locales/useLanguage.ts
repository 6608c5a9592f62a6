import type { Language } from '@brassard/domain/fields';
import { remembered } from '@brassard/domain/remembered';
import type { TFunction } from 'i18next';
import { useSyncExternalStore } from 'react';
import { currentLanguage, i18n } from './i18n';

function onLanguageChange(listener: () => void): () => void {
  i18n.on('languageChanged', listener);
  return () => i18n.off('languageChanged', listener);
}

export const useLanguage = (): Language => useSyncExternalStore(onLanguageChange, currentLanguage);

const MOST_REMEMBERED = 1000;

/** Rows repeat the same few texts, and i18next works each one out afresh. */
export const translatorFor = remembered((language: Language): TFunction => {
  const t = i18n.getFixedT(language) as (key: string, values?: object) => string;
  const texts = new Map<string, string>();
  return ((key: string, values?: object) => {
    const name = values ? key + JSON.stringify(values) : key;
    if (texts.size > MOST_REMEMBERED) texts.clear();
    if (!texts.has(name)) texts.set(name, t(key, values));
    return texts.get(name);
  }) as TFunction;
});

/** `t` for the rows of a list, where `useTranslation` would copy the whole i18next instance for each one. */
export const useRowTranslator = () => translatorFor(useLanguage());
