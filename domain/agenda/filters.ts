import type { Session } from './schemas';

/** An empty list lets every track, or every stage, through. */
export interface SessionFilters {
  trackIds: string[];
  stageIds: string[];
  cmeOnly: boolean;
}

export const NO_FILTERS: SessionFilters = { trackIds: [], stageIds: [], cmeOnly: false };

export const hasFilters = ({ trackIds, stageIds, cmeOnly }: SessionFilters): boolean =>
  trackIds.length > 0 || stageIds.length > 0 || cmeOnly;

export function filterSessions(sessions: readonly Session[], filters: SessionFilters): readonly Session[] {
  if (!hasFilters(filters)) return sessions;
  const tracks = new Set<string | null>(filters.trackIds);
  const stages = new Set<string | null>(filters.stageIds);
  return sessions.filter(
    ({ trackId, stageId, cmeHours }) =>
      (tracks.size === 0 || tracks.has(trackId)) &&
      (stages.size === 0 || stages.has(stageId)) &&
      (!filters.cmeOnly || cmeHours > 0),
  );
}
