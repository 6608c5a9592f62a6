import { exportRows } from '@brassard/domain/imports/exportRows';
import {
  importKindSchema,
  importOptionsSchema,
  importReportSchema,
  MAX_IMPORT_BYTES,
  STANDARD_COLUMNS,
} from '@brassard/domain/imports/schemas';
import { toCsv } from '@brassard/domain/text/csv';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { sendAttachment } from '../attachment';
import { readCongressSummary } from '../congress/queries';
import { languageOf } from '../locales';
import { applyImport, IMPORTERS, inSnapshot, previewImport, readUpload } from './pipeline';
import { problemRowsCsv } from './problemRows';
import { reportOn } from './report';

const params = z.object({ kind: importKindSchema });

interface UploadRequest {
  params: z.infer<typeof params>;
  query: z.infer<typeof importOptionsSchema>;
  headers: { 'accept-language'?: string };
  body: unknown;
}

function uploadIn(request: UploadRequest) {
  const bytes = Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0);
  return readUpload(request.params.kind, bytes, request.query, languageOf(request));
}

const sendCsv = (reply: FastifyReply, name: string, csv: string) =>
  sendAttachment(reply, `${name}.csv`, 'text/csv; charset=utf-8', csv);

export const imports: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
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
    async (request) => {
      const upload = await uploadIn(request);
      return upload.options.preview
        ? reportOn(await previewImport(db, upload), upload.table, upload.options, upload.language)
        : applyImport(db, upload, request.caller, clock.now());
    },
  );

  server.post(
    '/staff/import/:kind/problems.csv',
    { config, bodyLimit: MAX_IMPORT_BYTES, schema },
    async (request, reply) => {
      const upload = await uploadIn(request);
      return sendCsv(
        reply,
        `${upload.kind}-problems`,
        problemRowsCsv(await previewImport(db, upload), upload),
      );
    },
  );

  server.get(
    '/staff/import/:kind/template.csv',
    { config, schema: { params } },
    ({ params: { kind } }, reply) => sendCsv(reply, `${kind}-template`, toCsv([[...STANDARD_COLUMNS[kind]]])),
  );

  server.get(
    '/staff/import/:kind/current.csv',
    { config, schema: { params } },
    async ({ params: { kind } }, reply) => {
      const rows = await inSnapshot(db, async (trx) =>
        exportRows(kind, await IMPORTERS[kind].readRecords(trx), await readCongressSummary(trx)),
      );
      return sendCsv(reply, kind, toCsv(rows));
    },
  );
};
