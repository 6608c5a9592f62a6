import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type NetConnectOpts, type Socket } from 'node:net';
import pg from 'pg';

/** A silent service keeps its connections open and says nothing, as when its machine has lost power. */
type Condition = 'working' | 'down' | 'silent';

/** Stands on loopback in front of a service, so that a test can take it away from one server alone. */
async function startRelay(serviceUrl: string, target: NetConnectOpts) {
  const sockets = new Set<Socket>();
  let condition: Condition = 'working';

  function track(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const listener = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    track(near);
    if (condition === 'down') near.resetAndDestroy();
    if (condition === 'working') near.pipe(track(connect({ ...target, noDelay: true }))).pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  function become(next: Condition): void {
    condition = next;
    for (const socket of sockets) {
      if (next === 'down') socket.destroy();
      // These stay dead when the service is back.
      if (next === 'silent') socket.unpipe();
    }
  }

  const url = new URL(serviceUrl);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  for (const name of ['host', 'port']) url.searchParams.delete(name);

  return {
    url: url.href,
    become,
    connections: () => sockets.size,
    stop() {
      become('down');
      listener.close();
    },
  };
}

export function relayDatabase(url: string) {
  const { host, port } = new pg.Client(url);
  return startRelay(url, host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port });
}

export const relayMail = (url: string) =>
  startRelay(url, { host: '127.0.0.1', port: Number(new URL(url).port) });
