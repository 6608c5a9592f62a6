import { mayChat } from '@brassard/domain/network/privacy';
import { messageSchema, type Message, type Thread } from '@brassard/domain/network/schemas';
import { columnsOf, ownRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { notFound } from '../../refusal';
import { tellChanged } from '../../sync/events';
import { readCounterpart, withPeople } from '../people/queries';

type ThreadRow = Omit<Thread, 'person' | 'lastMessage'>;

export const ownThreads = (db: Db, delegateId: string) =>
  db('threads').whereRaw('? in ("firstId", "secondId")', [delegateId]);

export async function checkMember(db: Db, delegateId: string, threadId: string): Promise<void> {
  if (!(await ownThreads(db, delegateId).where({ id: threadId }).first('id'))) throw notFound();
}

const selectThreads = ownRows<ThreadRow>(`
  select id, open, revision, "lastMessageAt", json_build_array("firstId", "secondId") as "memberIds",
    (select count(*) from messages where "lastPosition" > 0
       and "threadId" = threads.id and "readAt" is null and not deleted and "senderId" <> asked.id) as "unreadCount"
  from threads where asked.id in ("firstId", "secondId") order by "lastMessageAt" desc nulls last, id`);

const selectLatestMessages = ownRows<Message>(`
  select latest.* from threads, lateral (
    select ${columnsOf(messageSchema)} from messages
    where "threadId" = threads.id and position = "lastPosition" limit 1
  ) as latest
  where asked.id in ("firstId", "secondId")`);

export async function readThreads(db: Db, viewerId: string): Promise<Thread[]> {
  const rows = await selectThreads(db, viewerId);
  if (rows.length === 0) return [];
  const latest = await selectLatestMessages(db, viewerId);
  const latestByThread = new Map(latest.map((message) => [message.threadId, message]));
  return withPeople(
    db,
    viewerId,
    rows.map((row) => ({ lastMessage: latestByThread.get(row.id) ?? null, ...row })),
    ({ memberIds }) => memberIds.find((id) => id !== viewerId) ?? viewerId,
  );
}

/** Opens or closes the pair's thread. Call it, under the pair's lock, after any change between the two. */
export async function settleThread(trx: Db, oneId: string, otherId: string): Promise<void> {
  const [firstId, secondId] = oneId < otherId ? [oneId, otherId] : [otherId, oneId];
  const { wasOpen, eitherWithdrawn } = await trx.first<{ wasOpen: boolean; eitherWithdrawn: boolean }>(
    trx.raw(
      `exists (select from threads where ("firstId", "secondId") = (:firstId, :secondId) and open) as "wasOpen",
       exists (select from delegates join registrants on registrants.id = "registrantId"
         where delegates.id in (:firstId, :secondId) and "withdrawnAt" is not null) as "eitherWithdrawn"`,
      { firstId, secondId },
    ),
  );
  const open = !eitherWithdrawn && mayChat(await readCounterpart(trx, oneId, otherId));
  if (open === wasOpen) return;
  await trx('threads').insert({ firstId, secondId, open }).onConflict(['firstId', 'secondId']).merge();
  await tellChanged(trx, [oneId, otherId], 'threads');
}
