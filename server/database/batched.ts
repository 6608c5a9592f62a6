import { setImmediate } from 'node:timers/promises';
import { SECOND } from '@brassard/domain/time/durations';
import type { Db } from './connect';

const MAX_BATCH = 200;
/** A batch that takes longer, on a lock or a dead connection, no longer holds up the next. */
const PATIENCE = SECOND;

interface Waiting<Ask, Answer> {
  ask: Ask;
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

/** Does the work for all the asks, and returns a function that picks out the answer to each. */
type Work<Ask, Answer> = (db: Db, asks: Ask[]) => Promise<(ask: Ask, index: number) => Answer>;

/**
 * Serves all the calls that come while the database is busy with one round of queries, and one commit. A call
 * never joins work that has already begun, so it sees all that was committed before it: nothing here can go stale.
 * `work` must be safe to repeat. Asks with the same `keyOf` are never put in one batch.
 */
export function batched<Ask, Answer>(work: Work<Ask, Answer>, keyOf?: (ask: Ask) => string) {
  type Queue = Set<Waiting<Ask, Answer>>;
  const queues = new WeakMap<Db, Queue>();

  function takeBatch(queue: Queue) {
    const batch = new Map<unknown, Waiting<Ask, Answer>>();
    for (const waiting of queue) {
      const key = keyOf?.(waiting.ask) ?? waiting;
      if (batch.has(key)) continue;
      batch.set(key, waiting);
      queue.delete(waiting);
      if (batch.size === MAX_BATCH) break;
    }
    return [...batch.values()];
  }

  async function serve(db: Db, batch: Waiting<Ask, Answer>[]): Promise<void> {
    try {
      const answerTo = await work(
        db,
        batch.map(({ ask }) => ask),
      );
      batch.forEach(({ ask, resolve }, index) => resolve(answerTo(ask, index)));
    } catch (error) {
      // Each is tried alone, so that one request's fault does not become another's.
      if (batch.length > 1) await Promise.all(batch.map((waiting) => serve(db, [waiting])));
      else batch[0]?.reject(error);
    }
  }

  async function drain(db: Db, queue: Queue): Promise<void> {
    queues.set(db, queue);
    while (queue.size > 0) {
      await setImmediate();
      await new Promise<void>((goOn) => {
        const timer = setTimeout(goOn, PATIENCE);
        void serve(db, takeBatch(queue)).then(() => {
          clearTimeout(timer);
          goOn();
        });
      });
    }
    queues.delete(db);
  }

  return (db: Db, ask: Ask): Promise<Answer> =>
    new Promise((resolve, reject) => {
      const waiting = { ask, resolve, reject };
      const queue = queues.get(db);
      if (queue) queue.add(waiting);
      else void drain(db, new Set([waiting]));
    });
}

/** A read that gives everyone the same answer, made once for all who are waiting for it. */
export function shared<Answer>(read: (db: Db) => PromiseLike<Answer>): (db: Db) => Promise<Answer> {
  const readOnce = batched(async (db) => {
    const answer = await read(db);
    return () => answer;
  });
  return (db) => readOnce(db, null);
}
