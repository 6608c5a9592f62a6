import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { announcementRoutes } from './announcementRoutes';
import { exhibitorRoutes } from './exhibitorRoutes';
import { logRoutes } from './logRoutes';
import { tellOldAddress } from './oldAddress';
import { registrantRoutes } from './registrantRoutes';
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
  for (const routes of ROUTES) await server.register(routes);
  server.jobs.define('tellOldAddress', (address) => tellOldAddress(server, address));
};
