import { createHmac } from 'node:crypto';
import { idSchema, instantSchema } from '@brassard/domain/fields';
import { suggestStarts } from '@brassard/domain/network/meetings';
import {
  answerSchema,
  meetingRequestSchema,
  meetingSchema,
  suggestionQuerySchema,
} from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { readCongressSummary } from '../../congress/queries';
import { spend } from '../../database/rateLimit';
import { MEETING_REQUESTS, TIME_SUGGESTIONS } from '../limits';
import { answerMeeting, checkMayInvite, deleteMeeting, requestMeeting } from './changes';
import { readBusyTimes, readMeetings, showMeeting } from './queries';

export const meetingRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock, settings } = server;
  const config = { access: 'delegate' } as const;
  const params = z.object({ id: idSchema });
  const response = { 200: meetingSchema };

  server.get('/meetings', { config, schema: { response: { 200: z.array(meetingSchema) } } }, ({ caller }) =>
    readMeetings(db, caller.id),
  );

  server.get(
    '/meetings/suggestions',
    { config, schema: { querystring: suggestionQuerySchema, response: { 200: z.array(instantSchema) } } },
    async ({ caller, query: { inviteeId, day, durationMin } }) => {
      await spend(server, TIME_SUGGESTIONS, caller.id);
      await checkMayInvite(db, caller.id, inviteeId);
      const busy = await readBusyTimes(db, caller.id, inviteeId);
      // Everyone who asks draws the same lots, so several people together learn hardly more than one.
      const secret = createHmac('sha256', settings.APP_SECRET)
        .update(`suggestions ${inviteeId} ${day}`)
        .digest('hex');
      return suggestStarts({ day, durationMin, busy, secret }, await readCongressSummary(db), clock.now());
    },
  );

  server.post(
    '/meetings',
    { config, schema: { body: meetingRequestSchema, response } },
    async ({ caller, body }) => {
      await spend(server, MEETING_REQUESTS, caller.id);
      const record = await db.transaction((trx) => requestMeeting(trx, caller.id, body, clock.now()));
      return showMeeting(db, caller.id, record);
    },
  );

  server.patch(
    '/meetings/:id',
    { config, schema: { params, body: answerSchema, response } },
    async ({ caller, params, body }) => {
      const record = await db.transaction((trx) =>
        answerMeeting(trx, caller.id, params.id, body.status, clock.now()),
      );
      return showMeeting(db, caller.id, record);
    },
  );

  server.delete('/meetings/:id', { config, schema: { params } }, async ({ caller, params }, reply) => {
    await db.transaction((trx) => deleteMeeting(trx, caller.id, params.id, clock.now()));
    return reply.code(204).send();
  });
};
