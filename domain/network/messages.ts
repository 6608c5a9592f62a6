import type { MessageChangeFrame } from './frames';
import type { Message, MessageDraft } from './schemas';

export const newMessage = (
  draft: MessageDraft,
  senderId: string,
  sentAt: string,
): Omit<Message, 'position'> => ({
  ...draft,
  senderId,
  deleted: false,
  sentAt,
  deliveredAt: null,
  readAt: null,
});

/** A message only ever moves forward, so changes can arrive twice or in any order. */
export function changedMessage<Held extends Omit<Message, 'position'>>(
  message: Held,
  { type, at }: Pick<MessageChangeFrame, 'type' | 'at'>,
): Held {
  if (type === 'message.deleted') return { ...message, body: '', deleted: true };
  const readAt = message.readAt ?? (type === 'message.read' ? at : null);
  return { ...message, deliveredAt: message.deliveredAt ?? at, readAt };
}
