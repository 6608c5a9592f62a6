import type { Frame } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../auth/tokens';

const HEARTBEAT_INTERVAL = 30 * SECOND;

/** One signed-in socket. */
export interface Phone {
  caller: Caller;
  socket: WebSocket;
  send<Sent extends Frame>(frame: Sent): void;
}

export type Phones = ReturnType<typeof createPhones>;

/** The phones connected to this process. One that stops answering pings is dropped. */
export function createPhones() {
  const byDelegate = new Map<string, Phone[]>();
  const unanswered = new WeakSet<WebSocket>();
  const of = (delegateId: string): Phone[] => byDelegate.get(delegateId) ?? [];
  const all = (): Phone[] => [...byDelegate.values()].flat();

  const heartbeat = setInterval(() => {
    for (const { socket } of all()) {
      if (unanswered.has(socket)) socket.terminate();
      else socket.ping();
      unanswered.add(socket);
    }
  }, HEARTBEAT_INTERVAL);

  function add(socket: WebSocket, caller: Caller): Phone {
    const phone: Phone = { caller, socket, send: (frame) => socket.send(JSON.stringify(frame)) };
    byDelegate.set(caller.id, [...of(caller.id), phone]);
    socket.on('pong', () => unanswered.delete(socket));
    socket.on('close', () => {
      const others = of(caller.id).filter((other) => other !== phone);
      if (others.length > 0) byDelegate.set(caller.id, others);
      else byDelegate.delete(caller.id);
    });
    return phone;
  }

  return { of, all, add, stop: () => clearInterval(heartbeat) };
}
