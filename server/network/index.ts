import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { chatRoutes } from './chat/routes';
import { chatSocket } from './chat/socket';
import { connectionRoutes } from './connections/routes';
import { matchJobs } from './matches/jobs';
import { matchRoutes } from './matches/routes';
import { meetingRoutes } from './meetings/routes';
import { avoidanceRoutes } from './people/avoidanceRoutes';
import { peopleRoutes } from './people/routes';
import { reportRoutes } from './reports/routes';
import { standingJob } from './standing';

const PARTS = [
  peopleRoutes,
  avoidanceRoutes,
  matchRoutes,
  matchJobs,
  connectionRoutes,
  chatRoutes,
  chatSocket,
  meetingRoutes,
  reportRoutes,
  standingJob,
];

export const network: FastifyPluginAsyncZod = async (server) => {
  for (const part of PARTS) await server.register(part);
};
