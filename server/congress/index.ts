import {
  congressSchema,
  congressSetupSchema,
  congressSummarySchema,
  organiserTextsSchema,
} from '@brassard/domain/congress/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { admit } from '../plugins/access';
import { logStaffAction } from '../staff/log';
import { readCongress, readCongressSummary, readOrganiserTexts } from './queries';

const nameAndDatesSchema = congressSummarySchema.pick({ name: true, firstDay: true, lastDay: true });

export const congress: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.get(
    '/congress/summary',
    {
      config: { access: 'anyone' },
      schema: { response: { 200: nameAndDatesSchema } },
    },
    () => readCongressSummary(db),
  );

  server.get(
    '/congress',
    { config: { access: 'anyone' }, schema: { response: { 200: congressSchema.or(nameAndDatesSchema) } } },
    async (request) => {
      if (!request.headers.authorization) return nameAndDatesSchema.parse(await readCongressSummary(db));
      await admit(request, 'delegate');
      return readCongress(db);
    },
  );

  server.get(
    '/congress/texts',
    { config: { access: 'delegate' }, schema: { response: { 200: organiserTextsSchema } } },
    () => readOrganiserTexts(db),
  );

  server.put(
    '/staff/congress',
    { config: { access: 'staff' }, schema: { body: congressSetupSchema, response: { 200: congressSchema } } },
    ({ caller, body }) =>
      db.transaction(async (trx) => {
        await trx('congress').update(body);
        await logStaffAction(trx, caller, 'congressSetUp', body.name, body);
        return readCongress(trx);
      }),
  );
};
