import { stubOf } from '@brassard/domain/account/signInRules';
import type { Client } from './client';
import type { LocalValue, LocalValues } from './localValues';

/** The stubs of tokens whose sign-out the server has not yet confirmed. They name nobody and open nothing. */
const unconfirmed: LocalValue<string[]> = { name: 'unconfirmedSignOuts', owner: 'device', initial: [] };

/** Ends tokens on the server, later if need be. Neither function rejects. */
export function createSignOuts(client: Client, values: LocalValues) {
  const forgetOnce = (confirmation: Promise<unknown>, stub: string) =>
    confirmation.then(
      () =>
        values.set(
          unconfirmed,
          values.get(unconfirmed).filter((other) => other !== stub),
        ),
      () => {},
    );

  return {
    async send(token: string): Promise<void> {
      const stub = stubOf(token);
      const kept = values.set(unconfirmed, [...values.get(unconfirmed), stub]);
      const headers = { authorization: `Bearer ${token}` };
      void forgetOnce(client.post('/auth/sign-out', undefined, { headers }), stub);
      await kept;
    },
    sendUnconfirmed(): void {
      for (const stub of values.get(unconfirmed))
        void forgetOnce(client.post('/auth/revoke', { stub }), stub);
    },
  };
}
