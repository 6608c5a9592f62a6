import type { ChangedFrame, ReadyFrame } from '@brassard/domain/sync/documents';
import { HOUR, MINUTE, SECOND } from '@brassard/domain/time/durations';
import type { Connection } from './connection';
import type { SavedDocument } from './documents';
import type { LiveLink } from './liveLink';
import type { SavedCache } from './savedCache';

/** A socket that opens says what to refresh, so it gets a moment to do so before we ask for everything. */
const SOCKET_GRACE = 3 * SECOND;
/** A few changes have no event, such as a request that lapses, so a reconnection checks everything this often. */
const FULL_CHECK_INTERVAL = HOUR;

interface Parts {
  connection: Connection;
  link: LiveLink;
  cache: SavedCache;
  documents: SavedDocument<unknown>[];
  onFresh(): void;
}

/** Refreshes documents when the server says that they changed, and all of them when it cannot say which. */
export function keepFresh({ connection, link, cache, documents, onFresh }: Parts) {
  const known = () => [
    ...new Map([...cache.openDocuments(), ...documents].map((one) => [one.name, one])).values(),
  ];
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  /** A socket tells of each change only once, even if the fetch then fails. */
  const unfetched = new Set<string>();
  let isFullCheckDue = false;

  /** While one is waiting under this name, another is not needed. */
  function soon(name: string, delay: number, action: () => unknown): void {
    if (timers.has(name)) return;
    timers.set(
      name,
      setTimeout(() => timers.delete(name) && action(), delay),
    );
  }

  const isFetched = (document: SavedDocument<unknown>) => cache.stateOf(document)?.status === 'success';
  const isBehind = (document: SavedDocument<unknown>) => unfetched.has(document.name) || !isFetched(document);
  /** A copy without an ETag was last changed by this phone, and the server has not confirmed it since. */
  const isUnconfirmed = (document: SavedDocument<unknown>) => !cache.stateOf(document)?.data?.etag;

  async function refresh(stale: SavedDocument<unknown>[]): Promise<void> {
    await Promise.all(
      stale.map(async (document) => {
        await cache.refresh(document);
        if (isFetched(document)) unfetched.delete(document.name);
        else unfetched.add(document.name);
      }),
    );
    if (!documents.some(isBehind)) onFresh();
  }

  const refreshLiveLists = () => void cache.queryClient.invalidateQueries({ queryKey: ['live'] });

  function refreshAll(): Promise<void> {
    timers.forEach((timer) => clearTimeout(timer));
    timers.clear();
    isFullCheckDue = false;
    refreshLiveLists();
    return refresh(known());
  }

  function resume({ documents: changed }: ReadyFrame): Promise<void> {
    if (!changed || isFullCheckDue) return refreshAll();
    refreshLiveLists();
    const mayDiffer = (document: SavedDocument<unknown>) =>
      changed.includes(document.name) || isBehind(document) || isUnconfirmed(document);
    return refresh(known().filter(mayDiffer));
  }

  /** Some networks let no socket through. */
  function catchUp(): void {
    const behind = known().filter(isBehind);
    if (!link.isReady()) void refreshAll();
    else if (behind.length > 0) void refresh(behind);
  }

  const subscriptions = [
    link.on('ready', resume),
    link.on<ChangedFrame>('changed', ({ documents: names, spreadMs }) => {
      for (const document of known().filter(({ name }) => names.includes(name))) {
        soon(document.name, Math.random() * spreadMs, () => refresh([document]));
      }
    }),
    // A write's answer can come long after the news of it, and of later changes, and is then laid over the newer copy.
    cache.onUpdate((document) =>
      soon(`confirm ${document.name}`, SOCKET_GRACE, () => isUnconfirmed(document) && refresh([document])),
    ),
    connection.onReconnect(() => {
      if (link.isReady()) refreshLiveLists();
      soon('*', SOCKET_GRACE, catchUp);
    }),
  ];
  soon('*', SOCKET_GRACE, refreshAll);
  const intervals = [
    setInterval(() => connection.isOnline() && catchUp(), MINUTE),
    setInterval(() => (isFullCheckDue = true), FULL_CHECK_INTERVAL),
  ];

  return {
    refreshAll,
    stop() {
      intervals.forEach((interval) => clearInterval(interval));
      timers.forEach((timer) => clearTimeout(timer));
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
