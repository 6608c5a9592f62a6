import { exhibitorSchema } from '@brassard/domain/exhibitors/schemas';
import { exhibitorFieldsSchema, type ExhibitorFields } from '@brassard/domain/staff/exhibitors';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { readExhibitor } from '../exhibitors/exhibitorQueries';
import { notFound } from '../refusal';
import { editRow, logEdit } from './edits';
import { config, params } from './routeOptions';

export const exhibitorRoutes: FastifyPluginAsyncZod = async (server) => {
  server.patch(
    '/staff/exhibitors/:id',
    { config, schema: { params, body: exhibitorFieldsSchema.partial(), response: { 200: exhibitorSchema } } },
    ({ caller, params: { id }, body }) =>
      server.db.transaction(async (trx) => {
        // Booths are stored as JSON, where no foreign key can check them.
        const hallIds = await trx('halls').pluck<string[]>('id');
        if (body.booths?.some(({ hallId }) => hallId && !hallIds.includes(hallId))) throw notFound();

        const edited = await editRow<ExhibitorFields>(trx, 'exhibitors', id, () => body);
        await logEdit(trx, caller, 'exhibitorEdited', edited.after.name, edited);
        return readExhibitor(trx, id);
      }),
  );
};
