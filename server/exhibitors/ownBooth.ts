import { idSchema } from '@brassard/domain/fields';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';
import { Refusal } from '../refusal';

export const exhibitorParams = z.object({ id: idSchema });

/** An `onRequest` hook, so that a rep of another firm is turned away before their upload is read. */
export async function requireOwnBooth({ caller, params }: FastifyRequest): Promise<void> {
  if (exhibitorParams.parse(params).id !== caller.exhibitorId) {
    throw new Refusal(403, 'exhibitors.errors.not_your_booth');
  }
}
