import { hash, randomBytes } from 'node:crypto';
import { stubOf } from '@brassard/domain/account/signInRules';
import { toIso, type Clock } from '@brassard/domain/time/clock';
import { DAY } from '@brassard/domain/time/durations';
import { batched } from '../database/batched';
import type { Db } from '../database/connect';
import { prepared } from '../database/prepared';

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
  tokenExpiresAt: string;
}

export const hashToken = (token: string) => hash('sha256', token, 'base64url');

export async function issueToken(db: Db, delegateId: string, now: number): Promise<string> {
  const token = randomBytes(48).toString('base64url');
  await db('tokens').insert({
    hash: hashToken(token),
    stubHash: hashToken(stubOf(token)),
    delegateId,
    expiresAt: toIso(now + TOKEN_LIFETIME),
  });
  return token;
}

type Found = Caller & { latestTry: number | null };

const selectCallers = prepared<Found & { position: number }>(`
  select position, caller.*
  from rows from (json_to_recordset(:claims) as (hash text, "writeId" uuid, now float8))
    with ordinality as claim (hash, "writeId", now, position),
  lateral (
    select delegates.id, "registrantId", delegates.name, "isStaff", "exhibitorId", hash as "tokenHash",
      "expiresAt" as "tokenExpiresAt",
      (select "latestTry" from "writeTries" where "delegateId" = delegates.id and "writeId" = claim."writeId")
    from tokens
    join delegates on delegates.id = "delegateId"
    join registrants on registrants.id = "registrantId"
    where hash = claim.hash and "withdrawnAt" is null and "expiresAt" > to_timestamp(claim.now / 1000)
    limit 1
  ) as caller`);

const lookUp = batched(async (db, claims: { hash: string; writeId?: string; now: number }[]) => {
  const callers = await selectCallers(db, { claims: JSON.stringify(claims) });
  const byPosition = new Map(callers.map((caller) => [caller.position, caller]));
  return (_claim, index) => byPosition.get(index + 1);
});

/**
 * Always asks the database, so a token that has ended is refused at once on every process.
 * With a write's id, this also reads that write's latest try, to spare each write a second query.
 */
export const findCaller = (
  { db, clock }: { db: Db; clock: Clock },
  token: string,
  writeId?: string,
): Promise<Found | undefined> => lookUp(db, { hash: hashToken(token), writeId, now: clock.now() });
