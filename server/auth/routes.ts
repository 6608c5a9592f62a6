import {
  codeRequestSchema,
  revocationSchema,
  signedInSchema,
  verificationSchema,
} from '@brassard/domain/account/schemas';
import { RESEND_DELAY } from '@brassard/domain/account/signInRules';
import { SECOND } from '@brassard/domain/time/durations';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { openAccount } from '../account/queries';
import { readCongressSummary } from '../congress/queries';
import { languageOf } from '../locales';
import { sendLetter } from '../mail/sendLetter';
import { Refusal } from '../refusal';
import { codeLetter } from './codeLetter';
import { holdRegistrant, issueCode, redeemCode, withdrawCode } from './codes';
import { slowFloods } from './flood';
import { hashToken, issueToken } from './tokens';

export const signInRoutes: FastifyPluginAsyncZod = async (server) => {
  const { db, clock, settings } = server;
  const attemptBy = (registrantId: string) => ({
    registrantId,
    secret: settings.APP_SECRET,
    now: clock.now(),
  });
  const open = { config: { access: 'anyone' }, onRequest: slowFloods } as const;

  server.post(
    '/auth/request-code',
    {
      ...open,
      schema: { body: codeRequestSchema, response: { 200: z.object({ retryAfterSeconds: z.int() }) } },
    },
    async (request) => {
      const { email } = request.body;
      const { attempt, code } = await db.transaction(async (trx) => {
        const registrantId = await holdRegistrant(trx, email);
        if (!registrantId) throw new Refusal(404, 'auth.errors.not_registered');
        const attempt = attemptBy(registrantId);
        return { attempt, code: await issueCode(trx, attempt) };
      });
      const { name } = await readCongressSummary(db);
      if (!(await sendLetter(server, codeLetter(email, code, name, languageOf(request))))) {
        await withdrawCode(db, attempt, code);
        throw new Refusal(503, 'auth.errors.mail_unavailable');
      }
      return { retryAfterSeconds: RESEND_DELAY / SECOND };
    },
  );

  server.post(
    '/auth/verify',
    { ...open, schema: { body: verificationSchema, response: { 200: signedInSchema } } },
    async (request) => {
      const outcome = await db.transaction(async (trx) => {
        const registrantId = await holdRegistrant(trx, request.body.email);
        if (!registrantId) throw new Refusal(401, 'auth.errors.code_expired');
        const refusal = await redeemCode(trx, attemptBy(registrantId), request.body.code);
        if (refusal) return refusal;
        const delegate = await openAccount(trx, registrantId, languageOf(request), clock.now());
        return { delegate, token: await issueToken(trx, delegate.id, clock.now()) };
      });
      if (outcome instanceof Refusal) throw outcome;
      return outcome;
    },
  );

  server.post('/auth/sign-out', { config: { access: 'delegate' } }, async ({ caller }, reply) => {
    await db('tokens').where({ hash: caller.tokenHash }).delete();
    return reply.code(204).send();
  });

  server.post('/auth/revoke', { ...open, schema: { body: revocationSchema } }, async ({ body }, reply) => {
    await db('tokens')
      .where({ stubHash: hashToken(body.stub) })
      .delete();
    return reply.code(204).send();
  });
};
