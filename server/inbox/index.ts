import { inboxItemSchema, seenItemsSchema } from '@brassard/domain/inbox/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { tellChanged } from '../sync/events';
import { mailDigests } from './digest';
import { markSeen, readInbox } from './queries';

const EVERY_MINUTE = '* * * * *';

export const inbox: FastifyPluginAsyncZod = async (server) => {
  const { db, clock } = server;
  const config = { access: 'delegate' } as const;
  const response = { 200: z.array(inboxItemSchema) };

  server.get('/inbox', { config, schema: { response } }, ({ caller }) => readInbox(db, caller.id));

  server.post(
    '/inbox/seen',
    { config, schema: { body: seenItemsSchema, response } },
    async ({ caller, body }) => {
      await markSeen(db, caller.id, body.ids, clock.now());
      await tellChanged(db, [caller.id], 'inbox');
      return readInbox(db, caller.id);
    },
  );

  server.jobs.define('mailDigests', () => mailDigests(server), EVERY_MINUTE);
};
