import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyInstance } from 'fastify';
import { jwtVerify, SignJWT } from 'jose';
import type { Caller } from '../auth/tokens';
import { Refusal } from '../refusal';

export const TICKET_LIFETIME = 2 * MINUTE;
const AUDIENCE = 'apple-pass';

const linkExpired = () => new Refusal(401, 'badge.errors.link_expired');

/** Safari hands a pass to Wallet only from a plain link, which cannot carry the bearer token. This stands in for it. */
export const issueTicket = ({ settings, clock }: FastifyInstance, { tokenHash }: Caller): Promise<string> =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setAudience(AUDIENCE)
    .setSubject(tokenHash)
    .setExpirationTime(new Date(clock.now() + TICKET_LIFETIME))
    .sign(Buffer.from(settings.APP_SECRET));

/** The delegate whose pass the ticket opens. It ends with the sign-in that asked for it. */
export async function redeemTicket(
  { settings, clock, db }: FastifyInstance,
  ticket: string,
): Promise<string> {
  const { payload } = await jwtVerify(ticket, Buffer.from(settings.APP_SECRET), {
    algorithms: ['HS256'],
    audience: AUDIENCE,
    currentDate: new Date(clock.now()),
  }).catch(() => Promise.reject(linkExpired()));
  const [delegateId] = await db('tokens').where({ hash: payload.sub }).pluck<string[]>('delegateId');
  if (!delegateId) throw linkExpired();
  return delegateId;
}
