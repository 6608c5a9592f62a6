import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const imports: FastifyPluginAsyncZod = async () => {};
