import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { sendAttachment } from '../attachment';
import { spend, type RateLimit } from '../database/rateLimit';
import { tellViewersOf } from '../network/documents';
import { tellChanged } from '../sync/events';

const DOWNLOADS: RateLimit = { name: 'my-data', max: 10, windowMs: MINUTE };

export const personalDataRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock, chores } = server;
  const config = { access: 'delegate' } as const;

  server.get('/me/data', { config }, async ({ caller }, reply) => {
    await spend(server, DOWNLOADS, caller.id);
    const data = await chores.ofDelegates.run('writePersonalData', { caller, now: clock.now() });
    return sendAttachment(reply, 'brassard-my-data', 'json', data);
  });

  // Foreign keys take everything else of the account along. The registration and its CME record stay.
  server.delete('/me', { config }, async ({ caller }, reply) => {
    await db.transaction(async (trx) => {
      await tellViewersOf(trx, caller.id);
      const readers = await trx('inboxItems')
        .where({ aboutDelegateId: caller.id })
        .distinct()
        .pluck<string[]>('delegateId');
      await tellChanged(trx, readers, 'inbox');
      await trx('delegates').where({ id: caller.id }).delete();
    });
    return reply.code(204).send();
  });
};
