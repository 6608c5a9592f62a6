import { clear, createStore, del, get, keys, set, type UseStore } from 'idb-keyval';
import type { FileStorage } from './services';

const store = createStore('brassard', 'files');

/**
 * Commits at once. WebKit freezes a page that is left, for the Back button, and a transaction that still waited for
 * that page would keep every later one from starting.
 */
const database: UseStore = (mode, work) =>
  store(mode, (files) => {
    const result = work(files);
    files.transaction.commit();
    return result;
  });

const objectUrls = new Map<string, string>();

function releaseUrl(name: string): void {
  URL.revokeObjectURL(objectUrls.get(name) ?? '');
  objectUrls.delete(name);
}

export const fileStorage: FileStorage = {
  names: async () => keys<string>(database),
  readText: async (name) => (await get<string>(name, database)) ?? null,
  async uriOf(name) {
    const content = objectUrls.has(name) ? undefined : await get<BlobPart>(name, database);
    if (content && !objectUrls.has(name)) objectUrls.set(name, URL.createObjectURL(new Blob([content])));
    return objectUrls.get(name) ?? null;
  },
  async write(name, content) {
    releaseUrl(name);
    await set(name, content, database);
  },
  async remove(name) {
    releaseUrl(name);
    await del(name, database);
  },
  async clear() {
    [...objectUrls.keys()].forEach(releaseUrl);
    await clear(database);
  },
};
