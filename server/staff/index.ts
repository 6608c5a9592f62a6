import { overviewSchema } from '@brassard/domain/staff/overview';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { walletStatus } from '../badge/walletKeys';
import { announcementRoutes } from './announcementRoutes';
import { exhibitorRoutes } from './exhibitorRoutes';
import { logRoutes } from './logRoutes';
import { tellOldAddress } from './oldAddress';
import { registrantRoutes } from './registrantRoutes';
import { config } from './routeOptions';
import { sessionRoutes } from './sessionRoutes';
import { stageRoutes } from './stageRoutes';
import { textRoutes } from './textRoutes';

const ROUTES = [
  sessionRoutes,
  stageRoutes,
  registrantRoutes,
  exhibitorRoutes,
  textRoutes,
  announcementRoutes,
  logRoutes,
];

export const staff: FastifyPluginAsyncZod = async (server) => {
  const { chores, clock, settings } = server;
  for (const routes of ROUTES) await server.register(routes);
  server.get('/staff/overview', { config, schema: { response: { 200: overviewSchema } } }, async () => ({
    ...(await chores.ofStaff.run('readOverview', clock.now())),
    wallets: walletStatus(settings, clock.now()),
  }));
  server.jobs.define('tellOldAddress', (address) => tellOldAddress(server, address));
};
