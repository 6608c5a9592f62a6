import { setImmediate } from 'node:timers/promises';
import { createRanking } from '@brassard/domain/network/ranking';
import type { Db } from '../../database/connect';
import { tellChanged } from '../../sync/events';
import { databaseNow, readInPages, selectAttending } from '../people/queries';
import {
  candidateColumns,
  saveShortlists,
  selectExclusions,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

const LISTS_IN_A_WRITE = 200;
const VIEWERS_AT_A_TIME = 500;

type Attendee = Viewer & { discoverable: boolean; cutoff: number | null };
type Shortlister = (viewer: Attendee, excludedCount?: number) => Shortlist;

async function readEveryone(db: Db) {
  const computedAt = await databaseNow(db);
  const everyone = await readInPages<Attendee>(() =>
    selectAttending(db).select(
      candidateColumns(db),
      'profileSavedAt',
      'discoverable',
      db('shortlists')
        .where({ delegateId: db.ref('id') })
        .select('cutoff')
        .as('cutoff'),
    ),
  );
  const bestFor = createRanking(everyone.filter(({ discoverable }) => discoverable));

  function shortlistFor(viewer: Attendee, excludedCount = 0): Shortlist {
    const length = shortlistLength(excludedCount);
    return toShortlist(viewer, bestFor(viewer, length), { length, computedAt });
  }
  return { everyone, shortlistFor };
}

/** Gives way after each delegate, so a request never waits behind more than one list. */
async function renewShortlists(db: Db, viewers: Attendee[], shortlistFor: Shortlister): Promise<void> {
  for (let start = 0; start < viewers.length; start += LISTS_IN_A_WRITE) {
    const batch = viewers.slice(start, start + LISTS_IN_A_WRITE);
    const counts = await selectExclusions(db)
      .whereIn(
        'delegateId',
        batch.map(({ id }) => id),
      )
      .groupBy('delegateId')
      .select<{ delegateId: string; count: number }[]>('delegateId', db.raw('count(*)'));
    const excluded = new Map(counts.map(({ delegateId, count }) => [delegateId, count]));
    const shortlists: Shortlist[] = [];
    for (const viewer of batch) {
      shortlists.push(shortlistFor(viewer, excluded.get(viewer.id)));
      await setImmediate();
    }
    await saveShortlists(db, shortlists);
  }
}

export async function matchEveryone(db: Db): Promise<void> {
  const { everyone, shortlistFor } = await readEveryone(db);
  await renewShortlists(db, everyone, shortlistFor);
}

/**
 * Renews the shortlists of all who have saved a profile, and tells everyone on whose own they now belong.
 * One job takes all that wait, so a rush of sign-ins reads the profiles once and not once each.
 */
export async function matchSavedProfiles(db: Db): Promise<void> {
  const waiting = await db('savedProfiles')
    .whereIn('id', db('savedProfiles').select('id').forUpdate().skipLocked())
    .delete<{ delegateId: string }[]>(['delegateId']);
  if (waiting.length === 0) return;

  const { everyone, shortlistFor } = await readEveryone(db);
  const ids = new Set(waiting.map(({ delegateId }) => delegateId));
  const saved = everyone.filter(({ id }) => ids.has(id));
  await renewShortlists(db, saved, shortlistFor);

  const bestNewcomerFor = createRanking(saved.filter(({ discoverable }) => discoverable));
  const isReached = (viewer: Attendee) =>
    viewer.cutoff !== null && (bestNewcomerFor(viewer, 1)[0]?.rank ?? -1) >= viewer.cutoff;
  const reached: Attendee[] = [];
  for (let start = 0; start < everyone.length; start += VIEWERS_AT_A_TIME) {
    reached.push(...everyone.slice(start, start + VIEWERS_AT_A_TIME).filter(isReached));
    await setImmediate();
  }
  await tellChanged(
    db,
    reached.map(({ id }) => id),
    'matches',
  );
}
