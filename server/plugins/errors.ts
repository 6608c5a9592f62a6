import { brokenRule } from '@brassard/domain/issues';
import type { FastifyError, FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import * as z from 'zod';
import { languageOf, translator } from '../locales';
import { notFound, Refusal } from '../refusal';

/** PostgreSQL's error classes: a value that it cannot store, such as a NUL, and a broken constraint. */
const BAD_VALUE = /^22[0-9A-Z]{3}$/;
const BROKEN_CONSTRAINT = /^23[0-9A-Z]{3}$/;
/** A lost connection, a deadlock, no resources or a shutdown: all worth another try. */
const PASSING_FAULT = /^((08|40|53|57)[0-9A-Z]{3}|ECONN[A-Z]+|ETIMEDOUT|EPIPE|EHOSTUNREACH|ENOTFOUND)$/;
/** pg and Knex give these no code. */
const LOST_CONNECTION = /Connection terminated|timeout expired|Timeout acquiring a connection|not queryable/;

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

  const { statusCode = 500, code = '', message, stack } = error;
  if (statusCode === 413) {
    return new Refusal(413, 'common.errors.too_large', {
      megabytes: request.routeOptions.bodyLimit / 2 ** 20,
    });
  }
  if (statusCode < 500) return new Refusal(statusCode, 'common.errors.unreadable_request');
  if (BAD_VALUE.test(code)) return new Refusal(400, 'common.errors.unreadable_request');
  if (BROKEN_CONSTRAINT.test(code)) return new Refusal(409, 'common.errors.conflict');

  // Only these parts are logged: a database error's other fields can quote a row.
  request.log.error({ route: request.routeOptions.url, code, stack }, 'request failed');
  return PASSING_FAULT.test(code) || LOST_CONNECTION.test(message)
    ? new Refusal(503, 'common.errors.unavailable')
    : new Refusal(500, 'common.errors.internal');
}

/** Every error leaves as `{ code, message }`, in the caller's language. */
export const errors = fastifyPlugin(async (server) => {
  server.setNotFoundHandler(async () => {
    throw notFound();
  });
  server.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const { status, code, key, details } = asRefusal(error, request);
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    const message = translator(languageOf(request))(key, { replace: details });
    return reply
      .code(status)
      .type('application/json')
      .send({ ...details, code, message });
  });
});
