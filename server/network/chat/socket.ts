import { randomUUID } from 'node:crypto';
import { idSchema } from '@brassard/domain/fields';
import type { ChatFrame, RefusedFrame } from '@brassard/domain/network/frames';
import { messageDraftSchema, type Message } from '@brassard/domain/network/schemas';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { readDelegate } from '../../account/queries';
import { translator } from '../../locales';
import type { BusEvents } from '../../sync/events';
import type { Phone } from '../../sync/phones';
import { whenReceived } from './whenReceived';
import { markDelivered, selectMessages } from './messages';
import { storeMessage } from './storeMessage';

const namedSchema = z.object({ id: idSchema });

const labels = new WeakMap<Phone, string>();

function labelOf(phone: Phone): string {
  const label = labels.get(phone) ?? randomUUID();
  labels.set(phone, label);
  return label;
}

export const chatSocket: FastifyPluginAsyncZod = async ({ db, clock, sockets, bus, changeLog, log }) => {
  const logFailure = (err: Error) => log.error({ err }, 'a message could not be passed on');

  async function refuse(phone: Phone, id: string, code: RefusedFrame['code']): Promise<void> {
    const { language } = await readDelegate(db, phone.caller.id);
    const reason = translator(language)(`network.errors.${code}`);
    phone.send<ChatFrame>({ type: 'message.refused', id, code, reason });
  }

  sockets.onFrame('message.send', async (frame, phone) => {
    const { id } = namedSchema.parse(frame);
    const draft = messageDraftSchema.safeParse(frame).data;
    const outcome = draft
      ? await storeMessage(db, phone.caller.id, draft, clock.now(), labelOf(phone))
      : 'invalid_message';
    if (typeof outcome === 'string') await refuse(phone, id, outcome);
    else phone.send<ChatFrame>({ type: 'message.ack', id, message: outcome });
  });

  function handOver(message: Message, phone: Phone): void {
    phone.send<ChatFrame>({ type: 'message.new', message });
    const { threadId, position, senderId } = message;
    if (phone.caller.id === senderId) return;
    const receipt = { recipientId: phone.caller.id, threadId, position };
    whenReceived(phone.socket, threadId, () => markDelivered(db, receipt, clock.now()).catch(logFailure));
  }

  async function relay({ memberIds, position, message, origin }: BusEvents['messageStored']): Promise<void> {
    const phones = memberIds.flatMap(sockets.of).filter((phone) => labels.get(phone) !== origin);
    if (phones.length === 0) return;
    const [whole] = message.body
      ? [{ ...message, position }]
      : await selectMessages(db).where({ id: message.id });
    if (whole) for (const phone of phones) handOver(whole, phone);
  }

  // A long message has to be read first, and the short one after it must not overtake it.
  let relayed = Promise.resolve();
  bus.on('messageStored', (event) => {
    changeLog.note(event.memberIds, ['threads']);
    relayed = relayed.then(() => relay(event)).catch(logFailure);
  });
  bus.on('frame', ({ delegateIds, frame }) => {
    if (frame.type.startsWith('message.')) changeLog.note(delegateIds, ['threads']);
  });
};
