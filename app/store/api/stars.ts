import type { AgendaItem } from '@brassard/domain/agenda/schemas';
import { wholeDocument } from '../documents';
import { effect, type WriteKind } from '../writes';

export const starsDocument = wholeDocument<AgendaItem[]>('agenda', '/agenda');

/** The title names the write while it waits to be sent. */
type Payload<Field extends keyof AgendaItem> = Pick<AgendaItem, 'sessionId' | Field> & { title: string };

const records = ({ sessionId }: { sessionId: string }) => [`star ${sessionId}`];

// Stars of different sessions are sent side by side, so each applies its own change and not the answer's whole list.
export const addStar: WriteKind<Payload<'delegateId' | 'addedAt'>> = {
  kind: 'agenda.star',
  records,
  send: ({ sessionId }, { client }) => client.put(`/agenda/${sessionId}`),
  effects: ({ delegateId, sessionId, addedAt }) => [
    effect(starsDocument, (stars) =>
      stars.some((star) => star.sessionId === sessionId)
        ? stars
        : [...stars, { delegateId, sessionId, addedAt, keptClashes: [] }],
    ),
  ],
  describe: ({ title }, t) => t('agenda.writes.star', { title }),
};

export const removeStar: WriteKind<Payload<never>> = {
  kind: 'agenda.unstar',
  records,
  send: ({ sessionId }, { client }) => client.delete(`/agenda/${sessionId}`),
  effects: ({ sessionId }) => [
    effect(starsDocument, (stars) => stars.filter((star) => star.sessionId !== sessionId)),
  ],
  describe: ({ title }, t) => t('agenda.writes.unstar', { title }),
};

export const keepClashes: WriteKind<Payload<'keptClashes'>> = {
  kind: 'agenda.keepClashes',
  records,
  send: ({ sessionId, keptClashes }, { client }) => client.patch(`/agenda/${sessionId}`, { keptClashes }),
  effects: ({ sessionId, keptClashes }) => [
    effect(starsDocument, (stars) =>
      stars.map((star) => (star.sessionId === sessionId ? { ...star, keptClashes } : star)),
    ),
  ],
  describe: ({ title }, t) => t('agenda.writes.keep', { title }),
};
