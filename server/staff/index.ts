import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const staff: FastifyPluginAsyncZod = async () => {};
