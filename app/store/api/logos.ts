import type { Directory } from '@brassard/domain/exhibitors/directory';
import type { Logo } from '@brassard/domain/exhibitors/logoSchemas';
import { LOGO_FOLDER, LOGOS_IN_A_BATCH } from '@brassard/domain/exhibitors/logos';
import memoizeOne from 'memoize-one';
import { useEffect, useSyncExternalStore } from 'react';
import { createStore } from 'zustand/vanilla';
import type { FileStorage } from '~/services/services';
import type { Account } from '../account';
import { useAccount } from '../context';

/** The addresses of the logos that screens have asked for. A logo's path is also the name of its file. */
const shelfOf = memoizeOne((files: FileStorage) => {
  const uris = new Map<string, string | null>();
  const changes = createStore(() => ({}));
  return {
    uris,
    subscribe: changes.subscribe,
    async look(path: string): Promise<void> {
      uris.set(path, null);
      const uri = await files.uriOf(path).catch(() => null);
      if (!uri) return;
      uris.set(path, uri);
      changes.setState({});
    },
  };
});

/** Where an `Image` finds a logo, or null while the phone does not have it. */
export function useLogoUri(path: string | null): string | null {
  const { uris, subscribe, look } = shelfOf(useAccount().files);
  useEffect(() => {
    if (path && !uris.has(path)) void look(path);
  }, [path, uris, look]);
  return useSyncExternalStore(subscribe, () => uris.get(path ?? '') ?? null);
}

const bytesOf = (base64: string) => Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));

/** Keeps the directory's logos, and no others, on the phone. What a fault cuts short is taken up on reconnecting. */
export function keepLogos(account: Account, readDirectory: () => Directory | undefined): () => void {
  const { client, files, connection } = account;
  const shelf = shelfOf(files);
  let latest: Directory | undefined;
  let turn = Promise.resolve();

  async function download(paths: string[]): Promise<void> {
    for (const { path, base64 } of await client.get<Logo[]>('/logos', { query: { paths: paths.join() } })) {
      await files.write(path, bytesOf(base64));
      if (shelf.uris.has(path)) await shelf.look(path);
    }
  }

  async function catchUp(directory: Directory | undefined): Promise<void> {
    if (!directory || directory !== latest) return;
    const kept = (await files.names()).filter((name) => name.startsWith(LOGO_FOLDER));
    const missing = new Set(
      [...directory.sponsors, ...directory.sorted].flatMap(({ logoPath }) => logoPath ?? []),
    );
    for (const path of kept) {
      if (missing.delete(path)) continue;
      shelf.uris.delete(path);
      await files.remove(path);
    }

    while (missing.size > 0 && directory === latest) {
      const awaited = [...shelf.uris.keys()].filter((path) => missing.has(path)).reverse();
      const batch = [...new Set([...awaited, ...missing])].slice(0, LOGOS_IN_A_BATCH);
      await download(batch);
      batch.forEach((path) => missing.delete(path));
    }
  }

  function takeTurn(): void {
    const directory = (latest = readDirectory());
    // With no connection or no room, the monogram stands in.
    turn = turn.then(() => catchUp(directory)).catch(() => {});
  }

  const subscriptions = [
    account.subscribe(() => readDirectory() !== latest && takeTurn()),
    connection.onReconnect(takeTurn),
  ];
  return () => {
    latest = undefined;
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
