import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyRequest } from 'fastify';
import { spend, type RateLimit } from '../database/rateLimit';
import { Refusal } from '../refusal';
import { raiseIncident } from '../staff/incidents';

/** A whole congress shares one address. This lets 20,000 people sign in within two minutes. */
export const SIGN_IN_FLOOD: RateLimit = { name: 'sign-in', max: 20_000, windowMs: MINUTE };

export async function slowFloods({ server, ip }: FastifyRequest): Promise<void> {
  try {
    await spend(server, SIGN_IN_FLOOD, ip);
  } catch (error) {
    if (error instanceof Refusal) await raiseIncident(server, 'signInFlood', ip);
    throw error;
  }
}
