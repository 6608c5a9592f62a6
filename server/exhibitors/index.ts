import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';

export const exhibitors: FastifyPluginAsyncZod = async () => {};
