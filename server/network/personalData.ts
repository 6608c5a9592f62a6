import { groupBy } from '@brassard/domain/groupBy';
import type { Caller } from '../auth/tokens';
import type { Db } from '../database/connect';
import { selectMessages } from './chat/messages';
import { readThreads } from './chat/threads';
import { readConnections } from './connections/queries';
import { readMeetings } from './meetings/queries';
import { readAvoidances } from './people/avoidances';

/** Other people appear in it exactly as they do in the app. */
export async function exportNetworkData(db: Db, caller: Caller, now: number) {
  const threads = await readThreads(db, caller.id);
  const messages = await selectMessages(db)
    .whereIn(
      'threadId',
      threads.map(({ id }) => id),
    )
    .orderBy('position');
  const byThread = groupBy(messages, ({ threadId }) => threadId);
  return {
    connections: await readConnections(db, caller.id, now),
    chats: threads.map(({ id, person }) => ({ person, messages: byThread.get(id) ?? [] })),
    meetings: await readMeetings(db, caller.id),
    hiddenAndBlocked: await readAvoidances(db, caller.id),
    reports: await db('reports')
      .where({ reporterId: caller.registrantId })
      .select('reason', 'note', 'createdAt'),
  };
}
