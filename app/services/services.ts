import type { Clock } from '@brassard/domain/time/clock';
import type { PushGateway } from './push/pushGateway';

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  query?: Record<string, string | number | boolean | undefined>;
  /** Bytes are sent as they are, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string | undefined>;
  /** The reply's body is then a `Uint8Array`, unless it is an error. */
  wantsBytes?: boolean;
  /** How long the server may stay silent. A slow transfer that keeps moving is never cut off. */
  patienceMs?: number;
}

export interface HttpReply<Body = unknown> {
  status: number;
  headers: Record<string, string | undefined>;
  body: Body;
}

/** Rejects only when there is no answer at all. */
export type Http = (request: HttpRequest) => Promise<HttpReply>;

export interface SocketEvents {
  onOpen(): void;
  onMessage(text: string): void;
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  close(): void;
}

/** For small texts: the outbox, drafts and choices. */
export interface RecordStorage {
  keys(): Promise<readonly string[]>;
  read(key: string): Promise<string | null>;
  write(key: string, text: string): Promise<void>;
  remove(key: string): Promise<void>;
  /** In a browser, calls back when another tab changes a record whose key starts with `prefix`. */
  watch?(prefix: string, listener: () => void): () => void;
}

/** For what is large and can be fetched again: documents, logos and models. */
export interface FileStorage {
  names(): Promise<string[]>;
  readText(name: string): Promise<string | null>;
  /** An address from which an `Image` can show the file. */
  uriOf(name: string): Promise<string | null>;
  write(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  remove(name: string): Promise<void>;
  clear(): Promise<void>;
}

export interface TokenVault {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
  /** In a browser, calls back when another tab signs in or out. */
  watch?(listener: () => void): () => void;
}

export interface CrashReporter {
  report(error: unknown): void;
}

/** Everything outside the app that it depends on. An entry point hands these in. */
export interface Services {
  serverUrl: string;
  http: Http;
  openSocket(events: SocketEvents): Socket;
  /** Calls back when the device joins or leaves a network, or the app returns to the front. */
  watchNetwork(listener: (connected: boolean) => void): () => void;
  records: RecordStorage;
  files: FileStorage;
  tokenVault: TokenVault;
  push: PushGateway;
  crashes: CrashReporter;
  clock: Clock;
  newId(): string;
}
