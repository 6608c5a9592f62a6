import fastifyPlugin from 'fastify-plugin';
import { connect, type Db } from '../database/connect';
import { createLine, type Line } from '../database/line';
import { migrate } from '../database/migrate';

declare module 'fastify' {
  interface FastifyInstance {
    db: Db;
    databaseLine: Line;
  }
}

export const database = fastifyPlugin(async (server) => {
  const line = createLine();
  const note = (message: unknown) => server.log.debug(String(message));
  const db = connect(server.settings.DATABASE_URL, { line, note });
  // Knex is a function, which Fastify would take for a method to bind.
  server.decorate('db', { getter: () => db });
  server.decorate('databaseLine', line);
  server.addHook('onClose', () => db.destroy());

  await db.raw('select 1').catch((cause: NodeJS.ErrnoException) => {
    throw new Error(`DATABASE_URL: PostgreSQL does not answer (${cause.message || cause.code})`, { cause });
  });
  await migrate(db);
});
