import { logoPathSchema, LOGOS_IN_A_BATCH, logoSchema } from '@brassard/domain/exhibitors/logos';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { notFound } from '../refusal';
import { readLogos } from './logoQueries';

const LOGO_TYPE = 'image/webp';

const pathListSchema = z
  .string()
  .transform((list) => list.split(','))
  .pipe(z.array(logoPathSchema).max(LOGOS_IN_A_BATCH));

export const logoRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db } = server;
  const config = { access: 'delegate' } as const;

  server.get(
    '/logos/:file',
    { config, schema: { params: z.object({ file: z.string() }) } },
    async ({ params }, reply) => {
      const [logo] = await readLogos(db, [`/logos/${params.file}`]);
      if (!logo) throw notFound();
      return reply.type(LOGO_TYPE).send(logo.image);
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
        dataUri: `data:${LOGO_TYPE};base64,${image.toString('base64')}`,
      })),
  );
};
