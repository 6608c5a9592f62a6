import { backoffDelay } from '@brassard/domain/sync/backoff';
import { CLOSE_SIGNED_OUT, type Frame, type ReadyFrame } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import type { Services, Socket } from '~/services/services';
import type { Connection } from './connection';
import { Unreachable } from './errors';

const HEARTBEAT_INTERVAL = 25 * SECOND;
const ANSWER_DEADLINE = 8 * SECOND;

export type LiveLink = ReturnType<typeof createLiveLink>;

/** Keeps the account's one socket open. Listeners hear `ready` at each connection, and `closed` when it ends. */
export function createLiveLink(
  services: Services,
  connection: Connection,
  token: string,
  onSignedOut: () => void,
) {
  const listeners = new Set<(frame: Frame) => void>();
  const emit = (frame: Frame) => [...listeners].forEach((listener) => listener(frame));
  let socket: Socket | undefined;
  let ready = false;
  let stopped = false;
  let failures = 0;
  /** Where the last socket began, so that the next one can say what has changed since. */
  let since: string | null = null;
  /** Whatever comes next: a reconnection, a heartbeat, or giving up on an answer. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function next(action: () => void, delay: number): void {
    clearTimeout(timer);
    if (!stopped) timer = setTimeout(action, delay);
  }

  function connect(): void {
    if (socket || stopped || !connection.isOnline()) return;
    const opened: Socket = services.openSocket({
      onOpen: () => opened.send(JSON.stringify({ type: 'auth', token, since })),
      onMessage: (text) => opened === socket && receive(JSON.parse(text) as Frame),
      onClose(code) {
        if (opened !== socket) return;
        if (code === CLOSE_SIGNED_OUT) onSignedOut();
        lose();
      },
    });
    socket = opened;
    next(lose, ANSWER_DEADLINE);
  }

  function receive(frame: Frame): void {
    if (frame.type === 'ready') [ready, failures, since] = [true, 0, (frame as ReadyFrame).mark ?? null];
    next(check, HEARTBEAT_INTERVAL);
    emit(frame);
  }

  function check(): void {
    if (send({ type: 'ping' })) next(lose, ANSWER_DEADLINE);
    else connect();
  }

  function close(): void {
    const closing = socket;
    [socket, ready] = [undefined, false];
    closing?.close();
    next(connect, backoffDelay(++failures, SECOND, 30 * SECOND));
    emit({ type: 'closed' });
  }

  function lose(): void {
    close();
    if (!stopped) connection.probe();
  }

  /** Says whether the frame could be sent. */
  function send<Sent extends Frame>(frame: Sent): boolean {
    if (ready) socket?.send(JSON.stringify(frame));
    return ready;
  }

  function listen(listener: (frame: Frame) => void): () => void {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Sends a frame, connecting first if need be, and waits for the frame that answers it. */
  const request = <Answer extends Frame>(
    frame: Frame & Record<string, unknown>,
    isAnswer: (frame: Frame) => frame is Answer,
  ) =>
    new Promise<Answer>((resolve, reject) => {
      const deadline = setTimeout(lose, ANSWER_DEADLINE);
      const stopListening = listen((heard) => {
        if (heard.type === 'ready') return void send(frame);
        if (heard.type === 'closed') reject(new Unreachable());
        else if (isAnswer(heard)) resolve(heard);
        else return;
        clearTimeout(deadline);
        stopListening();
      });
      if (!send(frame)) connect();
    });

  const subscriptions = [connection.onReconnect(check), connection.onWake(check)];

  return {
    connect,
    send,
    request,
    isReady: () => ready,
    on: <Heard extends Frame>(type: Heard['type'], listener: (frame: Heard) => void) =>
      listen((frame) => frame.type === type && listener(frame as Heard)),
    stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe());
      close();
    },
  };
}
