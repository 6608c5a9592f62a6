import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { linkRoutes } from './linkRoutes';
import { planRoutes } from './planRoutes';
import { publishRoutes } from './publishRoutes';

export const venue: FastifyPluginAsyncZod = async (server) => {
  for (const routes of [planRoutes, publishRoutes, linkRoutes]) await server.register(routes);
};
