import type { Wallet } from '@brassard/domain/badge/wallets';

export function deviceWallet(): Wallet | undefined {
  if (/iPhone/.test(navigator.userAgent)) return 'apple';
  return /Android/.test(navigator.userAgent) ? 'google' : undefined;
}

/** In this tab, because a browser blocks a new one that opens after a request. */
export const openPass = async (_wallet: Wallet, url: string): Promise<void> => location.assign(url);
