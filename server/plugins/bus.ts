import { EventEmitter } from 'node:events';
import { SECOND } from '@brassard/domain/time/durations';
import fastifyPlugin from 'fastify-plugin';
import pg from 'pg';
import { connectionTo } from '../database/connect';
import { CHANNEL, type BusEvents } from '../sync/events';

const RECONNECT_DELAY_MS = 250;
const BEAT = SECOND;
const MAX_SILENT_BEATS = 3;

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

/** Silence is counted in beats, not in time, so that a pause of this process is not blamed on PostgreSQL. */
function listenUntilSilent(client: pg.Client, onSilence: () => void): Promise<void> {
  let silentBeats = 0;
  let isAsking = false;

  async function ask(sql: string): Promise<void> {
    isAsking = true;
    await client.query(sql).finally(() => ([isAsking, silentBeats] = [false, 0]));
  }

  const heartbeat = setInterval(() => {
    if (++silentBeats > MAX_SILENT_BEATS) onSilence();
    else if (!isAsking) ask('select 1').catch(() => client.end());
  }, BEAT);
  client.on('notification', () => (silentBeats = 0));
  client.once('end', () => clearInterval(heartbeat));
  return ask(`listen ${CHANNEL}`);
}

/** Hears what any process publishes, on a connection of its own. That also tells whether PostgreSQL is there. */
export const bus = fastifyPlugin(async (server) => {
  const { databaseLine, log, settings } = server;
  const events = new EventEmitter({ captureRejections: true });
  events.on('error', (err) => log.error({ err }, 'an event listener failed'));
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;

  function giveUp(err: Error): void {
    if (!databaseLine.isCut()) log.error({ err }, 'PostgreSQL is gone, so requests get 503 until it is back');
    databaseLine.cut();
    void client.end();
  }

  async function listen(): Promise<void> {
    client = new pg.Client(connectionTo(settings.DATABASE_URL));
    client.on('notification', ({ payload = '' }) =>
      events.emit(...(JSON.parse(payload) as [string, unknown])),
    );
    client.on('error', () => log.warn('lost the connection that listens for events'));
    client.once('end', listenAgain);
    await client.connect();
    await listenUntilSilent(client, () => giveUp(new Error('It has stopped answering.')));
  }

  function resume(): void {
    log.info('listening for events again');
    databaseLine.mend();
    events.emit('gap');
  }

  function listenAgain(): void {
    retry = setTimeout(() => listen().then(resume, giveUp), RECONNECT_DELAY_MS);
  }

  server.addHook('onClose', async () => {
    clearTimeout(retry);
    await client.off('end', listenAgain).end();
  });
  await listen();
  server.decorate<Bus>('bus', {
    on: (topic, listener) => events.on(topic, listener),
    onGap: (listener) => events.on('gap', listener),
  });
});
