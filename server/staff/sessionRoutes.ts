import { sessionSchema } from '@brassard/domain/agenda/schemas';
import { sessionFieldsSchema } from '@brassard/domain/staff/programme';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { Db } from '../database/connect';
import { countRows } from './counts';
import { config, params } from './routeOptions';
import { addSession, editSession } from './sessionEdits';

const readSession = (db: Db, id: string) => db('sessions').where({ id }).first();

export const sessionRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const response = { 200: sessionSchema };

  server.post(
    '/staff/sessions',
    { config, schema: { body: sessionFieldsSchema.extend(params.shape), response } },
    async ({ caller, body }) => {
      await db.transaction((trx) => addSession(trx, caller, body));
      return readSession(db, body.id);
    },
  );

  server.patch(
    '/staff/sessions/:id',
    { config, schema: { params, body: sessionFieldsSchema.partial(), response } },
    async ({ caller, params: { id }, body }) => {
      await db.transaction((trx) => editSession(trx, caller, id, body, clock.now()));
      return readSession(db, id);
    },
  );

  server.get(
    '/staff/sessions/:id/stars',
    { config, schema: { params, response: { 200: z.object({ count: z.int() }) } } },
    async ({ params: { id } }) => ({ count: await countRows(db('agendaItems').where({ sessionId: id })) }),
  );
};
