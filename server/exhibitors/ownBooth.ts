import { idSchema } from '@brassard/domain/fields';
import { MINUTE } from '@brassard/domain/time/durations';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { spend, type RateLimit } from '../database/rateLimit';
import { Refusal } from '../refusal';

export const exhibitorParams = z.object({ id: idSchema });

/** Every phone at the congress fetches each change. */
const BOOTH_EDITS: RateLimit = { name: 'booth', max: 60, windowMs: MINUTE };

/** An `onRequest` hook, so that a rep of another firm is turned away before their upload is read. */
export async function requireOwnBooth({ caller, params, server }: FastifyRequest): Promise<void> {
  if (exhibitorParams.parse(params).id !== caller.exhibitorId) {
    throw new Refusal(403, 'exhibitors.errors.not_your_booth');
  }
  await spend(server, BOOTH_EDITS, caller.id);
}
