import { randomUUID } from 'node:crypto';
import type { Services } from '../../app/services/services';

/** A phone's storage and system services, in memory. A test adds its way to a server. */
export function memoryDevice() {
  const records = new Map<string, string>();
  const files = new Map<string, string | Uint8Array>();
  const networkListeners = new Set<(connected: boolean) => void>();
  const crashes: unknown[] = [];
  let token: string | null = null;

  const services: Omit<Services, 'serverUrl' | 'http' | 'openSocket'> = {
    watchNetwork(listener) {
      networkListeners.add(listener);
      return () => networkListeners.delete(listener);
    },
    records: {
      keys: async () => [...records.keys()],
      read: async (key) => records.get(key) ?? null,
      write: async (key, text) => void records.set(key, text),
      remove: async (key) => void records.delete(key),
    },
    files: {
      names: async () => [...files.keys()],
      readText: async (name) => files.get(name)?.toString() ?? null,
      uriOf: async (name) => (files.has(name) ? `file:///${name}` : null),
      write: async (name, content) => void files.set(name, content),
      remove: async (name) => void files.delete(name),
      clear: async () => files.clear(),
    },
    tokenVault: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    push: {
      permission: async () => 'denied',
      register: async () => 'denied',
      onReceive: () => () => {},
      schedule: async () => {},
      cancelAll: async () => {},
    },
    crashes: { report: (error) => crashes.push(error) },
    clock: { now: () => Date.now() },
    newId: () => randomUUID(),
  };

  const setConnected = (connected: boolean) => networkListeners.forEach((listener) => listener(connected));
  return { services, records, files, crashes, setConnected };
}
