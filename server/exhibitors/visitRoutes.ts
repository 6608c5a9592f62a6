import { visitChangeSchema, visitSchema } from '@brassard/domain/exhibitors/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { tellChanged } from '../sync/events';
import { changeVisit, readVisits } from './visitQueries';

export const visitRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;

  server.get('/visits', { config, schema: { response: { 200: z.array(visitSchema) } } }, ({ caller }) =>
    readVisits(db, caller.id),
  );

  server.patch(
    '/visits/:exhibitorId',
    {
      config,
      schema: {
        params: visitSchema.pick({ exhibitorId: true }),
        body: visitChangeSchema,
        response: { 200: visitSchema },
      },
    },
    ({ caller, params, body }) =>
      db.transaction(async (trx) => {
        await tellChanged(trx, [caller.id], 'visits');
        return changeVisit(trx, { delegateId: caller.id, ...params }, body);
      }),
  );
};
