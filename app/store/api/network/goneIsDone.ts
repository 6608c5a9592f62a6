import { ServerError } from '../../errors';

/** Removing what the server never had, or no longer has, is no failure. */
export function goneIsDone(error: unknown): void {
  if (!(error instanceof ServerError && error.status === 404)) throw error;
}
