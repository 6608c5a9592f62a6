export type Client = ReturnType<typeof createClient>;

/** Calls the API as one person. A buffer is sent as a file, and anything else as JSON. */
export function createClient(url: string, token: string) {
  const call =
    (method: string) =>
    async <Reply>(path: string, body?: object): Promise<Reply> => {
      const isFile = Buffer.isBuffer(body);
      const response = await fetch(url + path, {
        method,
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': isFile ? 'application/octet-stream' : 'application/json',
        },
        body: isFile ? new Uint8Array(body) : JSON.stringify(body),
      });
      const text = await response.text();
      if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
      return JSON.parse(text || 'null') as Reply;
    };
  return { token, get: call('GET'), post: call('POST'), put: call('PUT'), patch: call('PATCH') };
}
