import type { Delegate } from '@brassard/domain/account/schemas';
import type { FileStorage, Services } from '~/services/services';
import type { Client } from './client';
import type { Connection } from './connection';
import type { SavedDocument } from './documents';
import type { LiveLink } from './liveLink';
import type { LocalValues } from './localValues';
import type { Outbox } from './outbox';
import type { SavedCache } from './savedCache';
import type { WriteKind } from './writes';

/** Everything on the phone that belongs to the signed-in delegate. */
export interface Account {
  /** The delegate as last known when the account was opened. */
  delegate: Delegate;
  services: Services;
  connection: Connection;
  client: Client;
  link: LiveLink;
  cache: SavedCache;
  outbox: Outbox;
  /** Refuses to write once the account is closed, so that nothing is left after sign-out. */
  files: FileStorage;
  values: { account: LocalValues; device: LocalValues };
  /** A document with the outbox laid over it. */
  read<Data>(document: SavedDocument<Data>): Data | undefined;
  /** Calls back when any document or write changes. */
  subscribe(listener: () => void): () => void;
  refreshAll(): Promise<void>;
  close(): void;
}

/** What one area of the app adds to the store. */
export interface Area {
  /** Fetched at sign-in and kept fresh, whether or not a screen shows them. */
  documents?: SavedDocument<unknown>[];
  writes?: WriteKind<unknown>[];
  /** Work that goes on for as long as the account is open. Returns how to stop it. */
  run?(account: Account): () => void;
}
