import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const network: FastifyPluginAsyncZod = async () => {};
