import { CLOSE_SIGNED_OUT, type ChangedFrame, type Frame } from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import websocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';
import * as z from 'zod';
import { findCaller } from '../auth/tokens';
import { createPhones, type Phone, type Phones } from '../sync/phones';

const MAX_FRAME_BYTES = 32 * 1024;
const MAX_WAITING_FRAMES = 500;
const AUTH_DEADLINE = 15 * SECOND;
const CLOSE_POLICY = 1008;
const CLOSE_TRY_AGAIN = 1013;
/** Each open phone widens the window over which all of them fetch a changed document. */
const SPREAD_MS_PER_PHONE = 1;

const frameSchema = z.looseObject({ type: z.string() });
const authSchema = z.object({ type: z.literal('auth'), token: z.string() });

type FrameHandler = (frame: Frame, phone: Phone) => unknown;

interface Sockets extends Pick<Phones, 'of'> {
  /** A phone's frames are handled one at a time, in order. The handler checks the frame's fields. */
  onFrame(type: string, handler: FrameHandler): void;
}

declare module 'fastify' {
  interface FastifyInstance {
    sockets: Sockets;
  }
}

/** The one socket of each phone, which carries chat and says which documents changed. */
export const sockets = fastifyPlugin(async (server) => {
  await server.register(websocket, { options: { maxPayload: MAX_FRAME_BYTES } });
  const phones = createPhones();
  const handlers = new Map<string, FrameHandler>([['ping', (_frame, phone) => phone.send({ type: 'pong' })]]);

  server.decorate<Sockets>('sockets', {
    of: phones.of,
    onFrame: (type, handler) => handlers.set(type, handler),
  });
  server.addHook('onClose', async () => phones.stop());

  server.bus.on('frame', ({ delegateIds, frame }) => {
    for (const phone of delegateIds.flatMap(phones.of)) phone.send(frame);
  });
  server.bus.on('documentChanged', (document) => {
    const everyone = phones.all();
    const spreadMs = everyone.length * SPREAD_MS_PER_PHONE;
    for (const phone of everyone)
      phone.send<ChangedFrame>({ type: 'changed', documents: [document], spreadMs });
  });
  server.bus.on('tokenEnded', (hash) => {
    for (const { caller, socket } of phones.all())
      if (caller.tokenHash === hash) socket.close(CLOSE_SIGNED_OUT);
  });
  // Reconnecting makes each phone prove its token again and catch up on what it missed.
  server.bus.onGap(() => phones.all().forEach(({ socket }) => socket.close(CLOSE_TRY_AGAIN)));

  // The token comes in the first frame, because a browser cannot put a header on a socket.
  server.get('/chat', { websocket: true, config: { access: 'anyone' }, schema: { hide: true } }, (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE_POLICY), AUTH_DEADLINE);
    let phone: Phone | undefined;
    let queue = Promise.resolve();
    let waiting = 0;

    async function handle(text: string): Promise<void> {
      if (socket.readyState !== socket.OPEN) return;
      const frame = frameSchema.parse(JSON.parse(text));
      if (phone) return void (await handlers.get(frame.type)?.(frame, phone));

      const caller = await findCaller(server, authSchema.parse(frame).token);
      if (!caller) return socket.close(CLOSE_SIGNED_OUT);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(deadline);
      phone = phones.add(socket, caller);
      phone.send({ type: 'ready' });
    }

    function fail(error: Error): void {
      if (error instanceof SyntaxError || error instanceof z.ZodError) return socket.close(CLOSE_POLICY);
      server.log.error({ stack: error.stack }, 'a frame failed');
      socket.close(CLOSE_TRY_AGAIN);
    }

    socket.on('message', (data) => {
      if (++waiting > MAX_WAITING_FRAMES) return socket.close(CLOSE_POLICY);
      queue = queue
        .then(() => handle(data.toString()))
        .catch(fail)
        .finally(() => waiting--);
    });
    socket.on('close', () => clearTimeout(deadline));
  });
});
