import type { IncidentKind } from '@brassard/domain/staff/overview';
import { toIso } from '@brassard/domain/time/clock';
import type { FastifyInstance } from 'fastify';

export async function raiseIncident(
  { db, clock }: FastifyInstance,
  kind: IncidentKind,
  detail: string,
): Promise<void> {
  await db('incidents')
    .insert({ kind, detail, at: toIso(clock.now()) })
    .onConflict('kind')
    .merge();
}

export async function clearIncident({ db }: FastifyInstance, kind: IncidentKind): Promise<void> {
  await db('incidents').where({ kind }).delete();
}
