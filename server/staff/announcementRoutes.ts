import {
  announcementDraftSchema,
  announcementSchema,
  type Announcement,
} from '@brassard/domain/staff/announcements';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { deliverNotices } from '../inbox/deliver';
import { logStaffAction } from './log';
import { config, params } from './routeOptions';

export const announcementRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;

  server.get(
    '/staff/announcements',
    { config, schema: { response: { 200: z.array(announcementSchema) } } },
    async () => db<Announcement>('announcements').orderBy('sentAt', 'desc'),
  );

  server.post(
    '/staff/announcements',
    {
      config,
      schema: { body: announcementDraftSchema.extend(params.shape), response: { 200: announcementSchema } },
    },
    ({ caller, body: { id, ...draft } }) =>
      db.transaction(async (trx) => {
        const now = clock.now();
        const [isNew] = await trx('announcements')
          .insert({ id, ...draft, staffName: caller.name, sentAt: toIso(now) }, ['id'])
          .onConflict('id')
          .ignore();
        if (isNew) {
          const delegateIds = await trx('delegates')
            .whereIn('registrantId', trx('registrants').where({ withdrawnAt: null }).select('id'))
            .pluck<string[]>('id');
          await deliverNotices(trx, [{ delegateIds, notice: { kind: 'announcement', ...draft } }], now);
          await logStaffAction(trx, caller, 'announced', draft.title);
        }
        return trx('announcements').where({ id }).first();
      }),
  );
};
