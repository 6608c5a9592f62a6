import { hash, randomBytes } from 'node:crypto';
import { toIso, type Clock } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import type { Db } from '../database/connect';

/** Long enough to sign in at home before the congress and fetch a certificate after it. */
const TOKEN_LIFETIME = 120 * DAY;

/** Who is making a request. */
export interface Caller {
  /** The delegate's id. */
  id: string;
  registrantId: string;
  name: string;
  isStaff: boolean;
  exhibitorId: string | null;
  tokenHash: string;
}

const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function issueToken(db: Db, delegateId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db('tokens').insert({ hash: hashToken(token), delegateId, expiresAt: toIso(now + TOKEN_LIFETIME) });
  return token;
}

export const findCaller = (
  { db, clock }: { db: Db; clock: Clock },
  token: string,
): Promise<Caller | undefined> =>
  db('tokens')
    .join('delegates', 'delegates.id', 'delegateId')
    .join('registrants', 'registrants.id', 'registrantId')
    .where({ hash: hashToken(token), withdrawnAt: null })
    .where('expiresAt', '>', toIso(clock.now()))
    .first<Caller | undefined>(
      'delegates.id',
      'registrantId',
      'delegates.name',
      'isStaff',
      'exhibitorId',
      'hash as tokenHash',
    );
