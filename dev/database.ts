import { connect, type Db } from '../server/database/connect';

export const DATABASE_URL = process.env.DATABASE_URL || 'postgres://localhost:5432/brassard_dev';

/** Another database on the same server. */
export function databaseUrl(name: string, server = DATABASE_URL): string {
  const url = new URL(server);
  url.pathname = `/${name}`;
  return url.href;
}

async function administer(url: string, work: (admin: Db, name: string) => Promise<unknown>): Promise<void> {
  const { host, pathname } = new URL(url);
  const admin = connect(databaseUrl('postgres', url));
  try {
    await admin.raw('select 1').catch((cause: NodeJS.ErrnoException) => {
      throw new Error(
        `PostgreSQL does not answer at ${host} (${cause.message || cause.code}).\n` +
          'Start it, or set DATABASE_URL to a server on which you may create databases, such as\n' +
          'DATABASE_URL=postgres://user:password@localhost:5432/brassard_dev',
      );
    });
    await work(admin, decodeURIComponent(pathname.slice(1)));
  } finally {
    await admin.destroy();
  }
}

/** Does nothing if the database is there already. */
export const createDatabase = (url: string): Promise<void> =>
  administer(url, async (admin, name) => {
    if (!(await admin('pg_database').where({ datname: name }).first()))
      await admin.raw('create database ??', name);
  });

export const dropDatabase = (url: string): Promise<void> =>
  administer(url, (admin, name) => admin.raw('drop database if exists ?? with (force)', name));
