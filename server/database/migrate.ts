import { migrations } from '../migrations';
import type { Db } from './connect';

/** Runs `work` while no other process can, so that processes started together take turns. */
export const inTurn = (db: Db, name: string, work: () => Promise<unknown>): Promise<void> =>
  db.transaction(async (trx) => {
    await trx.raw('set local idle_in_transaction_session_timeout = 0');
    await trx.raw('select pg_advisory_xact_lock(hashtext(?))', [name]);
    await work();
  });

type MigrationName = keyof typeof migrations;

export const migrate = (db: Db): Promise<void> =>
  inTurn(db, 'migrations', () =>
    db.migrate.latest({
      migrationSource: {
        getMigrations: async () => Object.keys(migrations),
        getMigrationName: (name: MigrationName) => name,
        getMigration: async (name: MigrationName) => ({
          up: migrations[name],
          down: () => Promise.reject(new Error('Migrations only go forward. Restore a backup to go back.')),
        }),
      },
    }),
  );
