import { createStore } from 'zustand/vanilla';
import type { JsonRecords } from './jsonRecords';

/** Something small that stays on this phone. The account's values go at sign-out; the device's stay. */
export interface LocalValue<Value> {
  name: string;
  owner: 'account' | 'device';
  initial: Value;
}

export type LocalValues = ReturnType<typeof createLocalValues>;

export function createLocalValues(records: JsonRecords) {
  const state = createStore<Record<string, unknown>>(() => ({}));
  let closed = false;

  return {
    subscribe: state.subscribe,
    load: async () => state.setState(await records.readAll()),
    get: <Value>({ name, initial }: LocalValue<Value>) => (state.getState()[name] ?? initial) as Value,
    async set<Value>({ name }: LocalValue<Value>, value: Value): Promise<void> {
      // A screen may save its draft as it closes, after sign-out.
      if (closed) return;
      state.setState({ [name]: value });
      await records.write(name, value).catch(() => {});
    },
    close() {
      closed = true;
    },
  };
}
