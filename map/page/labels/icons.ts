import type { Service } from '@brassard/domain/venue/plan';
import {
  mdiArrowDownBold,
  mdiArrowUpBold,
  mdiBadgeAccountHorizontal,
  mdiBookmark,
  mdiElevatorPassenger,
  mdiHandsPray,
  mdiHanger,
  mdiHeartPulse,
  mdiHumanMaleFemale,
  mdiInformationVariant,
  mdiLocationEnter,
  mdiSilverwareForkKnife,
  mdiSofa,
  mdiStairs,
  mdiStar,
  mdiWalk,
} from '@mdi/js';

export type IconName = Service | 'saved' | 'starred' | 'start' | 'up' | 'down';

const PATHS: Record<IconName, string> = {
  entrance: mdiLocationEnter,
  registration: mdiBadgeAccountHorizontal,
  information: mdiInformationVariant,
  toilets: mdiHumanMaleFemale,
  food: mdiSilverwareForkKnife,
  firstAid: mdiHeartPulse,
  prayer: mdiHandsPray,
  cloakroom: mdiHanger,
  lounge: mdiSofa,
  stairs: mdiStairs,
  lift: mdiElevatorPassenger,
  saved: mdiBookmark,
  starred: mdiStar,
  start: mdiWalk,
  up: mdiArrowUpBold,
  down: mdiArrowDownBold,
};

const SVG = 'http://www.w3.org/2000/svg';

export function icon(name: IconName): SVGElement {
  const picture = document.createElementNS(SVG, 'svg');
  picture.setAttribute('viewBox', '0 0 24 24');
  picture.appendChild(document.createElementNS(SVG, 'path')).setAttribute('d', PATHS[name]);
  return picture;
}
