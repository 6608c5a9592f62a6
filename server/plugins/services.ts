import type { Clock } from '@brassard/domain/time/clock';
import fastifyPlugin from 'fastify-plugin';
import type { ChoreRunner } from '../chores/choreRunner';
import type { Db } from '../database/connect';
import type { Mailer } from '../mail/mailer';
import type { Settings } from '../settings';

/** What an entry point hands to the server. */
export interface ServerServices {
  settings: Settings;
  mailer: Mailer;
  clock: Clock;
  startChores(db: Db): ChoreRunner;
  /** The folder of the web build, when this server is to serve it. */
  webRoot?: string;
}

declare module 'fastify' {
  interface FastifyInstance {
    settings: Settings;
    mailer: Mailer;
    clock: Clock;
    webRoot: string | undefined;
  }
}

export const services = fastifyPlugin<ServerServices>(
  async (server, { settings, mailer, clock, webRoot }) => {
    server.decorate('settings', settings);
    server.decorate('mailer', mailer);
    server.decorate('clock', { now: () => clock.now() });
    server.decorate('webRoot', webRoot);
  },
);
