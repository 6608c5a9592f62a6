import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { findCaller, type Caller } from '../auth/tokens';
import { spendingInSteps, type RateLimit } from '../database/rateLimit';
import { Refusal } from '../refusal';
import { refuseOvertaken, writeTryOf } from '../sync/writeTries';

const MAY_ENTER = {
  delegate: () => true,
  rep: (caller: Caller) => caller.exhibitorId !== null,
  staff: (caller: Caller) => caller.isStaff,
};
type Access = 'anyone' | keyof typeof MAY_ENTER;

/** Requests and frames together. It stops a runaway script; costly routes have tighter limits of their own. */
export const ACCOUNT_CALLS: RateLimit = { name: 'calls', max: 60_000, windowMs: MINUTE };

declare module 'fastify' {
  interface FastifyInstance {
    countCall(delegateId: string): Promise<void>;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
  }
}

export async function admit(request: FastifyRequest, rule: keyof typeof MAY_ENTER): Promise<void> {
  const { server, headers } = request;
  const token = /^Bearer (\S+)$/i.exec(headers.authorization ?? '')?.[1];
  const write = writeTryOf(request);
  const caller = token && (await findCaller(server, token, write?.writeId));
  if (!caller) throw new Refusal(401, 'common.errors.unauthorized');
  await server.countCall(caller.id);
  if (!MAY_ENTER[rule](caller)) throw new Refusal(403, 'common.errors.forbidden');
  if (write) await refuseOvertaken(server, caller, write);
  request.caller = caller;
}

/** Every route says who may call it, in `config.access`. One that does not stops the start. */
export const access = fastifyPlugin(async (server) => {
  server.decorateRequest('caller');
  server.decorate('countCall', spendingInSteps(server, ACCOUNT_CALLS));

  server.addHook('onRoute', (route) => {
    const rule = route.config?.access;
    if (!rule) throw new Error(`${route.method} ${route.url} does not say who may call it.`);
    if (rule === 'anyone') route.schema = { ...route.schema, security: [] };
    else route.onRequest = [(request) => admit(request, rule), ...[route.onRequest ?? []].flat()];
  });
});
