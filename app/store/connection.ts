import type { ErrorBody } from '@brassard/domain/fields';
import { backoffDelay } from '@brassard/domain/sync/backoff';
import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import { createStore } from 'zustand/vanilla';
import type { HttpReply, HttpRequest, Services } from '~/services/services';
import { ServerError, Unreachable } from './errors';

const PROBE_PATIENCE = 4 * SECOND;

export type Connection = ReturnType<typeof createConnection>;

/** Sends requests, and knows from them whether our server can be reached. While it cannot, this keeps asking. */
export function createConnection({ http, watchNetwork }: Services, language: () => string) {
  const state = createStore(() => ({ online: true }));
  let nextProbe: ReturnType<typeof setTimeout> | undefined;
  let probes = 0;
  let hasAnswered = false;
  let stopped = false;

  function setOnline(online: boolean): void {
    if (online || stopped) {
      clearTimeout(nextProbe);
      nextProbe = undefined;
      probes = 0;
    } else {
      nextProbe ??= setTimeout(probe, backoffDelay(++probes, SECOND / 2, 10 * SECOND));
    }
    if (online !== state.getState().online) state.setState({ online });
  }

  function probe(): void {
    clearTimeout(nextProbe);
    nextProbe = undefined;
    send({ method: 'GET', path: '/health', patienceMs: PROBE_PATIENCE }).catch(() => {});
  }

  async function send<Body>(request: HttpRequest): Promise<HttpReply<Body>> {
    const headers = { 'accept-language': language(), ...request.headers };
    const reply = await http({ ...request, headers }).catch(() => undefined);
    if (!reply?.headers[SERVER_HEADER]) {
      setOnline(false);
      throw new Unreachable();
    }
    hasAnswered = true;
    const error = reply.status >= 400 ? new ServerError(reply.status, reply.body as ErrorBody) : undefined;
    // A server without its database is of no more use than none.
    setOnline(error?.code !== 'unavailable');
    if (error) throw error;
    return reply as HttpReply<Body>;
  }

  const wakeListeners = new Set<() => void>();
  const stopWatching = watchNetwork((connected) => {
    if (!connected) return setOnline(false);
    probe();
    wakeListeners.forEach((listener) => listener());
  });

  return {
    state,
    send,
    probe,
    isOnline: () => state.getState().online,
    /** Until the server has answered once, being online is only assumed. */
    hasAnswered: () => hasAnswered,
    onReconnect: (listener: () => void) => state.subscribe(({ online }) => online && listener()),
    /** The device has joined a network or the app is back in front: an open socket may be dead. */
    onWake(listener: () => void) {
      wakeListeners.add(listener);
      return () => void wakeListeners.delete(listener);
    },
    stop() {
      stopped = true;
      clearTimeout(nextProbe);
      stopWatching();
    },
  };
}
