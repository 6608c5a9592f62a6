import type { Profile } from '../account/schemas';
import type { Person } from './schemas';

/** Where another delegate stands towards the viewer. */
export interface Standing {
  discoverable: boolean;
  /** They have approached or accepted the viewer. */
  introduced: boolean;
  /** They have blocked the viewer, or their registration is withdrawn. */
  outOfReach: boolean;
}

/** What two delegates have between them, from the viewer's side. */
export interface Ties extends Standing {
  connected: boolean;
  blockedByViewer: boolean;
  isRep: boolean;
  viewerIsRep: boolean;
  meetingAccepted: boolean;
}

const showsProfile = ({ discoverable, outOfReach }: Standing): boolean => discoverable && !outOfReach;

/** Anyone else answers as if they did not exist. */
const showsName = (standing: Standing): boolean => showsProfile(standing) || standing.introduced;

/** The one place where a profile is cut down to what a viewer may see. */
export function personAsSeen(other: Profile & Standing & { id: string }): Person {
  const { id, name, organisation, country, role, interests, goals, bio } = other;
  if (!showsName(other)) return { id, name: null, organisation: '', profile: null };
  const profile = showsProfile(other) ? { country, role, interests, goals, bio } : null;
  return { id, name, organisation, profile };
}

const inTouch = (ties: Ties) => !ties.outOfReach && !ties.blockedByViewer;

export const mayConnect = (ties: Ties): boolean => inTouch(ties) && showsName(ties);

export const mayInvite = (ties: Ties): boolean => inTouch(ties) && (ties.connected || ties.isRep);

export const mayChat = (ties: Ties): boolean =>
  inTouch(ties) && (ties.connected || (ties.meetingAccepted && (ties.isRep || ties.viewerIsRep)));
