import { summariseHours } from '@brassard/domain/cme/hours';
import { attendanceSchema, cmeSummarySchema, scanSchema } from '@brassard/domain/cme/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { readCongressSummary } from '../congress/queries';
import { languageOf, translator } from '../locales';
import { readRecord, withReason } from './attendanceQueries';
import { checkIn } from './checkIn';

export const delegateRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;

  server.get(
    '/attendance',
    { config, schema: { response: { 200: z.array(attendanceSchema) } } },
    async (request) => {
      const t = translator(languageOf(request));
      return (await readRecord(db, request.caller.registrantId)).map((one) => withReason(t, one));
    },
  );

  server.post(
    '/attendance',
    { config, schema: { body: scanSchema, response: { 200: attendanceSchema } } },
    async (request) => {
      const attendance = await checkIn(db, request.caller.registrantId, request.body, clock.now());
      return withReason(translator(languageOf(request)), attendance);
    },
  );

  server.get('/cme', { config, schema: { response: { 200: cmeSummarySchema } } }, async ({ caller }) =>
    summariseHours(await readRecord(db, caller.registrantId), await readCongressSummary(db)),
  );
};
