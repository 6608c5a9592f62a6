import { toMillis } from '../time/clock';
import { overlapMinutes, overlaps, type Span } from '../time/spans';

/** Anything that takes up a delegate's time: a session or a meeting. */
export interface Commitment extends Span {
  id: string;
  cancelled?: boolean;
}

export interface Clash<Item> {
  /** The one that starts first. */
  first: Item;
  second: Item;
  minutes: number;
}

/** Every overlapping pair, once, in the order in which the overlaps begin. */
export function findClashes<Item extends Commitment>(items: readonly Item[]): Clash<Item>[] {
  const byStart = items
    .filter((item) => !item.cancelled)
    .sort((a, b) => toMillis(a.start) - toMillis(b.start));
  const clashes: Clash<Item>[] = [];
  let running: Item[] = [];
  for (const second of byStart) {
    running = running.filter((first) => overlaps(first, second));
    for (const first of running) clashes.push({ first, second, minutes: overlapMinutes(first, second) });
    running.push(second);
  }
  return clashes;
}

/** What `candidate` clashes with, or would if it were added. */
export function clashesWith<Item extends Commitment>(candidate: Commitment, items: readonly Item[]): Item[] {
  if (candidate.cancelled) return [];
  const span = { start: toMillis(candidate.start), end: toMillis(candidate.end) };
  return items.filter((item) => item.id !== candidate.id && !item.cancelled && overlaps(item, span));
}
