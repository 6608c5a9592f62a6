import {
  registrantEditSchema,
  registrantSchema,
  registrantSearchSchema,
  walkInSchema,
} from '@brassard/domain/staff/registrants';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { addWalkIn, editRegistrant } from './registrantEdits';
import { readRegistrant, searchRegistrants } from './registrantQueries';
import { config, params } from './routeOptions';

export const registrantRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const response = { 200: registrantSchema };

  server.get(
    '/staff/registrants',
    { config, schema: { querystring: registrantSearchSchema, response: { 200: z.array(registrantSchema) } } },
    ({ query }) => searchRegistrants(db, query),
  );

  server.get('/staff/registrants/:id', { config, schema: { params, response } }, ({ params: { id } }) =>
    readRegistrant(db, id),
  );

  server.post(
    '/staff/registrants',
    { config, schema: { body: walkInSchema.extend(params.shape), response } },
    async ({ caller, body }) => {
      await db.transaction((trx) => addWalkIn(trx, caller, body));
      return readRegistrant(db, body.id);
    },
  );

  server.patch(
    '/staff/registrants/:id',
    { config, schema: { params, body: registrantEditSchema, response } },
    async ({ caller, params: { id }, body }) => {
      await db.transaction((trx) => editRegistrant(trx, caller, id, body, clock.now()));
      return readRegistrant(db, id);
    },
  );
};
