import type { ChangedFrame } from '@brassard/domain/sync/documents';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import type { Connection } from './connection';
import type { SavedDocument } from './documents';
import type { LiveLink } from './liveLink';
import type { SavedCache } from './savedCache';

/** A socket that opens refreshes everything, so it gets a moment to do so before we ask without it. */
const SOCKET_GRACE = SECOND;

interface Parts {
  connection: Connection;
  link: LiveLink;
  cache: SavedCache;
  documents: SavedDocument<unknown>[];
  onFresh(): void;
}

/** Refreshes documents when the server says that they changed, and all of them after any time out of touch. */
export function keepFresh({ connection, link, cache, documents, onFresh }: Parts) {
  const known = () => [
    ...new Map([...cache.openDocuments(), ...documents].map((one) => [one.name, one])).values(),
  ];
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  /** While one is waiting under this name, another is not needed. */
  function soon(name: string, delay: number, action: () => unknown): void {
    if (timers.has(name)) return;
    timers.set(
      name,
      setTimeout(() => timers.delete(name) && action(), delay),
    );
  }

  async function refresh(stale: SavedDocument<unknown>[]): Promise<void> {
    await Promise.all(stale.map(cache.refresh));
    if (documents.every((document) => cache.stateOf(document)?.status === 'success')) onFresh();
  }

  function refreshAll(): Promise<void> {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    void cache.queryClient.invalidateQueries({ queryKey: ['live'] });
    return refresh(known());
  }

  /** Some networks let no socket through, and a socket tells of each change only once, even if the fetch then fails. */
  function catchUp(): void {
    const failed = known().filter((document) => cache.stateOf(document)?.status === 'error');
    if (!link.isReady()) void refreshAll();
    else if (failed.length > 0) void refresh(failed);
  }

  const subscriptions = [
    link.on('ready', refreshAll),
    link.on<ChangedFrame>('changed', ({ documents: names, spreadMs }) => {
      for (const document of known().filter(({ name }) => names.includes(name))) {
        soon(document.name, Math.random() * spreadMs, () => refresh([document]));
      }
    }),
    connection.onReconnect(() => soon('*', SOCKET_GRACE, refreshAll)),
  ];
  // On an old phone, drawing the first screen alone can use up the usual grace.
  soon('*', 3 * SOCKET_GRACE, refreshAll);
  const polling = setInterval(() => connection.isOnline() && catchUp(), MINUTE);

  return {
    refreshAll,
    stop() {
      clearInterval(polling);
      timers.forEach((timer) => clearTimeout(timer));
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
