import { idSchema, type Language } from '@brassard/domain/fields';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { sendAttachment } from '../attachment';
import { readCongressSummary, readOrganiserTexts } from '../congress/queries';
import { spend, type RateLimit } from '../database/rateLimit';
import { languageOf, translator } from '../locales';
import { notFound, Refusal } from '../refusal';
import { readRecord } from './attendanceQueries';
import { selectBadgeHolder } from './attendees';
import { writeCertificate } from './pdf/certificate';
import { writePosters } from './pdf/posters';
import { attendanceCsv, totalsCsv } from './spreadsheets';
import { readWorkshops } from './workshops';

const PDF = 'application/pdf';
const CSV = 'text/csv; charset=utf-8';
const CERTIFICATE_LIMIT: RateLimit = { name: 'certificate', max: 20, windowMs: MINUTE };

export const fileRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'staff' } as const;

  async function sendCertificate(reply: FastifyReply, registrantId: string, language: Language) {
    const holder = await selectBadgeHolder(db).where('registrants.id', registrantId);
    if (!holder) throw notFound();
    const record = await readRecord(db, registrantId);
    if (!record.some((one) => one.onCertificate)) throw new Refusal(409, 'cme.errors.nothing_to_certify');
    const congress = await readCongressSummary(db);
    const { certificateWording: wording } = await readOrganiserTexts(db);
    const file = await writeCertificate({ congress, holder, record, wording, language, now: clock.now() });
    return sendAttachment(reply, translator(language)('cme.certificate.fileName'), PDF, file);
  }

  server.get('/cme/certificate.pdf', { config: { access: 'delegate' } }, async (request, reply) => {
    await spend(server, CERTIFICATE_LIMIT, request.caller.id);
    return sendCertificate(reply, request.caller.registrantId, languageOf(request));
  });

  server.get(
    '/staff/cme/:id/certificate.pdf',
    { config, schema: { params: z.object({ id: idSchema }) } },
    (request, reply) => sendCertificate(reply, request.params.id, languageOf(request)),
  );

  server.get(
    '/staff/door-posters.pdf',
    { config, schema: { querystring: z.object({ sessionId: idSchema.optional() }) } },
    async (request, reply) => {
      const language = languageOf(request);
      const workshops = (await readWorkshops(server, request.query.sessionId)).filter(
        (one) => !one.cancelled,
      );
      if (workshops.length === 0) throw new Refusal(409, 'cme.errors.no_workshops');
      const file = await writePosters(await readCongressSummary(db), workshops, language);
      return sendAttachment(reply, translator(language)('cme.poster.fileName'), PDF, file);
    },
  );

  server.get('/staff/cme.csv', { config }, async (_request, reply) =>
    sendAttachment(reply, 'cme.csv', CSV, await totalsCsv(db)),
  );

  server.get('/staff/attendance.csv', { config }, async (request, reply) =>
    sendAttachment(reply, 'attendance.csv', CSV, await attendanceCsv(db, translator(languageOf(request)))),
  );
};
