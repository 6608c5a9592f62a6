import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

const BAND = 2000;
const worker = Number(process.env.TEST_PARALLEL_INDEX ?? process.env.VITEST_POOL_ID ?? 0);
let next = randomInt(BAND);

/**
 * A port that stays free while a server starts: each test worker has a band of its own, below the ports that the
 * system hands out.
 */
export async function freePort(): Promise<string> {
  const port = 12_000 + worker * BAND + (next++ % BAND);
  const listener = createServer().listen(port, '127.0.0.1');
  try {
    await once(listener, 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') return freePort();
    throw error;
  }
  await once(listener.close(), 'close');
  return String(port);
}
