import type { Notice } from '@brassard/domain/inbox/schemas';
import { toIso } from '@brassard/domain/time/clock';
import type { Db } from '../database/connect';
import { tellChanged } from '../sync/events';

export interface Delivery {
  delegateIds: string[];
  notice: Notice;
  /** The person whom the notice names, if any. */
  aboutDelegateId?: string;
}

/** Puts notices into inboxes. Call it in the transaction that causes them. */
export async function deliverNotices(db: Db, deliveries: Delivery[], now: number): Promise<void> {
  const recipients = [...new Set(deliveries.flatMap(({ delegateIds }) => delegateIds))];
  if (recipients.length === 0) return;
  await db.raw(
    `insert into "inboxItems" ("delegateId", "aboutDelegateId", notice, "createdAt")
     select unnest("delegateIds"), "aboutDelegateId", notice, ?
     from jsonb_to_recordset(?) as delivery("delegateIds" uuid[], "aboutDelegateId" uuid, notice jsonb)`,
    [toIso(now), JSON.stringify(deliveries)],
  );
  await tellChanged(db, recipients, 'inbox');
}
