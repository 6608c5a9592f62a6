import type { AnswerVerdict } from '@brassard/domain/network/connections';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';

/** Until the transaction ends, nothing else changes what is between these two. */
export async function lockPair(trx: Db, oneId: string, otherId: string): Promise<void> {
  await trx.raw('select pg_advisory_xact_lock(hashtextextended(?, 0))', [[oneId, otherId].sort().join()]);
}

/** Whether an answer to a request changes it. One that may not be given is refused. */
export function takesEffect(verdict: AnswerVerdict): boolean {
  if (verdict === 'notYours') throw new Refusal(403, 'network.errors.not_yours_to_answer');
  if (verdict === 'tooLate') throw new Refusal(409, 'network.errors.no_longer_open');
  return verdict === 'allowed';
}
