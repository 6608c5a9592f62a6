import { withFrame } from '@brassard/domain/network/chats';
import type { MessageChangeFrame, NewMessageFrame } from '@brassard/domain/network/frames';
import type { Account } from '../../account';
import { chatsDocument } from './documents';

type News = NewMessageFrame | MessageChangeFrame;

const NEWS: News['type'][] = ['message.new', 'message.delivered', 'message.read', 'message.deleted'];

/** Writes what the socket brings into the saved chats. Frames that come during one save share the next. */
export function followChats({ link, cache, services }: Account): () => void {
  const waiting: News[] = [];
  let isSaving = false;

  async function save(): Promise<void> {
    while (waiting.length > 0) {
      const frames = waiting.splice(0);
      await cache
        .update(chatsDocument, (chats) => chats.map((chat) => frames.reduce(withFrame, chat)))
        .catch(services.crashes.report);
    }
    isSaving = false;
  }

  function hear(frame: News): void {
    waiting.push(frame);
    if (isSaving) return;
    isSaving = true;
    void save();
  }

  const subscriptions = NEWS.map((type) => link.on(type, hear));
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
