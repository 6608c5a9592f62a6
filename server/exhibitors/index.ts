import { exhibitorSchema } from '@brassard/domain/exhibitors/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { serveRecordsDocument } from '../sync/recordsDocument';
import { boothRoutes } from './boothRoutes';
import { selectExhibitors } from './exhibitorQueries';
import { logoRoutes } from './logoRoutes';
import { logoUploadRoutes } from './logoUploadRoutes';
import { visitRoutes } from './visitRoutes';

export const exhibitors: FastifyPluginAsyncZod = async (server) => {
  serveRecordsDocument(server, { name: 'exhibitors', schema: exhibitorSchema, select: selectExhibitors });
  for (const routes of [visitRoutes, boothRoutes, logoRoutes, logoUploadRoutes])
    await server.register(routes);
};
