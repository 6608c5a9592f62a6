import { once } from 'node:events';
import { createRequire } from 'node:module';
import { Worker } from 'node:worker_threads';
import { SECOND } from '@brassard/domain/time/durations';
import type { Drawing } from '@brassard/domain/venue/schemas';
import type { BuildOutcome } from '@brassard/map/builder/worker';
import { Refusal } from '../refusal';

const MAX_SECONDS = 20;
const MAX_HEAP_MEGABYTES = 512;
const OUT_OF_BOUNDS = ['ABORT_ERR', 'ERR_WORKER_OUT_OF_MEMORY'];

/** Runs the builder beside the server, with bounded time and memory, so that no drawing can hold up requests. */
export async function buildInThread(drawings: Drawing[], seconds = MAX_SECONDS): Promise<BuildOutcome> {
  const worker = new Worker(createRequire(import.meta.url).resolve('@brassard/map/bundled/builderWorker'), {
    workerData: drawings,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
  });
  try {
    const [outcome] = await once(worker, 'message', { signal: AbortSignal.timeout(seconds * SECOND) });
    return outcome;
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    throw OUT_OF_BOUNDS.includes(code) ? new Refusal(422, 'venue.errors.too_intricate') : error;
  } finally {
    // An error that nobody listens for would end the process.
    await worker.on('error', () => undefined).terminate();
  }
}
