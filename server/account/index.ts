import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { personalDataRoutes } from './personalDataRoutes';
import { profileRoutes } from './profileRoutes';

export const account: FastifyPluginAsyncZod = async (server) => {
  await server.register(profileRoutes);
  await server.register(personalDataRoutes);
};
