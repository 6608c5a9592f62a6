import { toIso, toMillis } from '../time/clock';
import { MINUTE, SECOND } from '../time/durations';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME = 10 * MINUTE;
export const RESEND_DELAY = 60 * SECOND;
const MAX_WRONG_TRIES = 5;
const LOCK_DURATION = 15 * MINUTE;

/** What is kept of one person's sign-in. The hash is null once the code is used up. */
export interface CodeState {
  codeHash: string | null;
  sentAt: string;
  wrongTries: number;
  lockedUntil: string | null;
}

export interface SignInRefusal {
  status: number;
  code: 'locked' | 'code_already_sent' | 'code_expired' | 'wrong_code';
  details?: Record<string, number>;
}

const lockedFor = (wait: number, status: number): SignInRefusal => ({
  status,
  code: 'locked',
  details: { minutes: Math.ceil(wait / MINUTE), retryAfterSeconds: Math.ceil(wait / SECOND) },
});

function standingLock(state: CodeState | undefined, now: number): SignInRefusal | undefined {
  const wait = state?.lockedUntil ? toMillis(state.lockedUntil) - now : 0;
  return wait > 0 ? lockedFor(wait, 423) : undefined;
}

export function refusalOfNewCode(state: CodeState | undefined, now: number): SignInRefusal | undefined {
  const wait = state?.codeHash ? toMillis(state.sentAt) + RESEND_DELAY - now : 0;
  const details = { retryAfterSeconds: Math.ceil(wait / SECOND) };
  return (
    standingLock(state, now) ?? (wait > 0 ? { status: 429, code: 'code_already_sent', details } : undefined)
  );
}

/** With no refusal, the code was right. */
export function judgeCode(
  state: CodeState | undefined,
  codeHash: string,
  now: number,
): { refusal?: SignInRefusal; changes?: Partial<CodeState> } {
  const lock = standingLock(state, now);
  if (lock) return { refusal: lock };
  if (!state?.codeHash || now > toMillis(state.sentAt) + CODE_LIFETIME) {
    return { refusal: { status: 401, code: 'code_expired' } };
  }
  const usedUp = { codeHash: null, wrongTries: 0 };
  if (state.codeHash === codeHash) return { changes: usedUp };

  const wrongTries = state.wrongTries + 1;
  const triesLeft = MAX_WRONG_TRIES - wrongTries;
  return triesLeft > 0
    ? { refusal: { status: 401, code: 'wrong_code', details: { triesLeft } }, changes: { wrongTries } }
    : {
        refusal: lockedFor(LOCK_DURATION, 401),
        changes: { ...usedUp, lockedUntil: toIso(now + LOCK_DURATION) },
      };
}

/** A token's first characters. They can end it and do nothing else, so a phone may keep them after sign-out. */
export const stubOf = (token: string): string => token.slice(0, 20);
