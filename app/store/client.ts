import { SECOND } from '@brassard/domain/time/durations';
import type { HttpReply, HttpRequest } from '~/services/services';

type Options = Omit<HttpRequest, 'method' | 'path' | 'body'>;
type Send = <Body>(request: HttpRequest) => Promise<HttpReply<Body>>;

export type Client = ReturnType<typeof createClient>;

/** Each call gives the reply's body, or throws `ServerError` or `Unreachable`. */
export function createClient(send: Send) {
  const call =
    (method: HttpRequest['method']) =>
    async <Body = unknown>(path: string, body?: unknown, options?: Options): Promise<Body> =>
      (await send<Body>({ ...options, method, path, body })).body;
  const get = <Body>(path: string, options?: Options) => call('GET')<Body>(path, undefined, options);

  return {
    send,
    get,
    post: call('POST'),
    put: call('PUT'),
    patch: call('PATCH'),
    delete: call('DELETE'),
    bytes: (path: string, options?: Options) =>
      get<Uint8Array<ArrayBuffer>>(path, { patienceMs: 30 * SECOND, ...options, wantsBytes: true }),
  };
}
