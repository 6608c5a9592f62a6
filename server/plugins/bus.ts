import { EventEmitter } from 'node:events';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from '../database/connect';
import { CHANNEL, type BusEvents } from '../sync/events';

const RECONNECT_DELAY_MS = 500;

interface Bus {
  on<Topic extends keyof BusEvents>(topic: Topic, listener: (event: BusEvents[Topic]) => unknown): void;
  /** Runs after a lost connection is back: events sent meanwhile never arrive. */
  onGap(listener: () => unknown): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    bus: Bus;
  }
}

/** Hears what any process publishes, on a connection of its own. */
export const bus = fastifyPlugin(async (server) => {
  const events = new EventEmitter({ captureRejections: true });
  events.on('error', ({ stack }: Error) => server.log.error({ stack }, 'an event listener failed'));
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  async function listen(): Promise<void> {
    client = new pg.Client({
      connectionString: server.settings.DATABASE_URL,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    client.on('notification', ({ payload = '' }) =>
      events.emit(...(JSON.parse(payload) as [string, unknown])),
    );
    client.on('error', () => server.log.warn('lost the connection that listens for events'));
    client.once('end', () => {
      retry = setTimeout(listenAgain, RECONNECT_DELAY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  function listenAgain(): void {
    listen().then(
      () => events.emit('gap'),
      () => client.end(),
    );
  }

  await listen();
  server.decorate<Bus>('bus', {
    on: (topic, listener) => events.on(topic, listener),
    onGap: (listener) => events.on('gap', listener),
  });
  server.addHook('onClose', async () => {
    clearTimeout(retry);
    await client.removeAllListeners('end').end();
  });
});
