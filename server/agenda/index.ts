import { sessionSchema } from '@brassard/domain/agenda/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { serveRecordsDocument } from '../sync/recordsDocument';
import { selectSessions } from './sessionQueries';

export const agenda: FastifyPluginAsyncZod = async (server) => {
  serveRecordsDocument(server, { name: 'sessions', schema: sessionSchema, select: selectSessions });
};
