import {
  additionSchema,
  badgeHolderSchema,
  badgeQuerySchema,
  cmeTotalSchema,
  codeReplacementSchema,
  decisionSchema,
  historySchema,
  staffAttendanceSchema,
  workshopSchema,
} from '@brassard/domain/cme/staffSchemas';
import { idSchema } from '@brassard/domain/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { languageOf, translator } from '../locales';
import { Refusal } from '../refusal';
import {
  readAttendanceList,
  readHistory,
  readRecord,
  withReason,
  type AttendanceRecord,
} from './attendanceQueries';
import { selectBadgeHolder } from './attendees';
import { addAttendance, decideAttendance } from './decisions';
import { readWorkshop, readWorkshops, retireCode } from './workshops';

const wordedFor = (request: FastifyRequest) => (attendance: AttendanceRecord) =>
  withReason(translator(languageOf(request)), attendance);

export const staffRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'staff' } as const;
  const params = z.object({ id: idSchema });
  const workshop = { 200: workshopSchema };
  const attendance = { 200: staffAttendanceSchema };
  const attendances = { 200: z.array(staffAttendanceSchema) };

  server.get('/staff/workshops', { config, schema: { response: { 200: z.array(workshopSchema) } } }, () =>
    readWorkshops(server),
  );

  server.get('/staff/workshops/:id', { config, schema: { params, response: workshop } }, ({ params }) =>
    readWorkshop(server, params.id),
  );

  server.post(
    '/staff/workshops/:id/code',
    { config, schema: { params, body: codeReplacementSchema, response: workshop } },
    async ({ caller, params, body }) => {
      await db.transaction((trx) => retireCode(trx, caller, params.id, body.leakedCode, clock.now()));
      return readWorkshop(server, params.id);
    },
  );

  server.get(
    '/staff/workshops/:id/attendance',
    { config, schema: { params, response: attendances } },
    async (request) => (await readAttendanceList(db, request.params.id)).map(wordedFor(request)),
  );

  server.post(
    '/staff/attendance',
    { config, schema: { body: additionSchema, response: attendance } },
    (request) =>
      db
        .transaction((trx) => addAttendance({ trx, staff: request.caller, now: clock.now() }, request.body))
        .then(wordedFor(request)),
  );

  server.post(
    '/staff/attendance/:id/changes',
    { config, schema: { params, body: decisionSchema, response: attendance } },
    (request) =>
      db
        .transaction((trx) =>
          decideAttendance({ trx, staff: request.caller, now: clock.now() }, request.params.id, request.body),
        )
        .then(wordedFor(request)),
  );

  server.get(
    '/staff/attendance/:id/changes',
    { config, schema: { params, response: { 200: historySchema } } },
    ({ params }) => readHistory(db, params.id),
  );

  server.get(
    '/staff/badge',
    { config, schema: { querystring: badgeQuerySchema, response: { 200: badgeHolderSchema } } },
    async ({ query: { number } }) => {
      // A typed number may be in any case, but an exact match comes first.
      const holder = await selectBadgeHolder(db)
        .whereRaw('lower("badgeNumber") = lower(?)', [number])
        .orderByRaw('"badgeNumber" <> ?', [number]);
      if (!holder) throw new Refusal(404, 'cme.errors.unknown_badge');
      return holder;
    },
  );

  server.get(
    '/staff/cme',
    { config, schema: { response: { 200: z.array(cmeTotalSchema) } } },
    async (_request, reply: FastifyReply) =>
      reply.type('application/json').send(await server.chores.ofStaff.run('totalsJson', null)),
  );

  server.get('/staff/cme/:id', { config, schema: { params, response: attendances } }, async (request) =>
    (await readRecord(db, request.params.id)).map(wordedFor(request)),
  );
};
