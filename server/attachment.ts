import { APPLE_PASS_TYPE } from '@brassard/domain/badge/schemas';
import { SIZE_HEADER } from '@brassard/domain/sync/documents';
import type { FastifyReply } from 'fastify';

const TYPES = {
  csv: 'text/csv; charset=utf-8',
  json: 'application/json',
  pdf: 'application/pdf',
  pkpass: APPLE_PASS_TYPE,
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

/** Answers with a download. The name goes into a header, so it must be one of ours, never a user's text. */
export const sendAttachment = (
  reply: FastifyReply,
  name: string,
  format: keyof typeof TYPES,
  body: Uint8Array | string,
) =>
  reply
    .type(TYPES[format])
    .header('content-disposition', `attachment; filename="${name}.${format}"`)
    .header(SIZE_HEADER, Buffer.byteLength(body))
    .send(body);
