import { createHmac, randomInt } from 'node:crypto';
import {
  CODE_LENGTH,
  CODE_LIFETIME,
  LOCK_DURATION,
  MAX_WRONG_TRIES,
  RESEND_DELAY,
} from '@brassard/domain/account/signInRules';
import { toIso, toMillis } from '@brassard/domain/time/clock';
import { MINUTE, SECOND } from '@brassard/domain/time/durations';
import type { Db } from '../database/connect';
import { Refusal } from '../refusal';

interface CodeRow {
  codeHash: string | null;
  sentAt: string;
  wrongTries: number;
  lockedUntil: string | null;
}

interface Attempt {
  registrantId: string;
  secret: string;
  now: number;
}

/** Keyed, because a plain hash of six digits is undone in a moment. */
const hashCode = ({ secret, registrantId }: Attempt, code: string) =>
  createHmac('sha256', secret).update(`sign-in ${registrantId} ${code}`).digest('base64url');

const locked = (remaining: number) =>
  new Refusal(423, 'auth.errors.locked', {
    minutes: Math.ceil(remaining / MINUTE),
    retryAfterSeconds: Math.ceil(remaining / SECOND),
  });

/** Holds the registration until the transaction ends, so that tries made at once are counted one by one. */
export async function holdRegistrant(trx: Db, email: string): Promise<string | undefined> {
  const [id] = await trx('registrants')
    .where({ email, withdrawnAt: null })
    .forNoKeyUpdate()
    .pluck<string[]>('id');
  return id;
}

async function readUnlocked(trx: Db, { registrantId, now }: Attempt): Promise<CodeRow | undefined> {
  const row = await trx('signInCodes').where({ registrantId }).first<CodeRow | undefined>();
  if (row?.lockedUntil && toMillis(row.lockedUntil) > now) throw locked(toMillis(row.lockedUntil) - now);
  return row;
}

/** Replaces any earlier code. Wrong tries carry over. */
export async function issueCode(trx: Db, attempt: Attempt): Promise<string> {
  const { registrantId, now } = attempt;
  const earlier = await readUnlocked(trx, attempt);
  const wait = earlier?.codeHash ? toMillis(earlier.sentAt) + RESEND_DELAY - now : 0;
  if (wait > 0) {
    throw new Refusal(429, 'auth.errors.code_already_sent', { retryAfterSeconds: Math.ceil(wait / SECOND) });
  }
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
  const row = await readUnlocked(trx, attempt);
  if (!row?.codeHash || now > toMillis(row.sentAt) + CODE_LIFETIME) {
    return new Refusal(401, 'auth.errors.code_expired');
  }
  const update = (changes: Partial<CodeRow>) => trx('signInCodes').where({ registrantId }).update(changes);

  if (row.codeHash === hashCode(attempt, code)) {
    await update({ codeHash: null, wrongTries: 0 });
    return undefined;
  }
  const wrongTries = row.wrongTries + 1;
  if (wrongTries < MAX_WRONG_TRIES) await update({ wrongTries });
  else await update({ codeHash: null, wrongTries: 0, lockedUntil: toIso(now + LOCK_DURATION) });
  return wrongTries < MAX_WRONG_TRIES
    ? new Refusal(401, 'auth.errors.wrong_code', { triesLeft: MAX_WRONG_TRIES - wrongTries })
    : new Refusal(401, 'auth.errors.locked', locked(LOCK_DURATION).details);
}
