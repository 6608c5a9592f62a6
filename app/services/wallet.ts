import type { Wallet } from '@brassard/domain/badge/wallets';
import { APPLE_PASS_TYPE } from '@brassard/domain/badge/schemas';
import { SECOND } from '@brassard/domain/time/durations';
import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { sharedFolder } from './fileStorage';

const DOWNLOAD_PATIENCE = 20 * SECOND;

/** Undefined where the user has to say. */
export const deviceWallet = (): Wallet | undefined => (Platform.OS === 'ios' ? 'apple' : 'google');

export async function openPass(wallet: Wallet, url: string): Promise<void> {
  if (wallet === 'google') return void (await openURL(url));
  sharedFolder.create({ idempotent: true });
  const download = new AbortController();
  const timer = setTimeout(() => download.abort(), DOWNLOAD_PATIENCE);
  const pass = await File.downloadFileAsync(url, new File(sharedFolder, 'badge.pkpass'), {
    idempotent: true,
    signal: download.signal,
  }).finally(() => clearTimeout(timer));
  await shareAsync(pass.uri, { mimeType: APPLE_PASS_TYPE, UTI: 'com.apple.pkpass' });
}
