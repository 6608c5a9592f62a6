import type { Message, MessageDraft } from './schemas';

export type SendFrame = { type: 'message.send' } & MessageDraft;

/** The message is stored. */
export interface AckFrame {
  type: 'message.ack';
  id: string;
  message: Message;
}

export interface RefusedFrame {
  type: 'message.refused';
  id: string;
  code: 'invalid_message' | 'chat_not_allowed' | 'too_many_messages';
  /** In the sender's language. */
  reason: string;
}

/** Goes to the recipient, and to the sender's other phones. */
export interface NewMessageFrame {
  type: 'message.new';
  message: Message;
}

/** Something happened to one message. */
export interface MessageChangeFrame {
  type: 'message.delivered' | 'message.read' | 'message.deleted';
  id: string;
  threadId: string;
  at: string;
}

export type ChatFrame = AckFrame | RefusedFrame | NewMessageFrame | MessageChangeFrame;
