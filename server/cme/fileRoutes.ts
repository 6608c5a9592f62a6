import { idSchema } from '@brassard/domain/fields';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { sendAttachment } from '../attachment';
import { spend, type RateLimit } from '../database/rateLimit';
import { languageOf, translator } from '../locales';
import { readWorkshops } from './workshops';

const CERTIFICATE_LIMIT: RateLimit = { name: 'certificate', max: 20, windowMs: MINUTE };

export const fileRoutes: FastifyPluginAsyncZod = async (server) => {
  const { chores, clock } = server;
  const config = { access: 'staff' } as const;

  async function sendCertificate(reply: FastifyReply, registrantId: string) {
    const language = languageOf(reply.request);
    const file = await chores.ofDelegates.run('certificateFile', {
      registrantId,
      language,
      now: clock.now(),
    });
    return sendAttachment(reply, translator(language)('cme.certificate.fileName'), 'pdf', file);
  }

  server.get('/cme/certificate.pdf', { config: { access: 'delegate' } }, async ({ caller }, reply) => {
    await spend(server, CERTIFICATE_LIMIT, caller.id);
    return sendCertificate(reply, caller.registrantId);
  });

  server.get(
    '/staff/cme/:id/certificate.pdf',
    { config, schema: { params: z.object({ id: idSchema }) } },
    ({ params }, reply) => sendCertificate(reply, params.id),
  );

  server.get(
    '/staff/door-posters.pdf',
    { config, schema: { querystring: z.object({ sessionId: idSchema.optional() }) } },
    async (request, reply) => {
      const language = languageOf(request);
      const workshops = await readWorkshops(server, request.query.sessionId);
      const file = await chores.ofStaff.run('postersFile', { workshops, language });
      return sendAttachment(reply, translator(language)('cme.poster.fileName'), 'pdf', file);
    },
  );

  for (const name of ['cme', 'attendance'] as const) {
    for (const format of ['csv', 'xlsx'] as const) {
      server.get(`/staff/${name}.${format}`, { config }, async (request, reply) => {
        const file = await chores.ofStaff.run('cmeSpreadsheet', {
          name,
          format,
          language: languageOf(request),
        });
        return sendAttachment(reply, name, format, file);
      });
    }
  }
};
