import { toMillis, type Instant } from './clock';
import { MINUTE } from './durations';

export interface Span {
  start: Instant;
  end: Instant;
}

/** Each starts before the other ends: back to back is no overlap. */
export const overlaps = (a: Span, b: Span): boolean =>
  toMillis(a.start) < toMillis(b.end) && toMillis(b.start) < toMillis(a.end);

export function overlapMinutes(a: Span, b: Span): number {
  const shared = Math.min(toMillis(a.end), toMillis(b.end)) - Math.max(toMillis(a.start), toMillis(b.start));
  return Math.max(0, Math.ceil(shared / MINUTE));
}
