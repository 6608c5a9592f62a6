import type { SendFrame } from '@brassard/domain/network/frames';
import { CLOSE_SIGNED_OUT, type Frame } from '@brassard/domain/sync/documents';
import type { Clock } from '@brassard/domain/time/clock';
import type { Socket, SocketEvents } from '../../app/services/services';
import { changeMessages, storeMessage } from './chat';
import type { Records } from './records';
import type { Context } from './route';

const CLOSE_NORMAL = 1000;

type PhoneFrame = { type: 'auth'; token: string } | { type: 'ping' } | SendFrame;

/** The server's `/chat`. As on a network, nothing is heard before the call that caused it has returned. */
export function createFakeSockets(records: Records, clock: Clock) {
  /** Each open socket, with its token once it has sent one. */
  const phones = new Map<SocketEvents, string>();
  const holderOf = (phone: SocketEvents) => records.tokens.get(phones.get(phone) ?? '');

  function send(phone: SocketEvents, frame: Frame): void {
    const text = JSON.stringify(frame);
    queueMicrotask(() => phones.has(phone) && phone.onMessage(text));
  }

  function close(phone: SocketEvents, code: number): void {
    if (phones.delete(phone)) queueMicrotask(() => phone.onClose(code));
  }

  const context = (): Context => ({
    records,
    now: clock.now(),
    tell(delegateIds, frame) {
      const reached = [...phones.keys()].filter((phone) =>
        delegateIds.some((id) => id === holderOf(phone)?.id),
      );
      for (const phone of reached) send(phone, frame);
      if (frame.type === 'message.new' && reached.length > 0) {
        queueMicrotask(() => changeMessages(context(), 'message.delivered', [frame.message]));
      }
    },
  });

  function hear(phone: SocketEvents, frame: PhoneFrame): void {
    if (frame.type === 'auth') phones.set(phone, frame.token);
    const caller = holderOf(phone);
    if (!caller) close(phone, CLOSE_SIGNED_OUT);
    else if (frame.type === 'message.send') send(phone, storeMessage({ ...context(), caller }, frame));
    else send(phone, { type: frame.type === 'auth' ? 'ready' : 'pong' });
  }

  return {
    context,
    open(phone: SocketEvents): Socket {
      phones.set(phone, '');
      queueMicrotask(phone.onOpen);
      return {
        send: (text) => phones.has(phone) && hear(phone, JSON.parse(text) as PhoneFrame),
        close: () => close(phone, CLOSE_NORMAL),
      };
    },
    closeSignedOut(): void {
      for (const [phone, token] of phones) if (token && !holderOf(phone)) close(phone, CLOSE_SIGNED_OUT);
    },
  };
}
