import type { Delegate, SignedIn } from '@brassard/domain/account/schemas';
import { oneAtATime } from '@brassard/domain/oneAtATime';
import { createStore as createState } from 'zustand/vanilla';
import type { Services } from '~/services/services';
import { areas } from './api';
import { meDocument } from './api/account';
import { createClient } from './client';
import { createConnection } from './connection';
import { jsonRecords } from './jsonRecords';
import { createLocalValues, type LocalValue } from './localValues';
import { openAccount } from './openAccount';
import { outboxRecords } from './outboxStorage';
import { createSignOuts } from './signOuts';
import type { SignInState, Store } from './store';

/** Whose data the phone holds. Kept apart from the saved documents, so that the account opens even without them. */
const holder: LocalValue<Delegate | null> = { name: 'holder', owner: 'device', initial: null };

export function createStore(services: Services, language: () => string): Store {
  const connection = createConnection(services, language);
  const deviceValues = createLocalValues(jsonRecords(services.records, 'device/'));
  const state = createState<SignInState>(() => ({}));
  const publicClient = createClient(connection.send);
  const signOuts = createSignOuts(publicClient, deviceValues);
  let openToken: string | undefined;

  async function open(signedIn: SignedIn): Promise<void> {
    const account = await openAccount(signedIn, { services, connection, deviceValues, areas, onTokenEnded });
    account.subscribe(() => {
      const delegate = account.read(meDocument);
      const isCurrent = state.getState().account === account;
      if (isCurrent && delegate && delegate !== deviceValues.get(holder))
        void deviceValues.set(holder, delegate);
    });
    openToken = signedIn.token;
    state.setState({ account, endedEmail: undefined });
  }

  function close(endedEmail?: string): void {
    state.getState().account?.close();
    openToken = undefined;
    state.setState({ account: undefined, endedEmail });
  }

  /** The account may have been deleted, so its documents go. Unsent writes and drafts wait for the same person. */
  function onTokenEnded(): void {
    close(deviceValues.get(holder)?.email);
    Promise.all([services.tokenVault.clear(), services.files.clear()]).catch(services.crashes.report);
  }

  const forgetSavedData = () =>
    Promise.allSettled([services.files.clear(), jsonRecords(services.records, 'account/').clear()]);

  /** Opens the account that storage says is signed in. A browser's tabs share it, so they all follow one sign-in. */
  async function resume(): Promise<void> {
    const [token] = await Promise.all([services.tokenVault.read().catch(() => null), deviceValues.load()]);
    const delegate = deviceValues.get(holder);
    close(delegate?.email);
    signOuts.sendUnconfirmed();
    if (token && delegate?.id) await open({ token, delegate });
  }

  const inOrder = oneAtATime();
  const start = () => inOrder(resume);
  const stopRevoking = connection.onReconnect(signOuts.sendUnconfirmed);
  const stopFollowing = services.tokenVault.watch?.(() => start().catch(services.crashes.report));

  return {
    services,
    connection,
    deviceValues,
    state,
    publicClient,
    start,

    async signIn(signedIn) {
      if (deviceValues.get(holder)?.id !== signedIn.delegate.id) await forgetSavedData();
      await deviceValues.set(holder, signedIn.delegate);
      // Where the token cannot be kept, the sign-in still lasts until the app closes.
      await services.tokenVault.write(signedIn.token).catch(services.crashes.report);
      await open(signedIn);
    },

    async signOut() {
      // When an account is deleted, the server may have ended its token by now.
      const accountId = deviceValues.get(holder)?.id;
      const told = openToken && signOuts.send(openToken);
      close();
      await Promise.allSettled([
        told,
        deviceValues.set(holder, null),
        services.tokenVault.clear(),
        services.push.cancelAll(),
        services.push.dismissShown?.(),
        accountId && outboxRecords(services.records, accountId).clear(),
        forgetSavedData(),
      ]);
    },

    stop() {
      close();
      stopRevoking();
      stopFollowing?.();
      connection.stop();
    },
  };
}
