export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
}

/** Milliseconds since 1970, or ISO 8601 text with an offset. */
export type Instant = number | string;

export const toMillis = (instant: Instant): number =>
  typeof instant === 'number' ? instant : Date.parse(instant);

export const toIso = (instant: Instant): string => new Date(instant).toISOString();
