import { sessionNoteInputSchema, sessionNoteSchema } from '@brassard/domain/agenda/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { tellChanged } from '../sync/events';
import { readNotes, saveNote } from './queries';

export const noteRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const params = sessionNoteSchema.pick({ sessionId: true });
  const response = { 200: z.array(sessionNoteSchema) };

  server.get('/agenda/notes', { config, schema: { response } }, ({ caller }) => readNotes(db, caller.id));

  server.put(
    '/agenda/notes/:sessionId',
    { config, schema: { params, body: sessionNoteInputSchema, response } },
    async ({ caller, params: { sessionId }, body: { text } }) => {
      await saveNote(db, caller.id, { sessionId, text, updatedAt: toIso(clock.now()) });
      await tellChanged(db, [caller.id], 'sessionNotes');
      return readNotes(db, caller.id);
    },
  );
};
