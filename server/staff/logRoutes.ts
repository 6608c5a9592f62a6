import {
  LOG_ENTRIES_IN_A_PAGE,
  logAuthorSchema,
  logEntrySchema,
  logQuerySchema,
  type LogAuthor,
  type LogEntry,
} from '@brassard/domain/staff/log';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { config } from './routeOptions';

export const logRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.get(
    '/staff/log',
    { config, schema: { querystring: logQuerySchema, response: { 200: z.array(logEntrySchema) } } },
    async ({ query: { q, before = Number.MAX_SAFE_INTEGER, ...author } }) =>
      db('staffLog')
        .where(author)
        .whereRaw('strpos(lower(subject), lower(?)) > 0', [q])
        .where('id', '<', before)
        .orderBy('id', 'desc')
        .limit(LOG_ENTRIES_IN_A_PAGE)
        .select<LogEntry[]>(),
  );

  server.get(
    '/staff/log/authors',
    { config, schema: { response: { 200: z.array(logAuthorSchema) } } },
    async () =>
      db('staffLog')
        .distinctOn('staffId')
        .whereNotNull('staffId')
        .orderBy(['staffId', { column: 'at', order: 'desc' }])
        .select<LogAuthor[]>('staffId as id', 'staffName as name'),
  );
};
