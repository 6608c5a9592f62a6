import { randomInt } from 'node:crypto';
import type { Db } from '../database/connect';

/** Unused numbers, also avoiding `reserved`. They are random, so that one badge does not give away the next. */
export async function newBadgeNumbers(
  db: Db,
  count: number,
  reserved: Iterable<string> = [],
): Promise<string[]> {
  if (count === 0) return [];
  const taken = new Set([...(await db('registrants').pluck<string[]>('badgeNumber')), ...reserved]);
  const numbers = new Set<string>();
  while (numbers.size < count) {
    const number = `D-${randomInt(100_000, 1_000_000)}`;
    if (!taken.has(number)) numbers.add(number);
  }
  return [...numbers];
}
