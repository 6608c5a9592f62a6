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

/** With a write's id, this also reads that write's latest try, to spare each write a second query. */
export async function findCaller(
  { db, clock }: { db: Db; clock: Clock },
  token: string,
  writeId: string | null = null,
): Promise<(Caller & { latestTry: number | null }) | undefined> {
  const { rows } = await db.raw<{ rows: (Caller & { latestTry: number | null })[] }>(
    `select delegates.id, "registrantId", delegates.name, "isStaff", "exhibitorId", hash as "tokenHash",
       (select "latestTry" from "writeTries" where "delegateId" = delegates.id and "writeId" = ?)
     from tokens
     join delegates on delegates.id = "delegateId"
     join registrants on registrants.id = "registrantId"
     where hash = ? and "withdrawnAt" is null and "expiresAt" > ?`,
    [writeId, hashToken(token), toIso(clock.now())],
  );
  return rows[0];
}
