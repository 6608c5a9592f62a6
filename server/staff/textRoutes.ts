import { organiserTextsSchema } from '@brassard/domain/congress/schemas';
import { changedFields } from '@brassard/domain/staff/changes';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readOrganiserTexts } from '../congress/queries';
import { logStaffAction } from './log';
import { config } from './routeOptions';

export const textRoutes: FastifyPluginAsyncZod = async (server) => {
  server.patch(
    '/staff/texts',
    { config, schema: { body: organiserTextsSchema.partial(), response: { 200: organiserTextsSchema } } },
    ({ caller, body }) =>
      server.db.transaction(async (trx) => {
        const fields = changedFields(await readOrganiserTexts(trx), body);
        if (fields.length > 0) {
          await trx('congress').update(body);
          await logStaffAction(trx, caller, 'textsEdited', '', { fields });
        }
        return readOrganiserTexts(trx);
      }),
  );
};
