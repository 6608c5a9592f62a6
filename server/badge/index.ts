import { passLinkSchema } from '@brassard/domain/badge/schemas';
import { languageSchema, type Language } from '@brassard/domain/fields';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyReply } from 'fastify';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { sendAttachment } from '../attachment';
import { spend, type RateLimit } from '../database/rateLimit';
import { languageOf } from '../locales';
import { googleSaveLink } from './googlePass';
import { issuePass } from './pass';
import { issueTicket, redeemTicket } from './passTickets';
import { inspectAppleKeys, inspectGoogleKeys, requireKeys } from './walletKeys';

const SIGNING_LIMIT: RateLimit = { name: 'pass', max: 10, windowMs: MINUTE };

export const badge: FastifyPluginAsyncZod = async (server) => {
  const { settings, clock } = server;
  const config = { access: 'delegate' } as const;
  const link = { config, schema: { response: { 200: passLinkSchema } } };
  const appleKeys = () => requireKeys(inspectAppleKeys(settings, clock.now()));

  async function sendApplePass(reply: FastifyReply, delegateId: string, language: Language) {
    const keys = appleKeys();
    await spend(server, SIGNING_LIMIT, delegateId);
    const pass = await issuePass(server, delegateId, language);
    const file = await server.chores.ofDelegates.run('signApplePass', { pass, keys });
    return sendAttachment(reply, 'badge', 'pkpass', file);
  }

  server.get('/wallets/apple/pass', { config }, (request, reply) =>
    sendApplePass(reply, request.caller.id, languageOf(request)),
  );

  server.post('/wallets/apple/link', link, async (request) => {
    appleKeys();
    const query = new URLSearchParams({
      ticket: await issueTicket(server, request.caller),
      language: languageOf(request),
    });
    return { url: `${settings.PUBLIC_URL}/wallets/apple/badge.pkpass?${query}` };
  });

  server.get(
    '/wallets/apple/badge.pkpass',
    {
      config: { access: 'anyone' },
      schema: {
        querystring: z.object({ ticket: z.string().default(''), language: languageSchema.default('en') }),
      },
    },
    async ({ query }, reply) =>
      sendApplePass(reply, await redeemTicket(server, query.ticket), query.language),
  );

  server.post('/wallets/google/link', link, async (request) => {
    const keys = requireKeys(inspectGoogleKeys(settings));
    await spend(server, SIGNING_LIMIT, request.caller.id);
    const pass = await issuePass(server, request.caller.id, languageOf(request));
    return { url: await googleSaveLink(pass, keys, settings.PUBLIC_URL, clock.now()) };
  });
};
