import { differences, type SessionChange } from '@brassard/domain/agenda/changes';
import type { Db } from '../database/connect';
import { deliverNotices, type Delivery } from '../inbox/deliver';

/** Tells those who starred a session that it moved, changed room or was cancelled. Other changes pass in silence. */
export async function announceSessionChanges(db: Db, changes: SessionChange[], now: number): Promise<void> {
  const notable = changes.filter((change) => differences(change).length > 0);
  if (notable.length === 0) return;

  const { rows } = await db.raw<{ rows: { sessionId: string; delegateIds: string[] }[] }>(
    `select "sessionId", json_agg("delegateId") as "delegateIds"
     from "agendaItems" where "sessionId" = any(?) group by "sessionId"`,
    [notable.map(({ sessionId }) => sessionId)],
  );
  const starredBy = new Map(rows.map(({ sessionId, delegateIds }) => [sessionId, delegateIds]));
  const deliveries = notable.flatMap(({ sessionId, title, before, after }): Delivery[] => {
    const delegateIds = starredBy.get(sessionId);
    return delegateIds
      ? [{ delegateIds, notice: { kind: 'sessionChanged', sessionId, title, before, after } }]
      : [];
  });
  await deliverNotices(db, deliveries, now);
}
