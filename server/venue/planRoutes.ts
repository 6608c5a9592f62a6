import { planVersionSchema, venueStateSchema } from '@brassard/domain/venue/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { readPacked, unpack } from './plans';
import { readVenueState } from './queries';

const partSchema = z.object({ version: planVersionSchema, part: z.enum(['plan', 'models']) });

export const planRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;
  // A version never changes, and every phone asks for it soon after it is published.
  const packedParts = new LRUCache<string, Buffer, z.infer<typeof partSchema>>({
    max: 4,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context }) => readPacked(db, context.version, context.part),
  });

  server.get('/venue', { config, schema: { response: { 200: venueStateSchema } } }, () => readVenueState(db));

  server.get(
    '/venue/:version/:part',
    { config, compress: false, schema: { params: partSchema } },
    async ({ params, headers }, reply) => {
      const key = `${params.version}-${params.part}`;
      const packed = await packedParts.forceFetch(key, { context: params });
      reply
        .type('application/json; charset=utf-8')
        .header('etag', `W/"${key}"`)
        .header('vary', 'accept-encoding');
      if (!headers['accept-encoding']?.includes('gzip')) return unpack(packed);
      return reply.header('content-encoding', 'gzip').send(packed);
    },
  );
};
