import { replaceEqualDeep } from '@tanstack/react-query';
import memoizeOne from 'memoize-one';
import type { SavedDocument } from './documents';
import type { Outbox } from './outbox';
import type { SavedCache } from './savedCache';
import { progressOf, type Effect, type Write } from './writes';

/** What screens show: the server's last answer with the outbox laid over it. */
export function createViews(cache: SavedCache, outbox: Outbox) {
  const effectsByDocument = memoizeOne((writes: Write[]) => {
    const grouped = new Map<string, Effect[]>();
    for (const write of writes.filter(({ refusal }) => !refusal)) {
      for (const effect of outbox.kindOf(write)?.effects(write.payload, progressOf(write)) ?? []) {
        const effects = grouped.get(effect.document.name) ?? [];
        effects.push(effect);
        grouped.set(effect.document.name, effects);
      }
    }
    return grouped;
  });
  const shown = new Map<string, { saved: unknown; effects: Effect[] | undefined; view: unknown }>();

  /** Gives the same object until its content changes, so that a write being confirmed redraws nothing. */
  function read<Data>(document: SavedDocument<Data>): Data | undefined {
    const saved = cache.stateOf(document)?.data?.data;
    if (saved === undefined) return undefined;
    const effects = effectsByDocument(outbox.state.getState().writes).get(document.name);
    const last = shown.get(document.name);
    if (last?.saved === saved && last.effects === effects) return last.view as Data;

    const view = replaceEqualDeep(
      last?.view,
      effects?.reduce<unknown>((data, { apply }) => apply(data), saved) ?? saved,
    );
    shown.set(document.name, { saved, effects, view });
    return view as Data;
  }

  function subscribe(listener: () => void): () => void {
    const subscriptions = [cache.subscribe(listener), outbox.state.subscribe(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { read, subscribe };
}
