import type { ParseKeys } from 'i18next';

type ErrorKey = Extract<ParseKeys, `${string}.errors.${string}`>;

/** A request that the server declines. The last part of the message's key is the error's `code`. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly key: ErrorKey,
    /** Fills the message, and is sent beside it. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(key);
  }

  get code(): string {
    return this.key.slice(this.key.lastIndexOf('.') + 1);
  }
}

/** The same answer for what does not exist and for what the caller may not know of. */
export const notFound = () => new Refusal(404, 'common.errors.not_found');
