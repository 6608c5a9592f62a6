import { idSchema } from '@brassard/domain/fields';
import { answerSchema, connectionRequestSchema, connectionSchema } from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { spend } from '../../database/rateLimit';
import { CONNECTION_REQUESTS } from '../limits';
import { answerConnection, requestConnection } from './changes';
import { readConnections, showConnection } from './queries';

export const connectionRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const response = { 200: connectionSchema };

  server.get(
    '/connections',
    { config, schema: { response: { 200: z.array(connectionSchema) } } },
    ({ caller }) => readConnections(db, caller.id, clock.now()),
  );

  server.post(
    '/connections',
    { config, schema: { body: connectionRequestSchema, response } },
    async ({ caller, body }) => {
      await spend(server, CONNECTION_REQUESTS, caller.id);
      const record = await db.transaction((trx) => requestConnection(trx, caller.id, body, clock.now()));
      return showConnection(db, caller.id, record);
    },
  );

  server.patch(
    '/connections/:id',
    { config, schema: { params: z.object({ id: idSchema }), body: answerSchema, response } },
    async ({ caller, params, body }) => {
      const record = await db.transaction((trx) =>
        answerConnection(trx, caller.id, params.id, body.status, clock.now()),
      );
      return showConnection(db, caller.id, record);
    },
  );
};
