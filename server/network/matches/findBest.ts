import { createRanking, MATCHES_SHOWN, type Candidate } from '@brassard/domain/network/ranking';
import type { Db } from '../../database/connect';
import { readInPages, selectDiscoverable, sinceMargin } from '../people/queries';
import {
  candidateColumns,
  saveShortlists,
  selectExclusions,
  shortlistLength,
  toShortlist,
  type Shortlist,
  type Viewer,
} from './shortlists';

/** The viewer's matches as of now. Every profile is read only when their shortlist is missing or used up. */
export async function findBest(db: Db, viewer: Viewer, now: string) {
  const [saved, excludedIds] = await Promise.all([
    db<Shortlist>('shortlists').where({ delegateId: viewer.id }).first(),
    selectExclusions(db).where({ delegateId: viewer.id }).pluck<string[]>('otherId'),
  ]);
  const excluded = new Set(excludedIds);
  const length = shortlistLength(excludedIds.length);
  const selectCandidates = () => selectDiscoverable(db).select<Candidate[]>(candidateColumns(db));

  function choose(candidates: Candidate[], floor: number) {
    const best = createRanking(candidates)(viewer, length).filter(({ rank }) => rank >= floor);
    const eligible = best.map(({ candidate }) => candidate).filter(({ id }) => !excluded.has(id));
    return {
      shown: eligible.slice(0, MATCHES_SHOWN),
      shortlist: toShortlist(viewer, best, { length, floor, computedAt: now }),
    };
  }

  async function chooseFrom({ otherIds, cutoff, computedAt }: Shortlist) {
    const candidates = await selectCandidates().whereRaw('(id = any(?) or "profileSavedAt" > ?)', [
      otherIds,
      sinceMargin(computedAt),
    ]);
    const choice = choose(candidates, cutoff);
    return cutoff === 0 || choice.shown.length === MATCHES_SHOWN ? choice : undefined;
  }

  const usable = saved?.madeFor === viewer.profileSavedAt ? saved : undefined;
  const { shown, shortlist } =
    (usable && (await chooseFrom(usable))) ?? choose(await readInPages<Candidate>(selectCandidates), 0);

  // An unchanged list keeps its time, so that the reply keeps its ETag.
  if (usable?.cutoff === shortlist.cutoff && `${usable.otherIds}` === `${shortlist.otherIds}`) {
    return { shown, computedAt: usable.computedAt };
  }
  await saveShortlists(db, [shortlist]);
  return { shown, computedAt: now };
}
