import type { WebSocket } from '@fastify/websocket';

const PROBE = 'received?';

type Callbacks = Map<string, () => Promise<unknown>>;

function watch(socket: WebSocket) {
  let asked: Callbacks | undefined;
  let waiting: Callbacks = new Map();
  let busy = false;

  function ask(): void {
    if (busy || waiting.size === 0) return;
    [busy, asked, waiting] = [true, waiting, new Map()];
    socket.ping(PROBE);
  }

  socket.on('pong', async (data) => {
    if (!asked || data.toString() !== PROBE) return;
    const due = [...asked.values()];
    asked = undefined;
    await Promise.allSettled(due.map((callback) => callback()));
    busy = false;
    ask();
  });

  return (key: string, callback: () => Promise<unknown>) => {
    waiting.set(key, callback);
    ask();
  };
}

const watched = new WeakMap<WebSocket, ReturnType<typeof watch>>();

/**
 * Calls back once all that was sent so far has reached the phone. Writing to a socket proves nothing on bad
 * Wi-Fi, but the answer to a ping sent after it does. In a burst, a later callback replaces one with its key.
 */
export function whenReceived(socket: WebSocket, key: string, callback: () => Promise<unknown>): void {
  const add = watched.get(socket) ?? watch(socket);
  watched.set(socket, add);
  add(key, callback);
}
