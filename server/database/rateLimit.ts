import { toIso, toMillis, type Clock } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import { Refusal } from '../refusal';
import type { Db } from './connect';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

type Counting = { db: Db; clock: Clock };

const tooMany = (waitMs: number) =>
  new Refusal(429, 'common.errors.too_many_requests', { retryAfterSeconds: Math.ceil(waitMs / SECOND) });

/** Adds to the count that all processes share. Gives how long the subject must wait, which is 0 within the limit. */
async function addUses(
  { db, clock }: Counting,
  limit: RateLimit,
  subject: string,
  uses: number,
): Promise<number> {
  const now = clock.now();
  const { rows } = await db.raw<{ rows: [{ count: number; resetsAt: string }] }>(
    `insert into "rateLimits" as spent (key, count, "resetsAt") values (:key, :uses, :resetsAt)
     on conflict (key) do update set
       count = case when spent."resetsAt" <= :now then 0 else spent.count end + excluded.count,
       "resetsAt" = case when spent."resetsAt" <= :now then excluded."resetsAt" else spent."resetsAt" end
     returning count, "resetsAt"`,
    { key: `${limit.name} ${subject}`, uses, now: toIso(now), resetsAt: toIso(now + limit.windowMs) },
  );
  const [{ count, resetsAt }] = rows;
  return count <= limit.max ? 0 : toMillis(resetsAt) - now;
}

/** Counts one use by `subject`, across all processes, and refuses with 429 past the limit. */
export async function spend(server: Counting, limit: RateLimit, subject: string): Promise<void> {
  const waitMs = await addUses(server, limit, subject, 1);
  if (waitMs > 0) throw tooMany(waitMs);
}

export const USES_IN_A_STEP = 500;

/**
 * `spend` for a high limit on busy routes. A process passes its count on only in whole steps, which ordinary use
 * never reaches in a window, and so costs no query. Each process may let one step too many through.
 */
export function spendingInSteps(server: Counting, limit: RateLimit): (subject: string) => Promise<void> {
  const tallies = new Map<string, { uses: number; until: number; isRefused: boolean }>();

  return async (subject) => {
    const now = server.clock.now();
    let tally = tallies.get(subject);
    if (!tally || tally.until <= now) {
      tally = { uses: 0, until: now + limit.windowMs, isRefused: false };
      tallies.set(subject, tally);
    }
    if (!tally.isRefused && ++tally.uses % USES_IN_A_STEP === 0) {
      const waitMs = await addUses(server, limit, subject, USES_IN_A_STEP);
      if (waitMs > 0) Object.assign(tally, { until: now + waitMs, isRefused: true });
    }
    if (tally.isRefused) throw tooMany(tally.until - now);
  };
}
