import { userInfo } from 'node:os';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import knex, { type Knex } from 'knex';
import pg from 'pg';
import type { Line } from './line';

/** A connection pool or a transaction. */
export type Db = Knex;

const { builtins, getTypeParser } = pg.types;
const parseTimestamp: (text: string) => Date = getTypeParser(builtins.TIMESTAMPTZ);

/** An instant that is already in UTC needs no date arithmetic, which would be most of the cost of a long list. */
function toInstant(text: string): string {
  if (!text.endsWith('+00') || text[10] !== ' ') return parseTimestamp(text).toISOString();
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${text.slice(20, -3).padEnd(3, '0').slice(0, 3)}Z`;
}

/** Rows arrive in the shape that the API sends: ISO instants, plain days and numbers. */
const parsers: Record<number, (text: string) => unknown> = {
  [builtins.TIMESTAMPTZ]: toInstant,
  [builtins.DATE]: String,
  [builtins.NUMERIC]: Number,
  [builtins.INT8]: Number,
};
const types = { getTypeParser: (oid: number) => parsers[oid] ?? getTypeParser(oid) };

// An address without a user means the system's user, as it does for psql. pg looks only at $USER.
pg.defaults.user ??= userInfo().username;

export const connectionTo = (connectionString: string, line?: Line) => ({
  connectionString,
  stream: line?.stream,
  connectionTimeoutMillis: 3 * SECOND,
  keepAlive: true,
  // Without a delay of ours, the system waits two hours before its first probe.
  keepAliveInitialDelayMillis: 10 * SECOND,
  // Frees the locks of a process whose machine has vanished.
  idle_in_transaction_session_timeout: 2 * MINUTE,
  // Compiling a query takes PostgreSQL longer than any of ours takes to run.
  options: '-c jit=off',
});

interface PoolOptions {
  line?: Line;
  max?: number;
  /** Hears what Knex would print to the console. Each also fails a query, which is logged where it is handled. */
  note?(message: unknown): void;
}

export const connect = (
  connectionString: string,
  { line, max = 10, note = () => {} }: PoolOptions = {},
): Db =>
  knex({
    client: 'pg',
    connection: { ...connectionTo(connectionString, line), types },
    // Each failed connection turns away one waiting query, so the pause between them is how fast a queue is told.
    pool: { min: 0, max, createRetryIntervalMillis: 5 },
    log: { warn: note, error: note, deprecate: note },
    acquireConnectionTimeout: 20_000,
    // Values can be private text, so they stay out of error messages.
    compileSqlOnError: false,
  });
