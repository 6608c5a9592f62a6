import { setImmediate } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { idSchema } from '@brassard/domain/fields';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Knex } from 'knex';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { shared } from '../database/batched';
import type { Db } from '../database/connect';
import { prepared } from '../database/prepared';
import { notFound } from '../refusal';

const CACHE_BYTES = 96 * 2 ** 20;
const RECORDS_AT_A_TIME = 250;

interface RecordsDocument {
  /** The table, the route and the phone's saved copy all have this name. */
  name: 'sessions' | 'exhibitors';
  schema: z.ZodType;
  /** Selects exactly the fields that delegates may see: these replies are not passed through the schema. */
  select(db: Db): Knex.QueryBuilder;
}

interface PreparedBody {
  plain: Buffer;
  gzipped: Buffer;
}

const selectRevision = prepared<{ max: number }>(
  'select max(revision) from revisions where document = :name',
);

/** A list as JSON. It gives way now and then, because a large programme is many megabytes. */
async function listJson(records: unknown[]): Promise<Buffer[]> {
  const parts = [Buffer.from('[')];
  for (let from = 0; from < records.length; from += RECORDS_AT_A_TIME) {
    if (from > 0) parts.push(await setImmediate(Buffer.from(',')));
    parts.push(Buffer.from(JSON.stringify(records.slice(from, from + RECORDS_AT_A_TIME))).subarray(1, -1));
  }
  return [...parts, Buffer.from(']')];
}

/**
 * Serves a table that every phone holds: whole, or as the changes since an earlier ETag. Thousands of phones
 * ask for the same thing, so each answer is read, serialised and compressed once.
 */
export function serveRecordsDocument(
  server: FastifyInstance,
  { name, schema, select }: RecordsDocument,
): void {
  const { db } = server;
  const bodies = new LRUCache<string, PreparedBody, () => Promise<Buffer[]>>({
    max: 8,
    maxSize: CACHE_BYTES,
    sizeCalculation: ({ plain, gzipped }) => plain.length + gzipped.length,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _stale, { context: read }) {
      const plain = Buffer.concat(await read());
      return { plain, gzipped: await promisify(gzip)(plain) };
    },
  });

  const readRevision = shared(async (db) => (await selectRevision(db, { name }))[0]?.max);

  async function readChanges(since: number) {
    if (!(await db('revisions').where({ document: name, revision: since }).first())) throw notFound();
    const changed = await listJson(await select(db).where(`${name}.revision`, '>', since));
    const removedIds = await db('removedRecords')
      .where({ document: name })
      .where('revision', '>', since)
      .pluck('id');
    return [
      Buffer.from('{"changed":'),
      ...changed,
      Buffer.from(`,"removedIds":${JSON.stringify(removedIds)}}`),
    ];
  }

  // The revision is read before the rows. So a body can be newer than its ETag, which is harmless, but never older.
  async function answer(
    request: FastifyRequest,
    reply: FastifyReply,
    key: string,
    read: () => Promise<Buffer[]>,
  ) {
    const revision = await readRevision(db);
    const etag = `W/"${revision}"`;
    reply.header('etag', etag).header('vary', 'accept-encoding');
    if (request.headers['if-none-match']?.includes(`"${revision}"`)) return reply.code(304).send();

    const { plain, gzipped } = await bodies.forceFetch(`${key} at ${revision}`, { context: read });
    reply.type('application/json; charset=utf-8');
    return request.headers['accept-encoding']?.includes('gzip')
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(plain);
  }

  const routes = server.withTypeProvider<ZodTypeProvider>();
  const options = { config: { access: 'delegate' }, compress: false } as const;

  routes.get(`/${name}`, { ...options, schema: { response: { 200: z.array(schema) } } }, (request, reply) =>
    answer(request, reply, 'whole', async () => listJson(await select(db))),
  );

  routes.get(
    `/${name}/changes`,
    {
      ...options,
      schema: {
        querystring: z.object({ since: z.string().regex(/^(W\/)?"\d{1,15}"$/) }),
        response: { 200: z.object({ changed: z.array(schema), removedIds: z.array(idSchema) }) },
      },
    },
    (request, reply) => {
      const since = Number(request.query.since.replace(/\D/g, ''));
      return answer(request, reply, `since ${since}`, () => readChanges(since));
    },
  );
}
