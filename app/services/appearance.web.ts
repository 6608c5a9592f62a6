import { useSyncExternalStore } from 'react';
import { schemes } from '~/theme';
import type { AppAppearance } from './appearance';

export function tellSystem({ scheme, language }: AppAppearance): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
  // Safari tints its own bars with this.
  document.body.style.backgroundColor = schemes[scheme].page;
}

function onLanguageChange(listener: () => void): () => void {
  window.addEventListener('languagechange', listener);
  return () => window.removeEventListener('languagechange', listener);
}

/** expo-localization would first load the number formats of each of the browser's languages. */
export const useSystemLanguage = (): string =>
  useSyncExternalStore(onLanguageChange, () => navigator.language.replace(/-.*/, ''));
