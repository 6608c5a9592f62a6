import type { ErrorBody } from '@brassard/domain/fields';
import type { TFunction } from 'i18next';
import type { Client } from './client';
import type { SavedDocument } from './documents';
import type { LiveLink } from './liveLink';

/** After this many failures a write shows Retry. */
export const MAX_TRIES = 5;

/** A write as the outbox stores it. */
export interface Write<Payload = unknown> {
  id: string;
  /** Rises with each write made on this phone. */
  sequence: number;
  kind: string;
  payload: Payload;
  madeAt: number;
  failures: number;
  /** The server's reason. A refused write shows nowhere, but is kept with its text until it is discarded. */
  refusal?: ErrorBody;
}

export type WriteProgress<Answer> = { writeId: string } & (
  { state: 'queued' | 'failed'; answer?: undefined } | { state: 'sent'; answer: Answer }
);

export interface Effect {
  document: SavedDocument<unknown>;
  apply(data: unknown): unknown;
}

/** `apply` must leave alone what it does not change, and do no harm when the server's copy already has the write. */
export const effect = <Data>(document: SavedDocument<Data>, apply: (data: Data) => Data): Effect => ({
  document,
  apply,
});

/** One thing that a delegate can do. Its payload is stored as JSON, and must open in later releases. */
export interface WriteKind<Payload, Answer = unknown> {
  kind: string;
  /** The records that it touches or depends on. Writes that share one are sent in the order they were made. */
  records(payload: Payload): string[];
  /** Throws `ServerError` with a 4xx status to refuse. `isLive` is true only for a try made as the user acts. */
  send(payload: Payload, via: { client: Client; link: LiveLink; isLive: boolean }): Promise<Answer>;
  /** Laid over the saved documents while it waits, and written into them once it is sent. */
  effects(payload: Payload, progress: WriteProgress<Answer>): Effect[];
  /** Names it in the list of what waits to be sent. */
  describe(payload: Payload, t: TFunction): string;
}

export type Verdict<Answer> =
  | { outcome: 'sent'; answer: Answer }
  | { outcome: 'refused'; refusal: ErrorBody }
  | { outcome: 'queued' }
  /** The phone could not store it, so it did not happen. The user has been told. */
  | { outcome: 'unsaved' };

export const progressOf = ({ id, failures }: Write): { writeId: string; state: 'queued' | 'failed' } => ({
  writeId: id,
  state: failures < MAX_TRIES ? 'queued' : 'failed',
});
