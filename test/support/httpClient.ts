/** Calls a server over HTTP, as a script would. Text is sent as a CSV file, and anything else as JSON. */
export function over(serverUrl: string, { token }: { token?: string } = {}) {
  return async (route: string, sent?: object | string, headers: Record<string, string> = {}) => {
    const [method, path] = route.split(' ');
    const isFile = typeof sent === 'string';
    const reply = await fetch(serverUrl + path, {
      method,
      body: isFile ? sent : JSON.stringify(sent),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(sent !== undefined && { 'content-type': isFile ? 'text/csv' : 'application/json' }),
        ...headers,
      },
    });
    const text = await reply.text();
    const isJson = text && reply.headers.get('content-type')?.includes('json');
    return { status: reply.status, headers: reply.headers, body: isJson ? JSON.parse(text) : text };
  };
}
