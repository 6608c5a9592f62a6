import {
  importKindSchema,
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  STANDARD_COLUMNS,
} from '@brassard/domain/imports/schemas';
import { toCsv } from '@brassard/domain/text/csv';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { sendAttachment } from '../attachment';
import { languageOf } from '../locales';
import type { Upload } from './pipeline';

const params = z.object({ kind: importKindSchema });

interface UploadRequest {
  params: z.infer<typeof params>;
  query: z.infer<typeof importOptionsSchema>;
  headers: { 'accept-language'?: string };
  body: unknown;
}

const uploadIn = (request: UploadRequest): Upload => ({
  kind: request.params.kind,
  bytes: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
  options: request.query,
  language: languageOf(request),
});

export const imports: FastifyPluginAsyncZod = async (server) => {
  const { run } = server.chores.ofStaff;
  const config = { access: 'staff' } as const;
  const schema = {
    params,
    querystring: importOptionsSchema,
    consumes: ['text/csv', 'application/octet-stream'],
  };

  // Browsers and scripts label one file in many ways, so the bytes alone say what it is.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, bytes, done) => done(null, bytes));

  server.post(
    '/staff/import/:kind',
    { config, bodyLimit: MAX_IMPORT_BYTES, schema: { ...schema, response: { 200: importReportSchema } } },
    (request) => run('importFile', { ...uploadIn(request), staff: request.caller, now: server.clock.now() }),
  );

  server.post(
    '/staff/import/:kind/problems.csv',
    { config, bodyLimit: MAX_IMPORT_BYTES, schema },
    async (request, reply) => {
      const upload = uploadIn(request);
      return sendAttachment(reply, `${upload.kind}-problems`, 'csv', await run('problemsCsv', upload));
    },
  );

  server.get(
    '/staff/import/:kind/template.csv',
    { config, schema: { params } },
    ({ params: { kind } }, reply) =>
      sendAttachment(reply, `${kind}-template`, 'csv', toCsv([[...STANDARD_COLUMNS[kind]]])),
  );

  server.get(
    '/staff/import/:kind/current.csv',
    { config, schema: { params } },
    async ({ params: { kind } }, reply) =>
      sendAttachment(reply, kind, 'csv', await run('currentRecordsCsv', kind)),
  );
};
