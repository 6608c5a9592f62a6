import { otherAttendee } from '@brassard/domain/network/meetings';
import type { Avoidance } from '@brassard/domain/network/schemas';
import { ownRows } from '../../database/batchedRows';
import type { Db } from '../../database/connect';
import { publish, tellChanged } from '../../sync/events';
import { settleThread } from '../chat/threads';
import { changeConnection } from '../connections/changes';
import { readStandingRequest } from '../connections/queries';
import { PEOPLE_DOCUMENTS } from '../documents';
import { callOff } from '../meetings/changes';
import { selectOwnMeetings } from '../meetings/queries';
import { lockPair } from '../pairs';
import { withPeople } from './queries';

interface AvoidanceRow {
  delegateId: string;
  otherId: string;
  kind: Avoidance['kind'];
}

const selectAvoidances = ownRows<AvoidanceRow>(
  'select * from avoidances where "delegateId" = asked.id order by "otherId", kind',
);

/** Someone blocked stays listed even without a name, so that the block can always be lifted. */
export async function readAvoidances(db: Db, delegateId: string): Promise<Avoidance[]> {
  const rows = await selectAvoidances(db, delegateId);
  return (await withPeople(db, delegateId, rows, ({ otherId }) => otherId))
    .filter(({ kind, person }) => kind === 'blocked' || person.name)
    .map(({ kind, person }) => ({ kind, person }));
}

/** The other one sees nothing that could not have happened without a block. */
async function endEverything(trx: Db, { delegateId, otherId }: AvoidanceRow, now: number): Promise<void> {
  const connection = await readStandingRequest(trx, delegateId, otherId);
  if (connection) {
    const wasAsked = connection.toId === delegateId && connection.status !== 'accepted';
    await changeConnection(trx, connection, wasAsked ? 'declined' : 'cancelled', now);
  }
  for (const meeting of await selectOwnMeetings(trx, delegateId)) {
    if (otherAttendee(meeting, delegateId) === otherId) await callOff(trx, meeting, delegateId, now);
  }
}

async function announce(trx: Db, { delegateId, otherId, kind }: AvoidanceRow): Promise<void> {
  if (kind === 'hidden') return tellChanged(trx, [delegateId], 'avoided', 'matches');
  await settleThread(trx, delegateId, otherId);
  await tellChanged(trx, [delegateId], ...PEOPLE_DOCUMENTS);
  await publish(trx, 'changedQuietly', { delegateId: otherId, documents: PEOPLE_DOCUMENTS });
}

export async function avoid(trx: Db, row: AvoidanceRow, now: number): Promise<void> {
  await lockPair(trx, row.delegateId, row.otherId);
  await trx('avoidances').insert(row).onConflict().ignore();
  if (row.kind === 'blocked') await endEverything(trx, row, now);
  await announce(trx, row);
}

export async function stopAvoiding(trx: Db, row: AvoidanceRow): Promise<void> {
  await lockPair(trx, row.delegateId, row.otherId);
  if (await trx('avoidances').where(row).delete()) await announce(trx, row);
}
