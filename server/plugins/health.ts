import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** What the server says about itself. */
export const health: FastifyPluginAsyncZod = async (server) => {
  server.get(
    '/health',
    {
      config: { access: 'anyone' },
      schema: { response: { 200: z.object({ service: z.literal('brassard') }) } },
    },
    async () => {
      await server.db.raw('select 1');
      return { service: 'brassard' } as const;
    },
  );

  server.get('/openapi.json', { config: { access: 'delegate' }, schema: { hide: true } }, async () =>
    server.swagger(),
  );
};
