import { once } from 'node:events';
import type { Frame } from '@brassard/domain/sync/documents';
import WebSocket from 'ws';

type AnyFrame = Frame & Record<string, unknown>;

/** Opens `/chat` as that person and waits until the server is ready. */
export async function openSocket(serverUrl: string, { token }: { token: string }, since?: string | null) {
  const socket = new WebSocket(`${serverUrl.replace('http', 'ws')}/chat`);
  /** Everything received so far. */
  const frames: AnyFrame[] = [];
  const taken = new Set<AnyFrame>();
  const closed = new Promise<number>((resolve) => socket.on('close', resolve));
  const send = (frame: AnyFrame) => socket.send(JSON.stringify(frame));
  socket.on('message', (data) => frames.push(JSON.parse(data.toString()) as AnyFrame));

  /** The first frame of this type that no earlier call returned. */
  async function next(type: string): Promise<AnyFrame> {
    const signal = AbortSignal.timeout(15_000);
    for (;;) {
      const frame = frames.find((candidate) => candidate.type === type && !taken.has(candidate));
      if (frame) {
        taken.add(frame);
        return frame;
      }
      await once(socket, 'message', { signal });
    }
  }

  await once(socket, 'open');
  send({ type: 'auth', token, since });
  await Promise.race([
    next('ready'),
    closed.then((code) => Promise.reject(new Error(`Closed with ${code}`))),
  ]);
  return { socket, frames, send, next, closed, close: () => socket.close() };
}
