import { sessionSchema } from '@brassard/domain/agenda/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { serveRecordsDocument } from '../sync/recordsDocument';
import { noteRoutes } from './noteRoutes';
import { selectSessions } from './sessionQueries';
import { starRoutes } from './starRoutes';

export const agenda: FastifyPluginAsyncZod = async (server) => {
  serveRecordsDocument(server, { name: 'sessions', schema: sessionSchema, select: selectSessions });
  await server.register(starRoutes);
  await server.register(noteRoutes);
};
