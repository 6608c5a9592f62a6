import type { AppAppearance } from './appearance';

export function tellSystem({ scheme, language }: AppAppearance): void {
  document.documentElement.lang = language;
  document.documentElement.style.colorScheme = scheme;
}
