import { oneAtATime } from '@brassard/domain/oneAtATime';
import type { RecordStorage } from '~/services/services';
import { jsonRecords, type JsonRecords } from './jsonRecords';
import type { Write } from './writes';

export type OutboxStorage = ReturnType<typeof createOutboxStorage>;

const isWrite = (value: unknown): value is Write =>
  typeof value === 'object' &&
  value !== null &&
  ['id', 'sequence', 'kind', 'payload'].every((field) => field in value);

export const outboxRecords = (records: RecordStorage, accountId: string) =>
  jsonRecords(records, `outbox/${accountId}/`);

/** Keeps one account's unsent writes. Its operations finish in the order they were asked for. */
export function createOutboxStorage(stored: JsonRecords, makeRoom: () => Promise<void>) {
  const inOrder = oneAtATime();

  return {
    load: async (): Promise<Write[]> =>
      Object.values(await inOrder(stored.readAll))
        .filter(isWrite)
        .sort((a, b) => a.sequence - b.sequence),
    save: (write: Write) =>
      inOrder(() =>
        stored.write(write.id, write).catch(async () => {
          // On a full phone, what can be fetched again gives way to what cannot.
          await makeRoom();
          await stored.write(write.id, write);
        }),
      ),
    // A write that stays behind is only sent once more, which is harmless.
    remove: (id: string) => inOrder(() => stored.remove(id)).catch(() => {}),
    watch: stored.watch,
  };
}
