import { SERVER_HEADER, SIZE_HEADER } from '@brassard/domain/sync/documents';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import etag from '@fastify/etag';
import { errorCodes } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import helmet from 'helmet';

export const http = fastifyPlugin(async (server) => {
  // Any origin may call: the bearer token is the only credential, and no browser sends it unasked.
  await server.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['etag', 'content-disposition', SERVER_HEADER, SIZE_HEADER],
    maxAge: 7200,
  });
  // Fastify's plugin for helmet would build all of this anew for each request.
  const setSafetyHeaders = helmet({
    // The web app sets a policy of its own.
    contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"] } },
    strictTransportSecurity: server.settings.PUBLIC_URL.startsWith('https:'),
  });
  await server.register(etag, { weak: true });
  await server.register(compress, { encodings: ['gzip'], globalDecompression: false });

  // The app keeps its own copies and clears them at sign-out, which a browser's cache would outlive.
  server.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header(SERVER_HEADER, '1');
    setSafetyHeaders(request.raw, reply.raw, () => done());
  });

  // Scripts often name JSON or a form on a request that has no body, such as a star.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null, undefined),
  );
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
    done(body.length > 0 ? new errorCodes.FST_ERR_CTP_INVALID_MEDIA_TYPE() : null),
  );
});
