import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { oneAtATime } from '@brassard/domain/oneAtATime';
import {
  CLOSE_SIGNED_OUT,
  type ChangedFrame,
  type Frame,
  type ReadyFrame,
} from '@brassard/domain/sync/documents';
import { SECOND } from '@brassard/domain/time/durations';
import websocket from '@fastify/websocket';
import fastifyPlugin from 'fastify-plugin';
import * as z from 'zod';
import { findCaller, hashToken } from '../auth/tokens';
import { Refusal } from '../refusal';
import { isChange, SPREAD_MS_PER_PHONE } from '../sync/events';
import { CLOSE_POLICY, createPhones, type Phone, type Phones } from '../sync/phones';

export const MAX_FRAME_BYTES = 32 * 1024;
/** Past this, the socket is not read until the server has caught up. */
const MAX_WAITING_FRAMES = 50;
const AUTH_DEADLINE = 15 * SECOND;
/** How long a phone has to answer a close. With ws's 30 s, one dead phone would hold up a restart. */
const CLOSE_DEADLINE = 2 * SECOND;
const CLOSE_TRY_AGAIN = 1013;

const frameSchema = z.looseObject({ type: z.string() });
const authSchema = z.object({ type: z.literal('auth'), token: z.string(), since: z.string().nullish() });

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
  const options = { maxPayload: MAX_FRAME_BYTES, closeTimeout: CLOSE_DEADLINE };
  // A broken frame is the sender's fault. The default would log it as ours, and cut off the close code that says why.
  await server.register(websocket, { options, errorHandler: (_error, socket) => socket.close(CLOSE_POLICY) });
  const phones = createPhones(server.clock);
  /** Emits the hash of each token that ends. */
  const endings = new EventEmitter().setMaxListeners(0);
  const handlers = new Map<string, FrameHandler>([['ping', (_frame, phone) => phone.send({ type: 'pong' })]]);

  server.decorate<Sockets>('sockets', {
    of: phones.of,
    onFrame: (type, handler) => handlers.set(type, handler),
  });
  server.addHook('onClose', async () => phones.stop());

  const inTurn = oneAtATime();
  server.bus.on('frame', async ({ delegateIds, frame }) => {
    // Word to a crowd comes as a burst of events and is in no hurry, so requests get their turn in between.
    if (isChange(frame) && frame.spreadMs > 0) await inTurn(() => setImmediate());
    for (const phone of delegateIds.flatMap(phones.of)) phone.send(frame);
  });
  server.bus.on('documentChanged', (document) => {
    const spreadMs = phones.count() * SPREAD_MS_PER_PHONE;
    return phones.forEach((phone) =>
      phone.send<ChangedFrame>({ type: 'changed', documents: [document], spreadMs }),
    );
  });
  server.bus.on('tokenEnded', (hash) => endings.emit(hash));
  // Reconnecting makes each phone prove its token again and catch up on what it missed.
  server.bus.onGap(() => server.websocketServer.clients.forEach((socket) => socket.close(CLOSE_TRY_AGAIN)));

  // The token comes in the first frame, because a browser cannot put a header on a socket.
  server.get('/chat', { websocket: true, config: { access: 'anyone' }, schema: { hide: true } }, (socket) => {
    const deadline = setTimeout(() => socket.close(CLOSE_POLICY), AUTH_DEADLINE);
    let phone: Phone | undefined;
    let queue = Promise.resolve();
    let waiting = 0;

    async function signIn({ token, since }: z.infer<typeof authSchema>): Promise<void> {
      // The watch starts before the look-up, or a token that ended between the two would keep its socket.
      const hash = hashToken(token);
      const signOut = () => socket.close(CLOSE_SIGNED_OUT);
      endings.on(hash, signOut);
      socket.on('close', () => endings.off(hash, signOut));

      const caller = await findCaller(server, token);
      if (!caller) return signOut();
      await server.countCall(caller.id);
      if (socket.readyState !== socket.OPEN) return;
      clearTimeout(deadline);
      phone = phones.add(socket, caller);
      const missed = since === undefined ? {} : server.changeLog.since(since, caller.id);
      phone.send<ReadyFrame>({ type: 'ready', ...missed });
    }

    async function handle(text: string): Promise<void> {
      if (socket.readyState !== socket.OPEN) return;
      const frame = frameSchema.parse(JSON.parse(text));
      if (!phone) return signIn(authSchema.parse(frame));
      await server.countCall(phone.caller.id);
      if (phone.check()) await handlers.get(frame.type)?.(frame, phone);
    }

    function fail(err: Error): void {
      if (err instanceof SyntaxError || err instanceof z.ZodError) return socket.close(CLOSE_POLICY);
      if (!(err instanceof Refusal || server.databaseLine.isCut()))
        server.log.error({ err }, 'a frame failed');
      socket.close(CLOSE_TRY_AGAIN);
    }

    socket.on('message', (data) => {
      if (++waiting > MAX_WAITING_FRAMES) socket.pause();
      queue = queue
        .then(() => handle(data.toString()))
        .catch(fail)
        .finally(() => --waiting === 0 && socket.isPaused && socket.resume());
    });
    // ws answers every ping, so a stranger who never read the answers could fill the memory.
    socket.on('ping', () => !phone && socket.bufferedAmount > MAX_FRAME_BYTES && socket.terminate());
    socket.on('close', () => clearTimeout(deadline));
  });
});
