import type { ReadyFrame } from '@brassard/domain/sync/documents';
import { HOUR, SECOND } from '@brassard/domain/time/durations';
import { LRUCache } from 'lru-cache';

export const MARK_INTERVAL = 5 * SECOND;
const PROCESSES_ALLOWED_FOR = 16;
const EVERYONE = '*';

export type ChangeLog = ReturnType<typeof createChangeLog>;

/**
 * Remembers when each delegate's documents last changed, so that a phone which reconnects fetches only those.
 * Time is told by marks, which travel among the events. Every process hears all events in the same order, so a
 * mark from one process means the same on another. Nothing is stored: a process that has missed some knows no mark.
 */
export function createChangeLog() {
  const numberOf = new LRUCache<string, number>({ max: (PROCESSES_ALLOWED_FOR * HOUR) / MARK_INTERVAL });
  /** By delegate and document, the number of the last mark before the change. */
  const changedAfter = new Map<string, Record<string, number>>();
  let latest: string | undefined;
  let marksHeard = 0;

  function note(delegateIds: string[], documents: string[]): void {
    for (const id of delegateIds) {
      const changes = changedAfter.get(id) ?? {};
      for (const document of documents) changes[document] = marksHeard;
      changedAfter.set(id, changes);
    }
  }

  return {
    note,
    noteForEveryone: (document: string) => note([EVERYONE], [document]),

    noteMark(mark: string): void {
      latest = mark;
      numberOf.set(mark, ++marksHeard);
    },

    forgetMarks(): void {
      latest = undefined;
      numberOf.clear();
    },

    since(mark: string | null, delegateId: string): Omit<ReadyFrame, 'type'> {
      const from = mark && numberOf.get(mark);
      if (!from) return { mark: latest };
      const changes = [EVERYONE, delegateId].flatMap((id) => Object.entries(changedAfter.get(id) ?? {}));
      return {
        mark: latest,
        documents: changes.flatMap(([document, after]) => (after >= from ? document : [])),
      };
    },
  };
}
