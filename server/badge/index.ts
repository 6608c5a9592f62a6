import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const badge: FastifyPluginAsyncZod = async () => {};
