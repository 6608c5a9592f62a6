import { Worker } from 'node:worker_threads';
import { MINUTE } from '@brassard/domain/time/durations';
import type { ChoreRunner } from './choreRunner';
import { unpackError, type Order, type Outcome } from './messages';

/** An idle thread gives its memory back after this long. */
const IDLE_LIFE = MINUTE;

interface Awaited {
  resolve(output: unknown): void;
  reject(error: Error): void;
}

/** Runs chores in a thread, which starts when one comes. */
export function choresInThread(script: URL, databaseUrl: string): ChoreRunner {
  const awaited = new Map<number, Awaited>();
  let worker: Worker | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let lastId = 0;

  async function abort(reason = new Error('The chore was aborted.')): Promise<void> {
    const ending = worker;
    worker = undefined;
    clearTimeout(idleTimer);
    for (const { reject } of awaited.values()) reject(reason);
    awaited.clear();
    await ending?.off('message', settle).terminate();
  }

  function settle(outcome: Outcome): void {
    const chore = awaited.get(outcome.id);
    awaited.delete(outcome.id);
    if ('error' in outcome) chore?.reject(unpackError(outcome.error));
    else chore?.resolve(outcome.output);
    if (awaited.size === 0) idleTimer = setTimeout(abort, IDLE_LIFE);
  }

  function start(): Worker {
    const started = new Worker(script, { workerData: databaseUrl });
    return started.on('message', settle).on('error', (error) => started === worker && abort(error));
  }

  return {
    abort: () => abort(),
    run: (name, input) =>
      new Promise((resolve, reject) => {
        clearTimeout(idleTimer);
        const order: Order = { id: ++lastId, name, input };
        (worker ??= start()).postMessage(order);
        awaited.set(order.id, { resolve, reject });
      }),
  };
}
