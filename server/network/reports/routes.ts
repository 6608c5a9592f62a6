import { idSchema } from '@brassard/domain/fields';
import { REPORT_OUTCOMES, reportDraftSchema, reportSchema } from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { spend } from '../../database/rateLimit';
import { REPORTS } from '../limits';
import { fileReport, handleReport } from './changes';
import { readReports } from './queries';

export const reportRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const forStaff = { access: 'staff' } as const;
  const response = { 200: z.array(reportSchema) };

  server.post(
    '/reports',
    { config: { access: 'delegate' }, schema: { body: reportDraftSchema } },
    async ({ caller, body }, reply) => {
      await spend(server, REPORTS, caller.id);
      await db.transaction((trx) => fileReport(trx, caller, body, clock.now()));
      return reply.code(204).send();
    },
  );

  server.get('/staff/reports', { config: forStaff, schema: { response } }, () => readReports(db));

  server.patch(
    '/staff/reports/:id',
    {
      config: forStaff,
      schema: {
        params: z.object({ id: idSchema }),
        body: z.object({ outcome: z.enum(REPORT_OUTCOMES) }),
        response,
      },
    },
    async ({ caller, params, body }) => {
      await db.transaction((trx) => handleReport(trx, caller, params.id, body.outcome, clock.now()));
      return readReports(db);
    },
  );
};
