import { boothTextsSchema, exhibitorSchema } from '@brassard/domain/exhibitors/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readExhibitor } from './exhibitorQueries';
import { exhibitorParams, requireOwnBooth } from './ownBooth';

export const boothRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.patch(
    '/exhibitors/:id',
    {
      config: { access: 'rep' },
      onRequest: requireOwnBooth,
      schema: {
        params: exhibitorParams,
        body: boothTextsSchema.partial(),
        response: { 200: exhibitorSchema },
      },
    },
    async ({ params: { id }, body }) => {
      if (Object.keys(body).length > 0) await db('exhibitors').where({ id }).update(body);
      return readExhibitor(db, id);
    },
  );
};
