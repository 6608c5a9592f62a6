import { setImmediate } from 'node:timers/promises';
import { createRanking, rankOf } from '@brassard/domain/network/ranking';
import type { Db } from '../../database/connect';
import { tellChanged } from '../../sync/events';
import { databaseNow, selectAttending } from '../people/queries';
import {
  CANDIDATE_COLUMNS,
  saveShortlists,
  selectExclusions,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

const LISTS_IN_A_WRITE = 200;

type Attendee = Viewer & { discoverable: boolean; cutoff: number | null; excludedCount: number | null };

async function readEveryone(db: Db) {
  const computedAt = await databaseNow(db);
  const counts = selectExclusions(db).select('delegateId').count('* as excludedCount').groupBy('delegateId');
  const everyone = await selectAttending(db)
    .leftJoin('shortlists', 'shortlists.delegateId', 'id')
    .leftJoin(counts.as('counts'), 'counts.delegateId', 'id')
    .select<Attendee[]>(...CANDIDATE_COLUMNS, 'profileSavedAt', 'discoverable', 'cutoff', 'excludedCount');
  const bestFor = createRanking(everyone.filter(({ discoverable }) => discoverable));

  function shortlistFor(viewer: Attendee): Shortlist {
    const length = shortlistLength(viewer.excludedCount ?? 0);
    return toShortlist(viewer, bestFor(viewer, length), { length, computedAt });
  }
  return { everyone, shortlistFor };
}

/** Gives way after each delegate, so a request never waits behind more than one list. */
export async function matchEveryone(db: Db): Promise<void> {
  const { everyone, shortlistFor } = await readEveryone(db);
  const unsaved: Shortlist[] = [];
  for (const viewer of everyone) {
    unsaved.push(shortlistFor(viewer));
    await (unsaved.length < LISTS_IN_A_WRITE ? setImmediate() : saveShortlists(db, unsaved.splice(0)));
  }
  await saveShortlists(db, unsaved);
}

/** Renews one delegate's shortlist, and tells everyone whose own they now belong on. */
export async function matchProfile(db: Db, delegateId: string): Promise<void> {
  const { everyone, shortlistFor } = await readEveryone(db);
  const saved = everyone.find(({ id }) => id === delegateId);
  if (!saved) return;
  await saveShortlists(db, [shortlistFor(saved)]);
  if (!saved.discoverable) return;

  const reached = everyone.filter(
    (viewer) => viewer !== saved && viewer.cutoff !== null && rankOf(viewer, saved) >= viewer.cutoff,
  );
  await tellChanged(
    db,
    reached.map(({ id }) => id),
    'matches',
  );
}
