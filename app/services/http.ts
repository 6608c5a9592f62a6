import { SIZE_HEADER } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import { AxiosHeaders, create, type AxiosResponse } from 'axios';
import memoizeOne from 'memoize-one';
import type { Http, HttpReply } from './services';

const DEFAULT_PATIENCE = 8 * SECOND;

export function createHttp(baseURL: string): Http {
  // Made at the first request, so that a start on saved data does not wait for Axios to load.
  const client = memoizeOne(() =>
    create({ baseURL, allowAbsoluteUrls: false, validateStatus: null, withXSRFToken: false }),
  );

  return async ({ method, path, query, body, headers, wantsBytes, patienceMs = DEFAULT_PATIENCE }) => {
    const silence = new AbortController();
    let timer: ReturnType<typeof setTimeout> | undefined;
    const keepWaiting = () => {
      clearTimeout(timer);
      timer = setTimeout(() => silence.abort(), patienceMs);
    };
    const isFile = body instanceof Uint8Array;

    keepWaiting();
    try {
      const reply = await client().request<unknown>({
        method,
        url: path,
        params: query,
        // Axios sends the whole buffer behind a view, so the bytes get one of their own.
        data: isFile ? new Uint8Array(body).buffer : body,
        headers: {
          ...(isFile && { 'content-type': 'application/octet-stream' }),
          ...(body === undefined && { 'content-type': false }),
          ...headers,
        },
        responseType: wantsBytes ? 'arraybuffer' : undefined,
        signal: silence.signal,
        onDownloadProgress: keepWaiting,
        onUploadProgress: isFile ? keepWaiting : undefined,
      });
      if (isCutShort(reply)) throw new Error('The reply was cut short.');
      return {
        status: reply.status,
        headers: AxiosHeaders.from(reply.headers as AxiosHeaders).toJSON(true) as HttpReply['headers'],
        body: wantsBytes ? bytesOrError(reply.status, reply.data as ArrayBuffer) : reply.data,
      };
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Firefox reports success for a reply that breaks off, and Axios hands on as text any JSON that does not parse. */
function isCutShort({ status, headers, data }: AxiosResponse<unknown>): boolean {
  if (data instanceof ArrayBuffer) return data.byteLength < Number(headers[SIZE_HEADER]);
  const hasJson = status !== 204 && status !== 304 && String(headers['content-type']).includes('json');
  return hasJson && typeof data === 'string';
}

const bytesOrError = (status: number, bytes: ArrayBuffer): unknown =>
  status < 400 ? new Uint8Array(bytes) : JSON.parse(new TextDecoder().decode(bytes));
