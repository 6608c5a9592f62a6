import type { RecordStorage } from '~/services/services';

export type JsonRecords = ReturnType<typeof jsonRecords>;

/** The small records whose keys start with `prefix`. Each stands alone, so a damaged one costs only itself. */
export function jsonRecords(storage: RecordStorage, prefix: string) {
  const keys = async () => (await storage.keys().catch(() => [])).filter((key) => key.startsWith(prefix));

  async function readAll(): Promise<Record<string, unknown>> {
    const found: Record<string, unknown> = {};
    await Promise.allSettled(
      (await keys()).map(async (key) => {
        found[key.slice(prefix.length)] = JSON.parse((await storage.read(key)) ?? '');
      }),
    );
    return found;
  }

  return {
    readAll,
    write: (name: string, value: unknown) => storage.write(prefix + name, JSON.stringify(value)),
    remove: (name: string) => storage.remove(prefix + name),
    watch: (listener: () => void) => storage.watch?.(prefix, listener),
    clear: async () => void (await Promise.allSettled((await keys()).map((key) => storage.remove(key)))),
  };
}
