import { lengthToCatchUp, type Chat } from '@brassard/domain/network/chats';
import type {
  Avoidance,
  Connection,
  Match,
  Meeting,
  Message,
  Thread,
} from '@brassard/domain/network/schemas';
import type { Client } from '../../client';
import { wholeDocument, type SavedDocument } from '../../documents';

export const matchesDocument = wholeDocument<Match[]>('matches', '/matches');
export const avoidedDocument = wholeDocument<Avoidance[]>('avoided', '/avoided');
export const connectionsDocument = wholeDocument<Connection[]>('connections', '/connections');

/** A meeting is `unsent` while its request waits in the outbox. */
export type HeldMeeting = Meeting & { unsent?: boolean };
export const meetingsDocument = wholeDocument<HeldMeeting[]>('meetings', '/meetings');

export const fetchMessages = (client: Client, threadId: string, query: { before?: number; limit?: number }) =>
  client.get<Message[]>(`/threads/${threadId}/messages`, { query });

async function catchUp(client: Client, thread: Thread, held: Chat | undefined): Promise<Chat> {
  const { id, person, open, revision } = thread;
  const messages =
    revision === (held?.revision ?? 0)
      ? (held?.messages ?? [])
      : await fetchMessages(client, id, { limit: lengthToCatchUp(thread, held) });
  return { id, person, open, revision, messages };
}

/** Every thread with its latest messages. Only the threads whose revision has moved are fetched again. */
export const chatsDocument: SavedDocument<Chat[]> = {
  name: 'threads',
  async fetch(client, saved) {
    const headers = { 'if-none-match': saved?.etag };
    const reply = await client.send<Thread[]>({ method: 'GET', path: '/threads', headers });
    if (reply.status === 304 && saved) return saved;
    const held = new Map(saved?.data.map((chat) => [chat.id, chat]));
    const data = await Promise.all(reply.body.map((thread) => catchUp(client, thread, held.get(thread.id))));
    return { data, etag: reply.headers.etag };
  },
};

/** Writes that concern one person are sent in order, since each may depend on the one before. */
export const personRecord = (id: string): string => `person/${id}`;
