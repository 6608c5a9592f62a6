import { stageSchema, trackSchema, type Stage, type Track } from '@brassard/domain/congress/schemas';
import { newStageSchema, stageEditSchema, trackEditSchema } from '@brassard/domain/staff/programme';
import { fold } from '@brassard/domain/text/fold';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { Refusal } from '../refusal';
import { saveLinksByName } from '../venue/links';
import { editRow, logEdit, takeTurn } from './edits';
import { logStaffAction } from './log';
import { config, params } from './routeOptions';

export const stageRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;

  server.patch(
    '/staff/tracks/:id',
    { config, schema: { params, body: trackEditSchema, response: { 200: trackSchema } } },
    ({ caller, params: { id }, body }) =>
      db.transaction(async (trx) => {
        const { after, changed } = await editRow<Track>(trx, 'tracks', id, () => body);
        if (changed.length > 0) await logStaffAction(trx, caller, 'trackEdited', after.name);
        return after;
      }),
  );

  server.post(
    '/staff/stages',
    { config, schema: { body: newStageSchema, response: { 200: stageSchema } } },
    ({ caller, body }) =>
      db.transaction(async (trx) => {
        await takeTurn(trx, 'stages');
        const stages = await trx<Stage>('stages');
        if (!stages.some(({ id }) => id === body.id)) {
          if (stages.some(({ name, hallId }) => fold(name) === fold(body.name) && hallId === body.hallId)) {
            throw new Refusal(409, 'staff.errors.stage_exists', { field: 'name' });
          }
          await trx('stages').insert(body);
          await saveLinksByName(trx);
          await logStaffAction(trx, caller, 'stageAdded', body.name);
        }
        return trx('stages').where({ id: body.id }).first();
      }),
  );

  server.patch(
    '/staff/stages/:id',
    { config, schema: { params, body: stageEditSchema, response: { 200: stageSchema } } },
    ({ caller, params: { id }, body }) =>
      db.transaction(async (trx) => {
        const edited = await editRow<Stage>(trx, 'stages', id, () => body);
        await logEdit(trx, caller, 'stageEdited', edited.after.name, edited);
        return edited.after;
      }),
  );
};
