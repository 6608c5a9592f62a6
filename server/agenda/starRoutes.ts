import { agendaItemSchema } from '@brassard/domain/agenda/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { notFound } from '../refusal';
import { tellChanged } from '../sync/events';
import { addStar, readAgenda } from './queries';

export const starRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const response = { 200: z.array(agendaItemSchema) };
  const schema = { params: agendaItemSchema.pick({ sessionId: true }), response };

  async function announceAndRead(delegateId: string) {
    await tellChanged(db, [delegateId], 'agenda');
    return readAgenda(db, delegateId);
  }

  server.get('/agenda', { config, schema: { response } }, ({ caller }) => readAgenda(db, caller.id));

  server.put('/agenda/:sessionId', { config, schema }, async ({ caller, params: { sessionId } }) => {
    const items = await addStar(db, { delegateId: caller.id, sessionId, addedAt: toIso(clock.now()) });
    if (!items.some((item) => item.sessionId === sessionId)) throw notFound();
    return items;
  });

  server.delete('/agenda/:sessionId', { config, schema }, async ({ caller, params: { sessionId } }) => {
    await db('agendaItems').where({ delegateId: caller.id, sessionId }).delete();
    return announceAndRead(caller.id);
  });

  server.patch(
    '/agenda/:sessionId',
    { config, schema: { ...schema, body: agendaItemSchema.pick({ keptClashes: true }) } },
    async ({ caller, params: { sessionId }, body }) => {
      await db('agendaItems')
        .where({ delegateId: caller.id, sessionId })
        .update({ keptClashes: JSON.stringify(body.keptClashes) });
      return announceAndRead(caller.id);
    },
  );
};
