import { unseenChanges, type SessionChange } from '@brassard/domain/agenda/changes';
import type { InboxItem } from '@brassard/domain/inbox/schemas';
import { toIso } from '@brassard/domain/time/clock';
import memoizeOne from 'memoize-one';
import { useCallback } from 'react';
import type { Area } from '../account';
import { useServices } from '../context';
import { wholeDocument } from '../documents';
import { useDocument, useSelection, useWrite } from '../hooks';
import { effect, type WriteKind } from '../writes';

export const inboxDocument = wholeDocument<InboxItem[]>('inbox', '/inbox');

export const markSeen: WriteKind<{ ids: string[]; seenAt: string }> = {
  kind: 'inbox.markSeen',
  records: () => ['inbox'],
  send: ({ ids }, { client }) => client.post('/inbox/seen', { ids }),
  effects: ({ ids, seenAt }) => [
    effect(inboxDocument, (items) =>
      items.map((item) => (!item.seenAt && ids.includes(item.id) ? { ...item, seenAt } : item)),
    ),
  ],
  describe: ({ ids }, t) => t('inbox.writes.seen', { count: ids.length }),
};

export const inboxArea: Area = { documents: [inboxDocument], writes: [markSeen] };

export const useInbox = () => useDocument(inboxDocument);

export function useMarkSeen() {
  const { clock } = useServices();
  const mark = useWrite(markSeen);
  return useCallback((ids: string[]) => mark({ ids, seenAt: toIso(clock.now()) }), [mark, clock]);
}

const changesIn = memoizeOne(unseenChanges);

export const useUnseenChange = (sessionId: string): SessionChange | undefined =>
  useSelection(inboxDocument, (items) => items && changesIn(items).get(sessionId));
