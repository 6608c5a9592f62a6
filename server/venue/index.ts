import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const venue: FastifyPluginAsyncZod = async () => {};
