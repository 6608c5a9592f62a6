import { brokenRule } from '@brassard/domain/issues';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import * as z from 'zod';
import { languageOf, translator } from '../locales';
import { notFound, Refusal } from '../refusal';

/** PostgreSQL's error classes: a value that it cannot store, such as a NUL, and a broken constraint. */
const BAD_VALUE = /^22[0-9A-Z]{3}$/;
const BROKEN_CONSTRAINT = /^23[0-9A-Z]{3}$/;
/** A lost connection, a deadlock, no resources, a shutdown, or a standby that has not taken over yet. */
const DATABASE_FAULT = /^((08|40|53|57)[0-9A-Z]{3}|25006)$/;
const NETWORK_FAULT = /^E(CONN[A-Z]+|[A-Z]+UNREACH|TIMEDOUT|PIPE|NOTFOUND|AI_AGAIN)$/;
/** pg and Knex give these no code. */
const LOST_CONNECTION = /Connection terminated|timeout expired|Timeout acquiring a connection|not queryable/;

const isWorthAnotherTry = ({ severity, code, message }: FastifyError & { severity?: string }) =>
  severity
    ? severity === 'FATAL' || DATABASE_FAULT.test(code)
    : NETWORK_FAULT.test(code) || LOST_CONNECTION.test(message);

function asRefusal(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error instanceof z.ZodError ? error.issues : [];
  if (issue) {
    const { rule, limit } = brokenRule(issue);
    return new Refusal(400, 'common.errors.invalid_request', {
      field: issue.path.join('.') || 'body',
      problem: translator(languageOf(request))(`rules.${rule}`, { limit }),
    });
  }

  const { statusCode = 500, code = '' } = error;
  if (statusCode === 413) {
    return new Refusal(413, 'common.errors.too_large', {
      megabytes: request.routeOptions.bodyLimit / 2 ** 20,
    });
  }
  if (statusCode < 500) return new Refusal(statusCode, 'common.errors.unreadable_request');
  if (BAD_VALUE.test(code)) return new Refusal(400, 'common.errors.unreadable_request');
  if (BROKEN_CONSTRAINT.test(code)) return new Refusal(409, 'common.errors.conflict');

  // An outage is logged once, not by each of the requests that meet it.
  const isOutage = request.server.databaseLine.isCut();
  if (!isOutage) request.log.error({ route: request.routeOptions.url, err: error }, 'request failed');
  return isOutage || isWorthAnotherTry(error)
    ? new Refusal(503, 'common.errors.unavailable')
    : new Refusal(500, 'common.errors.internal');
}

/** Every error leaves as `{ code, message }`, in the caller's language. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, key, details } = asRefusal(error, request);
  if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
  const message = translator(languageOf(request))(key, { replace: details });
  // A route may have asked for a year's caching before it failed, and a file may be missing only on an older process.
  reply
    .header('cache-control', 'no-store')
    .code(status)
    .type('application/json')
    .send({ ...details, code, message });
}

export const errors = fastifyPlugin(async (server) => {
  server.setNotFoundHandler(async () => {
    throw notFound();
  });
  server.setErrorHandler(sendError);
});
