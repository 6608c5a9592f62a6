import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { profileRoutes } from './profileRoutes';

export const account: FastifyPluginAsyncZod = async (server) => {
  await server.register(profileRoutes);
};
