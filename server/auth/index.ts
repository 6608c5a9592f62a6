import { toIso } from '@brassard/domain/time/clock';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { admitFirstStaff } from './firstStaff';
import { signInRoutes } from './routes';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      forgetExpired: object;
    }
  }
}

export const auth: FastifyPluginAsyncZod = async (server) => {
  const { db, clock, settings } = server;
  if (settings.FIRST_STAFF_EMAIL) await admitFirstStaff(db, settings.FIRST_STAFF_EMAIL);
  await server.register(signInRoutes);

  server.jobs.define(
    'forgetExpired',
    async () => {
      await db('tokens').where('expiresAt', '<', toIso(clock.now())).delete();
      await db('writeTries').where('expiresAt', '<', toIso(clock.now())).delete();
      await db('rateLimits').where('resetsAt', '<', toIso(clock.now())).delete();
    },
    '17 * * * *',
  );
};
