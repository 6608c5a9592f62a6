import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const inbox: FastifyPluginAsyncZod = async () => {};
