import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const cme: FastifyPluginAsyncZod = async () => {};
