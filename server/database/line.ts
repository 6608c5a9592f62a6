import { Socket } from 'node:net';

export type Line = ReturnType<typeof createLine>;

/**
 * The sockets of a process's connection pools. TCP takes many minutes to give up on a host that has gone silent,
 * and a time limit on queries would also end a long import. So whoever finds PostgreSQL gone cuts them all at once.
 */
export function createLine() {
  const sockets = new Set<Socket>();
  const listeners: (() => unknown)[] = [];
  let isCut = false;

  return {
    /** For pg's `stream` option. */
    stream(): Socket {
      const socket = new Socket();
      sockets.add(socket.once('close', () => sockets.delete(socket)));
      if (isCut) setImmediate(() => socket.destroy());
      return socket;
    },
    /** Fails every query, under way or to come, until `mend`. */
    cut(): void {
      isCut = true;
      for (const socket of sockets) socket.destroy();
      for (const listener of listeners) listener();
    },
    onCut: (listener: () => unknown) => void listeners.push(listener),
    mend: () => void (isCut = false),
    isCut: () => isCut,
  };
}
