import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';
import { createCrashReporter } from './crashes';
import { fileStorage } from './fileStorage';
import { createHttp } from './http';
import { watchNetwork } from './network';
import { watchOtherTabs } from './otherTabs';
import type { Services } from './services';
import { openWebSocket } from './socket';
import { tokenVault } from './tokenVault';

/** The real services. The entry point adds the push gateway. */
export const createServices = (serverUrl: string): Omit<Services, 'push'> => ({
  serverUrl,
  http: createHttp(serverUrl),
  openSocket: (events) => openWebSocket(serverUrl, events),
  watchNetwork,
  records: {
    keys: () => AsyncStorage.getAllKeys(),
    read: (key) => AsyncStorage.getItem(key),
    write: (key, text) => AsyncStorage.setItem(key, text),
    remove: (key) => AsyncStorage.removeItem(key),
    watch: watchOtherTabs,
  },
  files: fileStorage,
  tokenVault,
  crashes: createCrashReporter(),
  clock: { now: () => Date.now() },
  // Browsers keep randomUUID from pages served over plain HTTP.
  newId: () => v4({ random: getRandomValues(new Uint8Array(16)) }),
});
