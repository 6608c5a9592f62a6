import { remembered } from '@brassard/domain/remembered';
import { hashKey, QueryClient } from '@tanstack/react-query';
import type { FileStorage } from '~/services/services';
import type { Client } from './client';
import type { SavedDocument, Snapshot } from './documents';
import { ServerError } from './errors';

/** A copy saved in another format is ignored and fetched again, unless a migration is added here. */
const FORMAT = 1;

export type SavedCache = ReturnType<typeof createSavedCache>;

/** The phone's copies of the server's documents. They never expire, and a failed refresh leaves them as they are. */
export function createSavedCache(client: Client, files: FileStorage) {
  const queryClient = new QueryClient({
    defaultOptions: {
      // The connection decides what "offline" means, and everything is asked for again when it returns.
      queries: {
        networkMode: 'always',
        refetchOnReconnect: false,
        retry: (failures, error) => failures < 2 && error instanceof ServerError && error.status === 500,
      },
      mutations: { networkMode: 'always' },
    },
  });
  queryClient.setQueryDefaults(['saved'], { gcTime: Infinity });
  const queryCache = queryClient.getQueryCache();

  const opened = new Map<string, { document: SavedDocument<unknown>; restored: Promise<void> }>();
  const refreshing = new Map<string, { again: boolean; done: Promise<void> }>();
  /** Copies that there was no room for. They serve from memory, and each refresh tries to save them again. */
  const unsaved = new Set<string>();
  const updateListeners = new Set<(document: SavedDocument<unknown>) => void>();
  const keyOf = ({ name }: { name: string }) => ['saved', name];
  // Rows read this on every change, so it goes straight to the query by its hash.
  const hashOf = remembered((name: string) => hashKey(keyOf({ name })));
  const stateOf = <Data>({ name }: SavedDocument<Data>) =>
    queryCache.get<Snapshot<Data>>(hashOf(name))?.state;

  async function restore(document: SavedDocument<unknown>): Promise<void> {
    const { format, data, etag } = JSON.parse(
      (await files.readText(`${document.name}.json`)) ?? '{}',
    ) as Snapshot<unknown> & { format: number };
    if (format === FORMAT && typeof data === 'object')
      queryClient.setQueryData(keyOf(document), { data, etag });
  }

  /** Reads the saved copy, once. A damaged one counts as none. */
  function open(document: SavedDocument<unknown>): Promise<void> {
    const entry = opened.get(document.name) ?? { document, restored: restore(document).catch(() => {}) };
    opened.set(document.name, entry);
    return entry.restored;
  }

  async function save(document: SavedDocument<unknown>): Promise<void> {
    unsaved.delete(document.name);
    await files
      .write(`${document.name}.json`, JSON.stringify({ format: FORMAT, ...stateOf(document)?.data }))
      .catch(() => unsaved.add(document.name));
  }

  async function makeRoom(): Promise<void> {
    const dispensable = (await files.names()).filter(
      (file) => !opened.get(file.replace('.json', ''))?.document.essential,
    );
    await Promise.all(dispensable.map(files.remove));
    for (const name of opened.keys()) unsaved.add(name);
  }

  async function fetchOnce<Data>(document: SavedDocument<Data>): Promise<void> {
    const before = stateOf(document)?.data;
    await queryClient.prefetchQuery({
      queryKey: keyOf(document),
      queryFn: () => document.fetch(client, stateOf(document)?.data),
    });
    if (stateOf(document)?.data !== before || unsaved.has(document.name)) await save(document);
  }

  /** Never rejects. An answer already under way may predate the call, so another request then follows it. */
  function refresh(document: SavedDocument<unknown>): Promise<void> {
    const running = refreshing.get(document.name);
    if (running) {
      running.again = true;
      return running.done;
    }
    const run = {
      again: true,
      done: open(document).then(async () => {
        while (run.again) {
          run.again = false;
          await fetchOnce(document);
        }
        refreshing.delete(document.name);
      }),
    };
    refreshing.set(document.name, run);
    return run.done;
  }

  /** Changes the saved copy, for something that the server is known to hold by now. */
  async function update<Data>(document: SavedDocument<Data>, change: (data: Data) => Data): Promise<void> {
    await open(document);
    // An answer under way may lack this change, and would undo it.
    const running = refreshing.get(document.name);
    if (running) running.again = true;
    void queryClient.cancelQueries({ queryKey: keyOf(document) });

    const saved = stateOf(document)?.data;
    if (!saved) return;
    queryClient.setQueryData(keyOf(document), {
      data: change(saved.data),
      etag: document.incremental ? saved.etag : undefined,
    });
    updateListeners.forEach((listener) => listener(document));
    await save(document);
  }

  function onUpdate(listener: (document: SavedDocument<unknown>) => void): () => void {
    updateListeners.add(listener);
    return () => updateListeners.delete(listener);
  }

  return {
    queryClient,
    stateOf,
    open,
    refresh,
    update,
    onUpdate,
    makeRoom,
    isOpen: (name: string) => opened.has(name),
    openDocuments: () => [...opened.values()].map(({ document }) => document),
    subscribe: (listener: () => void) => queryCache.subscribe(({ type }) => type === 'updated' && listener()),
  };
}
