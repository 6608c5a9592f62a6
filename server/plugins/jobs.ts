import { EventEmitter } from 'node:events';
import { setTimeout as pause } from 'node:timers/promises';
import { SECOND } from '@brassard/domain/time/durations';
import fastifyPlugin from 'fastify-plugin';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type Task,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import pg from 'pg';
import { connectionTo } from '../database/connect';
import { beat, freeJobsOf, RUNNER_BEAT } from '../database/jobRunners';
import { inTurn } from '../database/migrate';
import { loggable } from '../logging';

interface Jobs {
  /** With `cron` (in UTC), one of the processes also runs the job on that schedule. */
  define<Name extends keyof GraphileWorker.Tasks>(name: Name, task: Task<Name>, cron?: string): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    jobs: Jobs;
  }
}

/** The queue logs and stores a failed job's error, so that must hold nobody's text. */
function failDiscreetly(error: Error): never {
  throw Object.assign(new Error(), loggable(error));
}

/** Works through the job queue in PostgreSQL. */
export const jobs = fastifyPlugin(async (server) => {
  const { db, databaseLine, log, settings } = server;
  const taskList: TaskList = {};
  const schedule: CronItem[] = [];
  /** Runners of this process that lost the database while they held a job. */
  const lostRunners: string[] = [];
  let heartbeat: NodeJS.Timeout | undefined;
  let runner: Runner | undefined;
  let running: Promise<void> | undefined;
  let isClosing = false;

  const note = (err: unknown) => log.debug({ err }, 'the job queue lost its connection');
  const pgPool = new pg.Pool({ ...connectionTo(settings.DATABASE_URL, databaseLine), max: 3 });
  pgPool.on('error', note).on('connect', (client) => client.on('error', note));

  const events: WorkerEvents = new EventEmitter();
  events.on('pool:fatalError', ({ workerPool }) => lostRunners.push(workerPool.id));
  events.on('pool:create', ({ workerPool }) => {
    clearInterval(heartbeat);
    heartbeat = setInterval(() => beat(db, workerPool.id).catch(note), RUNNER_BEAT);
  });

  server.decorate<Jobs>('jobs', {
    define(name, task, cron) {
      const attempt = async (...given: Parameters<typeof task>) => task(...given);
      const discreet: typeof task = (...given) => attempt(...given).catch(failDiscreetly);
      Object.assign(taskList, { [name]: discreet });
      if (cron) schedule.push({ task: name, match: cron });
    },
  });

  const start = () =>
    inTurn(db, 'migrations', async () => {
      await freeJobsOf(db, lostRunners);
      runner = await run({
        pgPool,
        events,
        concurrency: 2,
        noHandleSignals: true,
        logger: new Logger(() => (level, message) => log[level === 'error' ? 'error' : 'debug'](message)),
        taskList,
        parsedCronItems: parseCronItems(schedule),
        // Unbatched, a failure to record a job's end is an unhandled rejection, which ends the whole process.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
      });
    });

  const stop = async () => runner?.stop().catch(note);

  async function replaceStoppedRunners(): Promise<void> {
    for (;;) {
      await runner?.promise.catch(note);
      if (isClosing) return;
      await start().catch(() => pause(SECOND));
      if (isClosing) await stop();
    }
  }

  server.addHook('onReady', async () => {
    await start();
    running = replaceStoppedRunners();
  });
  server.addHook('onClose', async () => {
    isClosing = true;
    await Promise.all([stop(), running]);
    clearInterval(heartbeat);
    await pgPool.end();
  });
});
