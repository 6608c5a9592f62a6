import type { InboxItem, SessionSlot } from '../inbox/schemas';
import { toMillis } from '../time/clock';

export interface SessionChange {
  sessionId: string;
  title: string;
  before: SessionSlot;
  after: SessionSlot;
}

type Difference = 'cancelled' | 'restored' | 'time' | 'room';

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

/** By session: from the slot that the delegate last saw to the latest. The inbox lists the newest first. */
export function unseenChanges(inbox: readonly InboxItem[]): Map<string, SessionChange> {
  const changes = new Map<string, SessionChange>();
  for (const { notice, seenAt } of inbox) {
    if (seenAt || notice.kind !== 'sessionChanged') continue;
    changes.set(notice.sessionId, { ...(changes.get(notice.sessionId) ?? notice), before: notice.before });
  }
  return changes;
}
