import { MINUTE } from '@brassard/domain/time/durations';
import Fastify from 'fastify';
import { account } from './account';
import { agenda } from './agenda';
import { auth } from './auth';
import { badge } from './badge';
import { cme } from './cme';
import { congress } from './congress';
import { exhibitors } from './exhibitors';
import { imports } from './imports';
import { inbox } from './inbox';
import { logging } from './logging';
import { network } from './network';
import { access } from './plugins/access';
import { appLinks } from './plugins/appLinks';
import { bus } from './plugins/bus';
import { changeLog } from './plugins/changeLog';
import { chores } from './plugins/chores';
import { database } from './plugins/database';
import { drain } from './plugins/drain';
import { errors, sendError } from './plugins/errors';
import { health } from './plugins/health';
import { http } from './plugins/http';
import { jobs } from './plugins/jobs';
import { schemas } from './plugins/schemas';
import { services, type ServerServices } from './plugins/services';
import { sockets } from './plugins/sockets';
import { webApp } from './plugins/webApp';
import { staff } from './staff';
import { venue } from './venue';

const PLUGINS = [
  services,
  database,
  errors,
  drain,
  http,
  schemas,
  access,
  bus,
  changeLog,
  jobs,
  chores,
  sockets,
  health,
  webApp,
  appLinks,
];
const AREAS = [
  auth,
  account,
  congress,
  agenda,
  inbox,
  exhibitors,
  venue,
  network,
  badge,
  cme,
  imports,
  staff,
];

/** Migrates the database and returns a server that is ready to listen. */
export async function buildServer(given: ServerServices) {
  const server = Fastify({
    ...logging(given.settings),
    frameworkErrors: sendError,
    // Fastify would wait for ever for a body that trickles in.
    requestTimeout: 5 * MINUTE,
    // A request that reaches a closing process is still served.
    return503OnClosing: false,
    trustProxy: (_address, hop) => hop < given.settings.PROXY_HOPS,
    // A process may wait here for another one's migration.
    pluginTimeout: 120_000,
  });
  for (const plugin of [...PLUGINS, ...AREAS]) server.register(plugin, given);
  await server.ready();
  return server;
}
