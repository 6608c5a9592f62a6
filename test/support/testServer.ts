import { toMillis, type Instant } from '@brassard/domain/time/clock';
import { venueTime } from '@brassard/domain/time/venueTime';
import type { InjectOptions } from 'fastify';
import { choresInPlace } from '../../dev/choresInPlace';
import { buildServer } from '../../server/buildServer';
import type { Mail } from '../../server/mail/mailer';
import { readSettings } from '../../server/settings';
import { createTestDatabase } from './database';
import { createFactories } from './factories';
import { TEST_SETTINGS } from './settings';

export const TEST_CONGRESS = {
  name: 'Sample Congress',
  timeZone: 'Europe/Berlin',
  firstDay: '2037-05-11',
  lastDay: '2037-05-14',
};

/** When the test congress's clocks show this time, by default on its second day. */
export const at = (clock: string, day = '2037-05-12'): number =>
  venueTime(TEST_CONGRESS.timeZone).instantAt(day, clock);

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/**
 * The real server in this process, on a database of its own, with a mailbox and a clock that stands at 09:00
 * on the second day. Give another one's `DATABASE_URL` to have two serve one congress.
 */
export async function startTestServer(environment: Record<string, string> = {}, webRoot?: string) {
  const database = environment.DATABASE_URL ? undefined : await createTestDatabase();
  const settings = readSettings({ ...TEST_SETTINGS, DATABASE_URL: database?.url, ...environment });
  let now = at('09:00');
  const clock = {
    now: () => now,
    set: (instant: Instant) => void (now = toMillis(instant)),
    advance: (millis: number) => void (now += millis),
  };
  const mails: Mail[] = [];
  const mailer = { send: async (mail: Mail) => void mails.push(mail) };

  const server = await buildServer({ settings, mailer, clock, webRoot, startChores: choresInPlace });
  const make = createFactories(server.db, clock);
  if (database) await make.congress(TEST_CONGRESS);

  /** Calls the API with someone's token, or with none. */
  function as(person?: { token: string }) {
    const call =
      (method: InjectOptions['method']) =>
      (url: string, payload?: InjectOptions['payload'], headers: InjectOptions['headers'] = {}) =>
        server.inject({
          method,
          url,
          payload,
          headers: { ...(person && { authorization: `Bearer ${person.token}` }), ...headers },
        });
    return {
      get: call('GET'),
      post: call('POST'),
      put: call('PUT'),
      patch: call('PATCH'),
      delete: call('DELETE'),
    };
  }

  async function stop(): Promise<void> {
    await server.close();
    await database?.drop();
  }

  const url = await server.listen({ host: '127.0.0.1', port: 0 });
  return { server, db: server.db, url, settings, clock, mails, mailer, make, as, stop };
}
