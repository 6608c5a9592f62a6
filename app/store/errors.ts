import type { ErrorBody } from '@brassard/domain/fields';

/** Our server did not answer: no network, a captive portal, or silence. */
export class Unreachable extends Error {}

/** Our server answered with an error. Its message is in the user's language, and can be shown. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(body.message);
  }

  get code(): string {
    return this.body.code;
  }
}

/** Whether asking again could never give another answer. */
export const isRefusal = (error: unknown): error is ServerError =>
  error instanceof ServerError && error.status < 500 && ![401, 408, 429].includes(error.status);
