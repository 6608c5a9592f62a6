import { LogController, type FastifyError, type FastifyServerOptions } from 'fastify';
import pg from 'pg';
import type { Settings } from './settings';

/** PostgreSQL's errors about a value can quote it, in their message and in their other fields. */
const ABOUT_A_VALUE = /^2[23]/;

/** The parts of an error that hold nobody's text. */
export function loggable(error: Error) {
  const { name, code, message, stack = '' } = error as FastifyError;
  const told =
    error instanceof pg.DatabaseError && ABOUT_A_VALUE.test(code) ? `bad value (${code})` : message;
  return { type: name, code, message: told, stack: stack.replace(/^.*?(?=\n {4}at )/s, name) };
}

/** An address can hold a pass's ticket or a searched name, so none is logged, by us or by a plugin. */
export const logging = ({ LOG_LEVEL }: Settings) =>
  ({
    logger: {
      level: LOG_LEVEL,
      serializers: { err: loggable },
      redact: { paths: ['req', 'path'], remove: true },
    },
    logController: new LogController({ disableRequestLogging: true }),
  }) satisfies FastifyServerOptions;
