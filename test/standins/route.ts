import type { Language } from '@brassard/domain/fields';
import type { ChatFrame } from '@brassard/domain/network/frames';
import type { ChangedFrame } from '@brassard/domain/sync/documents';
import type { HttpRequest } from '../../app/services/services';
import type { Account, Records } from './records';

export interface Context {
  records: Records;
  now: number;
  /** Sends a frame to every open socket of these people. */
  tell(delegateIds: string[], frame: ChatFrame | ChangedFrame): void;
}

export interface OpenCall extends Context, Pick<HttpRequest, 'body' | 'query'> {
  /** What the path has in place of `:id`. */
  id: string | undefined;
  language: Language;
}

export interface Call extends OpenCall {
  caller: Account;
  token: string;
}

/** A route returns its reply's body, or throws a `Refusal` as the server's do. */
export type Routes<Taken = Call> = Record<`${HttpRequest['method']} /${string}`, (call: Taken) => unknown>;

export const changed = (...documents: string[]): ChangedFrame => ({
  type: 'changed',
  documents,
  spreadMs: 0,
});
