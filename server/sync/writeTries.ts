import { idSchema } from '@brassard/domain/fields';
import { WRITE_HEADER } from '@brassard/domain/sync/documents';
import { toIso } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { Refusal } from '../refusal';

const writeTrySchema = z.object({ writeId: idSchema, number: z.coerce.number().int() });
type WriteTry = z.infer<typeof writeTrySchema>;

export function writeTryOf({ headers }: FastifyRequest): WriteTry | undefined {
  if (!headers[WRITE_HEADER]) return undefined;
  const [writeId, number] = String(headers[WRITE_HEADER]).split(' ');
  return writeTrySchema.parse({ writeId, number });
}

/**
 * A try that the phone gave up on can still arrive, after its retry and after the writes that followed.
 * A late star would then undo an unstar, so it is refused. A first try stores nothing.
 */
export async function refuseOvertaken(
  { db, clock }: FastifyInstance,
  { id: delegateId, latestTry }: { id: string; latestTry: number | null },
  { writeId, number }: WriteTry,
): Promise<void> {
  if (number < (latestTry ?? 0)) throw new Refusal(408, 'common.errors.overtaken', { latestTry });
  if (number === 0) return;
  await db('writeTries')
    .insert({ delegateId, writeId, latestTry: number, expiresAt: toIso(clock.now() + DAY) })
    .onConflict(['delegateId', 'writeId'])
    .merge()
    .where('writeTries.latestTry', '<', number);
}
