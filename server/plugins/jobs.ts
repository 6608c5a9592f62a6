import fastifyPlugin from 'fastify-plugin';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type Task,
  type TaskList,
} from 'graphile-worker';
import { inTurn } from '../database/migrate';

interface Jobs {
  /** With `cron` (in UTC), one of the processes also runs the job on that schedule. */
  define<Name extends keyof GraphileWorker.Tasks>(name: Name, task: Task<Name>, cron?: string): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    jobs: Jobs;
  }
}

/** Works through the job queue in PostgreSQL. */
export const jobs = fastifyPlugin(async (server) => {
  const taskList: TaskList = {};
  const schedule: CronItem[] = [];
  let runner: Runner | undefined;

  server.decorate<Jobs>('jobs', {
    define(name, task, cron) {
      Object.assign(taskList, { [name]: task });
      if (cron) schedule.push({ task: name, match: cron });
    },
  });

  server.addHook('onReady', () =>
    inTurn(server.db, 'migrations', async () => {
      runner = await run({
        connectionString: server.settings.DATABASE_URL,
        concurrency: 2,
        maxPoolSize: 3,
        noHandleSignals: true,
        logger: new Logger(
          () => (level, message) => server.log[level === 'error' ? 'error' : 'debug'](message),
        ),
        taskList,
        parsedCronItems: parseCronItems(schedule),
      });
    }),
  );
  server.addHook('onClose', async () => runner?.stop());
});
