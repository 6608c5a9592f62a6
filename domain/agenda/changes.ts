import type { InboxItem, SessionSlot } from '../inbox/schemas';
import { toMillis } from '../time/clock';

export interface SessionChange {
  sessionId: string;
  title: string;
  before: SessionSlot;
  after: SessionSlot;
}

export type Difference = 'cancelled' | 'restored' | 'time' | 'room';

/** What a delegate who planned on `before` needs to hear. */
export function differences({ before, after }: Pick<SessionChange, 'before' | 'after'>): Difference[] {
  if (after.cancelled) return before.cancelled ? [] : ['cancelled'];
  const found: Difference[] = before.cancelled ? ['restored'] : [];
  if (toMillis(before.start) !== toMillis(after.start) || toMillis(before.end) !== toMillis(after.end)) {
    found.push('time');
  }
  if (before.stageName !== after.stageName) found.push('room');
  return found;
}

export interface UnseenChange extends SessionChange {
  inboxItemIds: string[];
}

/** By session: from the slot that the delegate last saw to the latest. The inbox lists the newest first. */
export function unseenChanges(inbox: readonly InboxItem[]): Map<string, UnseenChange> {
  const changes = new Map<string, UnseenChange>();
  for (const { id, notice, seenAt } of inbox) {
    if (seenAt || notice.kind !== 'sessionChanged') continue;
    const { sessionId, title, after, inboxItemIds } = changes.get(notice.sessionId) ?? {
      ...notice,
      inboxItemIds: [],
    };
    changes.set(sessionId, {
      sessionId,
      title,
      before: notice.before,
      after,
      inboxItemIds: [...inboxItemIds, id],
    });
  }
  return changes;
}
