import memoizeOne from 'memoize-one';
import { use, useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from './account';
import { AccountContext, useAccount, useAppStore } from './context';
import type { SavedDocument } from './documents';
import type { LocalValue } from './localValues';
import type { Write, WriteKind } from './writes';

function useOpened(document: SavedDocument<unknown>): Account {
  const account = useAccount();
  const { cache } = account;
  useEffect(() => {
    if (!cache.isOpen(document.name)) void cache.refresh(document);
  }, [cache, document]);
  return account;
}

/** Redraws only when what `select` returns changes, compared one level deep. A change to other data costs no selecting. */
export function useSelected<Data, Selected>(read: () => Data, select: (data: Data) => Selected): Selected {
  const stableSelect = memoizeOne(useShallow(select));
  return useSyncExternalStore(useAccount().subscribe, () => stableSelect(read()));
}

/** A part of a document. Rows of a list use this. */
export function useSelection<Data, Selected>(
  document: SavedDocument<Data>,
  select: (data: Data | undefined) => Selected,
): Selected {
  const { read } = useOpened(document);
  return useSelected(() => read(document), select);
}

/** The saved copy with the outbox laid over it, or undefined while there is none. */
export function useSaved<Data>(document: SavedDocument<Data>): Data | undefined {
  const { read, subscribe } = useOpened(document);
  return useSyncExternalStore(subscribe, () => read(document));
}

/** For a screen's main content: pass it to `Loaded`. `error` is set only when there is nothing to show. */
export function useDocument<Data>(document: SavedDocument<Data>) {
  const { cache, subscribe } = useAccount();
  const data = useSaved(document);
  const error = useSyncExternalStore(
    subscribe,
    () => (data === undefined && cache.stateOf(document)?.error) || null,
  );
  return useMemo(
    () => ({ data, error, refetch: () => cache.refresh(document) }),
    [data, error, cache, document],
  );
}

export function useWrite<Payload, Answer>(kind: WriteKind<Payload, Answer>) {
  const { outbox } = useAccount();
  return useCallback(
    (payload: Payload, options?: { waitMs: number }) => outbox.submit(kind, payload, options),
    [outbox, kind],
  );
}

/** The outbox's writes of one kind, refused ones included. `useAccount().outbox` retries and discards them. */
export const useWritesOf = <Payload, Answer>({ kind }: WriteKind<Payload, Answer>) =>
  useStore(
    useAccount().outbox.state,
    useShallow(({ writes }) => writes.filter((write) => write.kind === kind) as Write<Payload>[]),
  );

export const useUnsentWrites = (): Write[] => useStore(useAccount().outbox.state, ({ writes }) => writes);

export const useIsOnline = (): boolean => useStore(useAppStore().connection.state, ({ online }) => online);

export function useLocalValue<Value>(local: LocalValue<Value>): [Value, (value: Value) => void] {
  const { deviceValues } = useAppStore();
  const values = local.owner === 'device' ? deviceValues : use(AccountContext)?.values.account;
  if (!values) throw new Error(`"${local.name}" belongs to an account, and nobody is signed in.`);
  const value = useSyncExternalStore(values.subscribe, () => values.get(local));
  return [value, useCallback((next) => void values.set(local, next), [values, local])];
}
