import { idSchema } from '@brassard/domain/fields';
import {
  historyQuerySchema,
  messageSchema,
  positionSchema,
  threadSchema,
} from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { notFound } from '../../refusal';
import { eraseMessage, markDelivered, markRead, selectMessages } from './messages';
import { checkMember, readThreads } from './threads';

export const chatRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const params = z.object({ id: idSchema });

  server.get('/threads', { config, schema: { response: { 200: z.array(threadSchema) } } }, ({ caller }) =>
    readThreads(db, caller.id),
  );

  server.get(
    '/threads/:id/messages',
    {
      config,
      schema: { params, querystring: historyQuerySchema, response: { 200: z.array(messageSchema) } },
    },
    async ({ caller, params: { id: threadId }, query: { before, limit } }) => {
      await checkMember(db, caller.id, threadId);
      const page = selectMessages(db).where({ threadId }).orderBy('position', 'desc').limit(limit);
      const newestFirst = await (before ? page.where('position', '<', before) : page);

      const arriving = newestFirst.find(
        ({ senderId, deliveredAt }) => senderId !== caller.id && !deliveredAt,
      );
      if (arriving) {
        await markDelivered(
          db,
          { recipientId: caller.id, threadId, position: arriving.position },
          clock.now(),
        );
      }
      return newestFirst.reverse();
    },
  );

  server.put(
    '/threads/:id/read',
    { config, schema: { params, body: z.object({ position: positionSchema }) } },
    async ({ caller, params: { id: threadId }, body: { position } }, reply) => {
      await checkMember(db, caller.id, threadId);
      await markRead(db, { recipientId: caller.id, threadId, position }, clock.now());
      return reply.code(204).send();
    },
  );

  server.delete(
    '/messages/:id',
    { config, schema: { params } },
    async ({ caller, params: { id } }, reply) => {
      if (!(await db('messages').where({ id, senderId: caller.id }).first('id'))) throw notFound();
      await eraseMessage(db, id, clock.now());
      return reply.code(204).send();
    },
  );
};
