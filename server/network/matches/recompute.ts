import { setImmediate } from 'node:timers/promises';
import { createRanking, LIKE_MINDED_RANK, type Candidate } from '@brassard/domain/network/ranking';
import type { Db } from '../../database/connect';
import { tellChanged } from '../../sync/events';
import { databaseNow, selectAttending } from '../people/queries';
import {
  CANDIDATE_COLUMNS,
  EXCLUSIONS,
  saveShortlists,
  selectCandidates,
  sharesAnInterest,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

const LISTS_IN_A_WRITE = 200;
const VIEWERS_AT_A_TIME = 500;

type ListOwner = Candidate & Pick<Shortlist, 'cutoff'>;

/** Gives way after each delegate, so another chore never waits behind more than one list. */
export async function matchEveryone(_: null, db: Db): Promise<void> {
  const computedAt = await databaseNow(db);
  const viewers = await selectAttending(db).select<(Viewer & { discoverable: boolean })[]>(
    db.raw(CANDIDATE_COLUMNS),
    'profileSavedAt',
    'discoverable',
  );
  await setImmediate();
  const bestFor = createRanking(viewers.filter(({ discoverable }) => discoverable));

  for (let start = 0; start < viewers.length; start += LISTS_IN_A_WRITE) {
    const batch = viewers.slice(start, start + LISTS_IN_A_WRITE);
    const counts = await db
      .fromRaw(EXCLUSIONS)
      .whereIn(
        'delegateId',
        batch.map(({ id }) => id),
      )
      .groupBy('delegateId')
      .select<{ delegateId: string; count: number }[]>('delegateId', db.raw('count(*)'));
    const excluded = new Map(counts.map(({ delegateId, count }) => [delegateId, count]));
    const shortlists: Shortlist[] = [];
    for (const viewer of batch) {
      const length = shortlistLength(excluded.get(viewer.id) ?? 0);
      shortlists.push(toShortlist(viewer, bestFor(viewer, length), { length, computedAt }));
      await setImmediate();
    }
    await saveShortlists(db, shortlists);
  }
}

/**
 * Tells everyone on whose shortlist a saved profile now belongs. Their lists, and that of the profile's owner, are
 * renewed when next read. One job takes all that wait, so a rush of sign-ins reads the profiles once.
 */
export async function matchSavedProfiles(db: Db): Promise<void> {
  const waiting = await db('savedProfiles')
    .whereIn('id', db('savedProfiles').select('id').forUpdate().skipLocked())
    .delete<{ delegateId: string }[]>(['delegateId']);
  if (waiting.length === 0) return;

  const newcomers = await selectCandidates(db).whereRaw('id = any(?)', [
    waiting.map(({ delegateId }) => delegateId),
  ]);
  if (newcomers.length === 0) return;

  const viewers = await selectAttending(db)
    .join('shortlists', 'delegateId', 'id')
    .whereRaw('(? or cutoff < ?)', [sharesAnInterest(db, newcomers), LIKE_MINDED_RANK])
    .select<ListOwner[]>(db.raw(CANDIDATE_COLUMNS), 'cutoff');
  const bestNewcomerFor = createRanking(newcomers);
  const isReached = (viewer: ListOwner) => (bestNewcomerFor(viewer, 1)[0]?.rank ?? -1) >= viewer.cutoff;
  const reached: ListOwner[] = [];
  for (let start = 0; start < viewers.length; start += VIEWERS_AT_A_TIME) {
    reached.push(...viewers.slice(start, start + VIEWERS_AT_A_TIME).filter(isReached));
    await setImmediate();
  }
  await tellChanged(
    db,
    reached.map(({ id }) => id),
    'matches',
  );
}
