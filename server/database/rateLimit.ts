import { toIso, toMillis, type Clock } from '@brassard/domain/time/clock';
import { SECOND } from '@brassard/domain/time/durations';
import { Refusal } from '../refusal';
import type { Db } from './connect';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

/** Counts one use by `subject`, across all processes, and refuses with 429 past the limit. */
export async function spend(
  { db, clock }: { db: Db; clock: Clock },
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.now();
  const { rows } = await db.raw<{ rows: [{ count: number; resetsAt: string }] }>(
    `insert into "rateLimits" as spent (key, count, "resetsAt") values (:key, 1, :resetsAt)
     on conflict (key) do update set
       count = case when spent."resetsAt" <= :now then 1 else spent.count + 1 end,
       "resetsAt" = case when spent."resetsAt" <= :now then excluded."resetsAt" else spent."resetsAt" end
     returning count, "resetsAt"`,
    { key: `${limit.name} ${subject}`, now: toIso(now), resetsAt: toIso(now + limit.windowMs) },
  );
  const [{ count, resetsAt }] = rows;
  if (count <= limit.max) return;
  throw new Refusal(429, 'common.errors.too_many_requests', {
    retryAfterSeconds: Math.ceil((toMillis(resetsAt) - now) / SECOND),
  });
}
