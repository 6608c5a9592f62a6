import type { Profile } from '../account/schemas';
import type { GoalPairing, MatchGrounds } from './schemas';

export type Aims = Pick<Profile, 'role' | 'goals'>;
export type MatchProfile = Aims & Pick<Profile, 'interests'>;

const INTEREST_POINTS = 60;
const GOAL_POINTS = 25;
export const ROLE_POINTS = 15;
export const MAX_AIM_POINTS = GOAL_POINTS + ROLE_POINTS;
export const MAX_SCORE = INTEREST_POINTS + MAX_AIM_POINTS;

function goalPairing(viewer: Aims, other: Aims): GoalPairing | null {
  if (viewer.goals.includes('partner') && other.goals.includes('partner')) return 'partners';
  if (viewer.goals.includes('procure') && other.role === 'industry') return 'youProcure';
  if (other.goals.includes('procure') && viewer.role === 'industry') return 'theyProcure';
  if (viewer.goals.includes('recruit') && other.role === 'student') return 'youRecruit';
  if (other.goals.includes('recruit') && viewer.role === 'student') return 'theyRecruit';
  return null;
}

/** The part of a score that does not come from interests. The goal bonus counts once, in either direction. */
export const aimPoints = (viewer: Aims, other: Aims): number =>
  (goalPairing(viewer, other) ? GOAL_POINTS : 0) + ROLE_POINTS * (viewer.role === other.role ? 0.5 : 1);

/** Halves round up. */
export const totalScore = (shared: number, union: number, forAims: number): number =>
  Math.floor((INTEREST_POINTS * shared) / (union || 1) + forAims + 0.5);

export function matchGrounds(viewer: MatchProfile, other: MatchProfile): MatchGrounds {
  const theirs = new Set(other.interests);
  const sharedInterests = viewer.interests.filter((trackId) => theirs.has(trackId));
  const union = viewer.interests.length + theirs.size - sharedInterests.length;
  return {
    score: totalScore(sharedInterests.length, union, aimPoints(viewer, other)),
    sharedInterests,
    goalPairing: goalPairing(viewer, other),
    rolesDiffer: viewer.role !== other.role,
  };
}
