import staticFiles from '@fastify/static';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';

/** The page may load and call nothing but this server. Inline script is the map's page, in its frame. */
const CONTENT_POLICY = [
  "default-src 'self' blob: data:",
  "script-src 'self' 'unsafe-inline' 'wasm-unsafe-eval'",
  "style-src 'self' 'unsafe-inline'",
  "object-src 'none'",
  "base-uri 'self'",
  "frame-ancestors 'self'",
].join('; ');

/** These files have their content's hash in their name. */
const NEVER_CHANGES = /^(_expo\/static|assets)\//;
/** The other files lie at the top. Further in, a full stop is part of a link, as in a speaker's name. */
const TOP_FILE = /^[^/]*\./;

/** Serves the web build under `/app/`. Any path that names no file is one of the app's own links. */
export const webApp: FastifyPluginAsyncZod = async (server) => {
  if (!server.webRoot) return;
  await server.register(staticFiles, {
    root: server.webRoot,
    serve: false,
    cacheControl: false,
    preCompressed: true,
  });
  const config = { access: 'anyone' } as const;

  for (const path of ['/', '/app']) {
    server.get(path, { config, schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));
  }

  server.get(
    '/app/*',
    { config, schema: { hide: true, params: z.object({ '*': z.string() }) } },
    (request, reply) => {
      const path = request.params['*'];
      return reply
        .header('content-security-policy', CONTENT_POLICY)
        .header(
          'cache-control',
          NEVER_CHANGES.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        )
        .sendFile(NEVER_CHANGES.test(path) || TOP_FILE.test(path) ? path : 'index.html');
    },
  );
};
