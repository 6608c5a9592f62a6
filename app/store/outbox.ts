import { backoffDelay } from '@brassard/domain/sync/backoff';
import { WRITE_HEADER } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import { createStore } from 'zustand/vanilla';
import type { Services } from '~/services/services';
import { createClient, type Client } from './client';
import type { Connection } from './connection';
import { isRefusal, ServerError, Unreachable } from './errors';
import type { LiveLink } from './liveLink';
import type { OutboxStorage } from './outboxStorage';
import type { SavedCache } from './savedCache';
import { MAX_TRIES, type Verdict, type Write, type WriteKind } from './writes';

/** A write made in another tab is left to that tab at first, since someone there may wait for its verdict. */
const OTHER_TABS_TURN = 15 * SECOND;

interface OutboxParts {
  services: Services;
  connection: Connection;
  client: Client;
  link: LiveLink;
  cache: SavedCache;
  storage: OutboxStorage;
  kinds: Map<string, WriteKind<unknown>>;
}

/** Something that the user must be told, because no screen was waiting for the write's verdict. */
export interface Mishap {
  what: 'refused' | 'failed' | 'unsaved';
  write: Write;
}

export type Outbox = ReturnType<typeof createOutbox>;

/** Every write of a delegate is saved here before it shows, and stays until the server has taken or refused it. */
export function createOutbox({ services, connection, client, link, cache, storage, kinds }: OutboxParts) {
  const state = createStore<{ writes: Write[]; mishap?: Mishap }>(() => ({ writes: [] }));
  const writes = () => state.getState().writes;
  /** The records of each write on its way. It holds them until it has arrived, even if it is discarded meanwhile. */
  const sending = new Map<string, string[]>();
  /** Writes that wait for their timer or, with none, for Retry or a reconnection. */
  const resting = new Map<string, ReturnType<typeof setTimeout> | undefined>();
  const waiters = new Map<string, (verdict: Verdict<unknown>) => void>();
  let lastSequence = 0;
  const nextSequence = () => (lastSequence = Math.max(lastSequence + 1, services.clock.now()));
  let stopped = false;

  function sendDue(liveId?: string): void {
    if (stopped || !connection.isOnline()) return;
    const held = new Set([...sending.values()].flat());
    for (const write of writes()) {
      const kind = kinds.get(write.kind);
      if (!kind || write.refusal) continue;
      const records = kind.records(write.payload);
      const isBehindAnother = records.some((record) => held.has(record));
      records.forEach((record) => held.add(record));
      if (isBehindAnother || sending.has(write.id) || resting.has(write.id)) continue;

      sending.set(write.id, records);
      send(write, kind, write.id === liveId)
        .then(
          (answer) => settle(write, kind, answer),
          (error: unknown) => fail(write, error),
        )
        .catch((error: unknown) => {
          // A fault of our own would otherwise send the write again and again.
          services.crashes.report(error);
          return fail(write, error);
        })
        .finally(() => {
          sending.delete(write.id);
          sendDue();
        });
    }
  }

  /** Tries are numbered, so that one held up on the way cannot arrive later and undo what came after it. */
  async function send(write: Write, kind: WriteKind<unknown>, isLive: boolean): Promise<unknown> {
    const stamp = { [WRITE_HEADER]: `${write.id} ${isLive ? 0 : nextSequence()}` };
    const stamped = createClient((request) =>
      client.send({ ...request, headers: { ...request.headers, ...stamp } }),
    );
    return kind.send(write.payload, { client: stamped, link, isLive });
  }

  async function settle(write: Write, kind: WriteKind<unknown>, answer: unknown): Promise<void> {
    if (stopped) return;
    const effects = kind.effects(write.payload, { writeId: write.id, state: 'sent', answer });
    await Promise.all(effects.map(({ document, apply }) => cache.update(document, apply)));
    await discard(write.id);
    waiters.get(write.id)?.({ outcome: 'sent', answer });
  }

  async function fail(write: Write, error: unknown): Promise<void> {
    if (stopped || !writes().some(({ id }) => id === write.id)) return;
    if (isRefusal(error)) {
      const waiter = waiters.get(write.id);
      if (!waiter) return revise({ ...write, refusal: error.body }, 'refused');
      waiter({ outcome: 'refused', refusal: error.body });
      return discard(write.id);
    }
    // This try only showed that the app has started offline, so it is not counted.
    if (error instanceof Unreachable && !connection.hasAnswered()) return rest(write.id, SECOND);
    // The phone's clock was put back since an earlier try.
    if (error instanceof ServerError && error.code === 'overtaken')
      lastSequence = Math.max(lastSequence, Number(error.body.latestTry));
    const failures = write.failures + 1;
    rest(write.id, failures < MAX_TRIES ? backoffDelay(failures, SECOND, 15 * SECOND) : undefined);
    await revise({ ...write, failures }, failures === MAX_TRIES ? 'failed' : undefined);
  }

  async function revise(write: Write, what?: Mishap['what']): Promise<void> {
    state.setState({
      writes: writes().map((other) => (other.id === write.id ? write : other)),
      ...(what && { mishap: { what, write } }),
    });
    await storage.save(write).catch(() => {});
  }

  function rest(id: string, delay: number | undefined): void {
    resting.set(id, delay === undefined ? undefined : setTimeout(() => wake([id]), delay));
  }

  function wake(ids: string[]): void {
    for (const id of ids) {
      clearTimeout(resting.get(id));
      resting.delete(id);
    }
    sendDue();
  }

  async function discard(id: string): Promise<void> {
    await storage.remove(id);
    state.setState({ writes: writes().filter((write) => write.id !== id) });
    wake([id]);
  }

  function retry(id: string): void {
    const write = writes().find((candidate) => candidate.id === id);
    if (write) void revise({ ...write, failures: 0, refusal: undefined });
    if (!connection.isOnline()) connection.probe();
    wake([id]);
  }

  /** With `waitMs`, waits that long for the server's verdict. A refusal is then the caller's to show. */
  async function submit<Payload, Answer>(
    { kind }: WriteKind<Payload, Answer>,
    payload: Payload,
    { waitMs = 0 } = {},
  ): Promise<Verdict<Answer>> {
    if (!kinds.has(kind)) throw new Error(`No area lists the write "${kind}".`);
    if (stopped) return { outcome: 'unsaved' };
    const madeAt = services.clock.now();
    const write: Write = {
      id: services.newId(),
      sequence: nextSequence(),
      kind,
      payload,
      madeAt,
      failures: 0,
    };
    try {
      await storage.save(write);
    } catch {
      state.setState({ mishap: { what: 'unsaved', write } });
      return { outcome: 'unsaved' };
    }
    state.setState({ writes: [...writes(), write] });
    // The frame that shows the write goes before its request, unless someone waits for the answer.
    if (waitMs === 0) setTimeout(() => sendDue(write.id));
    else sendDue(write.id);
    if (waitMs === 0 || !connection.isOnline()) return { outcome: 'queued' };

    return new Promise((resolve) => {
      const finish = (verdict: Verdict<unknown>) => {
        clearTimeout(patience);
        waiters.delete(write.id);
        resolve(verdict as Verdict<Answer>);
      };
      const patience = setTimeout(() => finish({ outcome: 'queued' }), waitMs);
      waiters.set(write.id, finish);
    });
  }

  function takeOver(stored: Write[]): void {
    state.setState({ writes: stored });
    lastSequence = Math.max(lastSequence, stored.at(-1)?.sequence ?? 0);
    sendDue();
  }

  async function followOtherTab(): Promise<void> {
    const stored = await storage.load();
    const known = new Set(writes().map(({ id }) => id));
    for (const { id } of stored) if (!known.has(id)) rest(id, OTHER_TABS_TURN);
    takeOver(stored);
  }

  const subscriptions = [
    connection.onReconnect(() => wake([...resting.keys()])),
    storage.watch(followOtherTab),
  ];

  return {
    state,
    submit,
    retry,
    discard,
    kindOf: (write: Write) => kinds.get(write.kind),
    start: async () => takeOver(await storage.load()),
    stop() {
      stopped = true;
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      wake([...resting.keys()]);
    },
  };
}
