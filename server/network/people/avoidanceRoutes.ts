import { idSchema } from '@brassard/domain/fields';
import { avoidanceSchema } from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { avoid, readAvoidances, stopAvoiding } from './avoidances';
import { readAcquaintance } from './queries';

export const avoidanceRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const schema = { params: z.object({ kind: avoidanceSchema.shape.kind, otherId: idSchema }) };

  server.get('/avoided', { config, schema: { response: { 200: z.array(avoidanceSchema) } } }, ({ caller }) =>
    readAvoidances(db, caller.id),
  );

  server.put('/avoided/:kind/:otherId', { config, schema }, async ({ caller, params }, reply) => {
    await readAcquaintance(db, caller.id, params.otherId);
    await db.transaction((trx) => avoid(trx, { ...params, delegateId: caller.id }, clock.now()));
    return reply.code(204).send();
  });

  server.delete('/avoided/:kind/:otherId', { config, schema }, async ({ caller, params }, reply) => {
    await db.transaction((trx) => stopAvoiding(trx, { ...params, delegateId: caller.id }));
    return reply.code(204).send();
  });
};
