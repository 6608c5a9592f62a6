import { createHash } from 'node:crypto';
import type { Language } from '@brassard/domain/fields';
import { brokenRule } from '@brassard/domain/issues';
import { SERVER_HEADER } from '@brassard/domain/sync/documents';
import type { Clock } from '@brassard/domain/time/clock';
import * as z from 'zod';
import type { HttpReply, HttpRequest, Services } from '../../app/services/services';
import { languageOf, translator } from '../../server/locales';
import { notFound, Refusal } from '../../server/refusal';
import { accountRoutes, openRoutes } from './accountRoutes';
import { attendanceRoutes } from './attendanceRoutes';
import { chatRoutes } from './chat';
import { connectionRoutes } from './connectionRoutes';
import { createFakeSockets } from './fakeSocket';
import { meetingRoutes } from './meetingRoutes';
import { programmeRoutes } from './programmeRoutes';
import { recordsFrom, type Seed } from './records';
import type { Context, Routes } from './route';

const ID = /[0-9a-f-]{36}/;

const delegateRoutes: Routes = {
  ...accountRoutes,
  ...programmeRoutes,
  ...connectionRoutes,
  ...meetingRoutes,
  ...chatRoutes,
  ...attendanceRoutes,
};

/** Neither side gets to hold an object of the other's. */
const overTheWire = (body: unknown): unknown => (body === undefined ? '' : JSON.parse(JSON.stringify(body)));

function route(
  { method, path, query = {}, body, headers }: HttpRequest,
  context: Context,
  language: Language,
): unknown {
  const name = `${method} /${path.slice(1).replace(ID, ':id')}` as const;
  const call = { ...context, language, query, body: overTheWire(body), id: ID.exec(path)?.[0] };
  if (openRoutes[name]) return openRoutes[name](call);
  if (!delegateRoutes[name]) throw notFound();

  const token = headers?.authorization?.replace('Bearer ', '') ?? '';
  const caller = context.records.tokens.get(token);
  if (!caller) throw new Refusal(401, 'common.errors.unauthorized');
  return delegateRoutes[name]({ ...call, caller, token });
}

function asRefusal(error: unknown, language: Language): Refusal {
  if (error instanceof Refusal) return error;
  const [issue] = error instanceof z.ZodError ? error.issues : [];
  if (!issue) throw error;
  const { rule, limit } = brokenRule(issue);
  const problem = translator(language)(`rules.${rule}`, { limit });
  return new Refusal(400, 'common.errors.invalid_request', {
    field: issue.path.join('.') || 'body',
    problem,
  });
}

function answer(request: HttpRequest, context: Context): HttpReply {
  const { method, headers = {} } = request;
  const language = languageOf({ headers });
  try {
    const body = route(request, context, language);
    if (method !== 'GET') return { status: body === undefined ? 204 : 200, headers: {}, body };
    const etag = `"${createHash('sha1').update(JSON.stringify(body)).digest('hex')}"`;
    return headers['if-none-match'] === etag
      ? { status: 304, headers: { etag }, body: undefined }
      : { status: 200, headers: { etag }, body };
  } catch (error) {
    const { status, code, key, details } = asRefusal(error, language);
    return {
      status,
      headers: {},
      body: { ...details, code, message: translator(language)(key, { replace: details }) },
    };
  }
}

/**
 * A delegate's side of the server, as the two services through which the app reaches it. It leaves out staff's
 * routes, files, searching for people, hiding and blocking, the inbox's notices and rate limits.
 */
export function createMemoryServer(seed: Seed, clock: Clock): Pick<Services, 'http' | 'openSocket'> {
  const sockets = createFakeSockets(recordsFrom(seed), clock);
  return {
    openSocket: sockets.open,
    async http(request) {
      const { status, headers, body } = answer(request, sockets.context());
      sockets.closeSignedOut();
      return { status, headers: { ...headers, [SERVER_HEADER]: '1' }, body: overTheWire(body) };
    },
  };
}
