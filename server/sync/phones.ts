import { setImmediate } from 'node:timers/promises';
import { CLOSE_SIGNED_OUT, type Frame } from '@brassard/domain/sync/documents';
import { toMillis, type Clock } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import type { WebSocket } from '@fastify/websocket';
import type { Caller } from '../auth/tokens';

const HEARTBEAT_INTERVAL = 30 * SECOND;
const MAX_UNSENT_BYTES = 4 * 2 ** 20;
const PHONES_AT_A_TIME = 100;
export const MAX_SOCKETS_OF_AN_ACCOUNT = 20;
export const CLOSE_POLICY = 1008;

/** One signed-in socket. */
export interface Phone {
  caller: Caller;
  socket: WebSocket;
  send<Sent extends Frame>(frame: Sent): void;
  /** Says whether the socket is open, after closing one whose token has expired or that has stopped reading. */
  check(): boolean;
}

export type Phones = ReturnType<typeof createPhones>;

/** The phones connected to this process. One that stops answering pings is dropped. */
export function createPhones(clock: Clock) {
  const byDelegate = new Map<string, Phone[]>();
  const unanswered = new WeakSet<WebSocket>();
  const of = (delegateId: string): Phone[] => byDelegate.get(delegateId) ?? [];
  const all = (): Phone[] => [...byDelegate.values()].flat();

  /** Gives way now and then, because writing to a whole congress's sockets takes a good part of a second. */
  async function forEach(visit: (phone: Phone) => void): Promise<void> {
    for (const [index, phone] of all().entries()) {
      if (index % PHONES_AT_A_TIME === PHONES_AT_A_TIME - 1) await setImmediate();
      visit(phone);
    }
  }

  function checkPulse({ socket, check }: Phone): void {
    if (unanswered.has(socket)) socket.terminate();
    else if (check()) socket.ping();
    unanswered.add(socket);
  }
  const heartbeat = setInterval(() => forEach(checkPulse), HEARTBEAT_INTERVAL);

  function add(socket: WebSocket, caller: Caller): Phone {
    const expiresAt = toMillis(caller.tokenExpiresAt);
    const phone: Phone = {
      caller,
      socket,
      send: (frame) => void (phone.check() && socket.send(JSON.stringify(frame))),
      check() {
        if (clock.now() >= expiresAt) socket.close(CLOSE_SIGNED_OUT);
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        return socket.readyState === socket.OPEN;
      },
    };
    byDelegate.set(caller.id, [...of(caller.id), phone]);
    // The oldest give way, because bad Wi-Fi leaves dead sockets behind.
    for (const old of of(caller.id).slice(0, -MAX_SOCKETS_OF_AN_ACCOUNT)) old.socket.close(CLOSE_POLICY);
    socket.on('ping', phone.check);
    socket.on('pong', () => unanswered.delete(socket));
    socket.on('close', () => {
      const others = of(caller.id).filter((other) => other !== phone);
      if (others.length > 0) byDelegate.set(caller.id, others);
      else byDelegate.delete(caller.id);
    });
    return phone;
  }

  return { of, add, forEach, count: () => all().length, stop: () => clearInterval(heartbeat) };
}
