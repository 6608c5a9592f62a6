import type { Language } from '@brassard/domain/fields';
import { useLocales } from 'expo-localization';
import { Appearance } from 'react-native';

export interface AppAppearance {
  scheme: 'light' | 'dark';
  followsSystem: boolean;
  language: Language;
}

/** Makes what the system draws for us, such as keyboards and scroll bars, match the app. */
export function tellSystem({ scheme, followsSystem }: AppAppearance): void {
  Appearance.setColorScheme(followsSystem ? 'unspecified' : scheme);
}

/** Its code, such as `fr`. */
export const useSystemLanguage = (): string | null => useLocales()[0].languageCode;
