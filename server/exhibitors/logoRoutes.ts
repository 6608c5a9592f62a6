import { logoPathSchema, logoSchema } from '@brassard/domain/exhibitors/logoSchemas';
import { LOGO_FOLDER, LOGOS_IN_A_BATCH } from '@brassard/domain/exhibitors/logos';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { notFound } from '../refusal';
import { readLogos } from './logoQueries';

const pathListSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(logoPathSchema).max(LOGOS_IN_A_BATCH));

export const logoRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;

  server.get(
    `${LOGO_FOLDER}:file`,
    { config, schema: { params: z.object({ file: z.string() }) } },
    async ({ params }, reply) => {
      const [logo] = await readLogos(db, [LOGO_FOLDER + params.file]);
      if (!logo) throw notFound();
      return reply.type('image/webp').send(logo.image);
    },
  );

  // A phone keeps every logo, and hundreds of requests from each would crowd the Wi-Fi.
  server.get(
    '/logos',
    {
      config,
      schema: { querystring: z.object({ paths: pathListSchema }), response: { 200: z.array(logoSchema) } },
    },
    async ({ query }) =>
      (await readLogos(db, query.paths)).map(({ path, image }) => ({
        path,
        base64: image.toString('base64'),
      })),
  );
};
