import type { FastifyRequest } from 'fastify';
import fastifyPlugin from 'fastify-plugin';
import { findCaller, type Caller } from '../auth/tokens';
import { Refusal } from '../refusal';
import { refuseOvertaken, writeTryOf } from '../sync/writeTries';

const MAY_ENTER = {
  delegate: () => true,
  rep: (caller: Caller) => caller.exhibitorId !== null,
  staff: (caller: Caller) => caller.isStaff,
};
export type Access = 'anyone' | keyof typeof MAY_ENTER;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    /** Set on every route that is not open to anyone. */
    caller: Caller;
  }
}

/** Every route says who may call it, in `config.access`. One that does not stops the start. */
export const access = fastifyPlugin(async (server) => {
  server.decorateRequest('caller');

  server.addHook('onRoute', (route) => {
    const rule = route.config?.access;
    if (!rule) throw new Error(`${route.method} ${route.url} does not say who may call it.`);
    if (rule === 'anyone') {
      route.schema = { ...route.schema, security: [] };
      return;
    }
    const admit = async (request: FastifyRequest) => {
      const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
      const write = writeTryOf(request);
      const caller = token && (await findCaller(server, token, write?.writeId));
      if (!caller) throw new Refusal(401, 'common.errors.unauthorized');
      if (!MAY_ENTER[rule](caller)) throw new Refusal(403, 'common.errors.forbidden');
      if (write) await refuseOvertaken(server, caller, write);
      request.caller = caller;
    };
    route.onRequest = [admit, ...[route.onRequest ?? []].flat()];
  });
});
