import type { SignedIn } from '@brassard/domain/account/schemas';
import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '~/services/services';
import type { Account } from './account';
import type { Client } from './client';
import type { Connection } from './connection';
import type { LocalValues } from './localValues';

export interface SignInState {
  account?: Account;
  /** Who was signed in, when it was the server that ended it. */
  endedEmail?: string;
}

export interface Store {
  services: Services;
  connection: Connection;
  deviceValues: LocalValues;
  state: StoreApi<SignInState>;
  /** For the routes that need no token. */
  publicClient: Client;
  start(): Promise<void>;
  signIn(signedIn: SignedIn): Promise<void>;
  /** Clears all of the account's data from the phone, unsent writes included. */
  signOut(): Promise<void>;
  stop(): void;
}
