import { watchOtherTabs } from './otherTabs.web';
import type { TokenVault } from './services';

const KEY = 'brassard.token';

export const tokenVault: TokenVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  clear: async () => localStorage.removeItem(KEY),
  watch: (listener) => watchOtherTabs(KEY, listener),
};
