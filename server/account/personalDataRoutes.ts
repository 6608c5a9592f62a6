import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { exportAgendaData } from '../agenda/personalData';
import { sendAttachment } from '../attachment';
import { exportCmeData } from '../cme/personalData';
import { spend, type RateLimit } from '../database/rateLimit';
import { exportExhibitorsData } from '../exhibitors/personalData';
import { exportInboxData } from '../inbox/personalData';
import { tellViewersOf } from '../network/documents';
import { exportNetworkData } from '../network/personalData';
import { readDelegate } from './queries';

const DOWNLOADS: RateLimit = { name: 'my-data', max: 10, windowMs: MINUTE };

export const personalDataRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;

  server.get('/me/data', { config }, async ({ caller }, reply) => {
    await spend(server, DOWNLOADS, caller.id);
    const data = {
      profile: await readDelegate(db, caller.id),
      registration: await db('registrants')
        .where({ id: caller.registrantId })
        .first<object>('email', 'name', 'organisation', 'country', 'category', 'badgeNumber'),
      ...(await exportAgendaData(db, caller)),
      ...(await exportInboxData(db, caller)),
      ...(await exportExhibitorsData(db, caller)),
      ...(await exportNetworkData(db, caller, clock.now())),
      ...(await exportCmeData(db, caller)),
    };
    return sendAttachment(reply, 'brassard-my-data.json', 'application/json', JSON.stringify(data, null, 2));
  });

  // Foreign keys take everything else of the account along. The registration and its CME record stay.
  server.delete('/me', { config }, async ({ caller }, reply) => {
    await db.transaction(async (trx) => {
      await tellViewersOf(trx, caller.id);
      await trx('delegates').where({ id: caller.id }).delete();
    });
    return reply.code(204).send();
  });
};
