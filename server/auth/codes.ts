import { createHmac, randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  judgeCode,
  refusalOfNewCode,
  type CodeState,
  type SignInRefusal,
} from '@brassard/domain/account/signInRules';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';

interface Attempt {
  registrantId: string;
  secret: string;
  now: number;
}

/** Keyed, because a plain hash of six digits is undone in a moment. */
const hashCode = ({ secret, registrantId }: Attempt, code: string) =>
  createHmac('sha256', secret).update(`sign-in ${registrantId} ${code}`).digest('base64url');

export const signInRefusal = ({ status, code, details }: SignInRefusal) =>
  new Refusal(status, `auth.errors.${code}`, details);

/** Holds the registration until the transaction ends, so that tries made at once are counted one by one. */
export async function holdRegistrant(trx: Db, email: string): Promise<string | undefined> {
  const [id] = await trx('registrants')
    .where({ email, withdrawnAt: null })
    .forNoKeyUpdate()
    .pluck<string[]>('id');
  return id;
}

const readState = (trx: Db, registrantId: string) =>
  trx('signInCodes').where({ registrantId }).first<CodeState | undefined>();

/** Replaces any earlier code. Wrong tries carry over. */
export async function issueCode(trx: Db, attempt: Attempt): Promise<string> {
  const { registrantId, now } = attempt;
  const refusal = refusalOfNewCode(await readState(trx, registrantId), now);
  if (refusal) throw signInRefusal(refusal);
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await trx('signInCodes')
    .insert({ registrantId, codeHash: hashCode(attempt, code), sentAt: toIso(now) })
    .onConflict('registrantId')
    .merge();
  return code;
}

/** Takes back a code that could not be mailed, so that another can be asked for at once. */
export async function withdrawCode(db: Db, attempt: Attempt, code: string): Promise<void> {
  await db('signInCodes')
    .where({ registrantId: attempt.registrantId, codeHash: hashCode(attempt, code) })
    .update({ codeHash: null });
}

/** Uses the code up. A refusal is returned, not thrown, so that the wrong try is committed. */
export async function redeemCode(trx: Db, attempt: Attempt, code: string): Promise<Refusal | undefined> {
  const { registrantId, now } = attempt;
  const { refusal, changes } = judgeCode(await readState(trx, registrantId), hashCode(attempt, code), now);
  if (changes) await trx('signInCodes').where({ registrantId }).update(changes);
  return refusal && signInRefusal(refusal);
}
