import fastifyPlugin from 'fastify-plugin';

const SWEEP_INTERVAL_MS = 100;

/**
 * Lets a closing server end as soon as it has answered the requests under way. Node closes only the connections
 * that are idle at that moment, and would hold the others for their whole keep-alive time.
 */
export const drain = fastifyPlugin(async (server) => {
  let sweep: NodeJS.Timeout | undefined;
  server.addHook('preClose', async () => {
    sweep = setInterval(() => server.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
  });
  server.addHook('onClose', async () => clearInterval(sweep));
});
