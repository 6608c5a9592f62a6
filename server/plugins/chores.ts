import fastifyPlugin from 'fastify-plugin';
import type { ChoreRunner } from '../chores/choreRunner';
import type { ServerServices } from './services';

declare module 'fastify' {
  interface FastifyInstance {
    /** Two runners, so that nobody's certificate waits for an import. */
    chores: Record<'ofDelegates' | 'ofStaff', ChoreRunner>;
  }
}

export const chores = fastifyPlugin<ServerServices>(async (server, { startChores }) => {
  const runners = { ofDelegates: startChores(server.db), ofStaff: startChores(server.db) };
  const abortAll = () => Promise.all(Object.values(runners).map((runner) => runner.abort()));
  server.decorate('chores', runners);
  server.databaseLine.onCut(abortAll);
  server.addHook('onClose', abortAll);
});
