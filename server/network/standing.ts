import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Db } from '../database/connect';
import { addJob } from '../database/jobQueue';
import { settleThread } from './chat/threads';
import { callOffMeetingsOf } from './meetings/changes';
import { lockPair } from './pairs';
import { afterProfileSaved } from './profileSaved';

declare global {
  namespace GraphileWorker {
    interface Tasks {
      settleStanding: { delegateIds: string[] };
    }
  }
}

/** The fields of a registration that decide who can find its holder, meet them and chat with them. */
export const STANDING_FIELDS = ['withdrawnAt', 'exhibitorId'] as const;

/** Runs in the transaction that changes one of those fields. */
export async function afterStandingChanged(trx: Db, registrants: { id: string }[]): Promise<void> {
  const delegateIds = await trx('delegates')
    .whereRaw('"registrantId" = any(?)', [registrants.map(({ id }) => id)])
    .pluck<string[]>('id');
  if (delegateIds.length > 0) await addJob(trx, 'settleStanding', { delegateIds });
}

const isWithdrawn = async (db: Db, delegateId: string) =>
  Boolean(
    await db('delegates')
      .join('registrants', 'registrants.id', 'registrantId')
      .where('delegates.id', delegateId)
      .whereNotNull('withdrawnAt')
      .first('withdrawnAt'),
  );

async function settleStanding(db: Db, delegateId: string, now: number): Promise<void> {
  if (await isWithdrawn(db, delegateId)) await callOffMeetingsOf(db, delegateId, now);
  for (const otherId of await db('introductions').where({ delegateId }).pluck<string[]>('toId')) {
    await db.transaction(async (trx) => {
      await lockPair(trx, delegateId, otherId);
      await settleThread(trx, delegateId, otherId);
    });
  }
  await db.transaction((trx) => afterProfileSaved(trx, delegateId));
}

/** It is a job because one import can change thousands of people, each with many chats. */
export const standingJob: FastifyPluginAsyncZod = async ({ db, clock, jobs }) => {
  jobs.define('settleStanding', async ({ delegateIds }) => {
    for (const delegateId of delegateIds) await settleStanding(db, delegateId, clock.now());
  });
};
