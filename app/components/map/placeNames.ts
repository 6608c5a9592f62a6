import type { Place, Service } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import type { Tone } from '~/theme';
import type { IconName } from '../Icon';

export const levelName = (t: TFunction, level: number): string =>
  level === 0 ? t('map.level.ground') : t('map.level.numbered', { level });

export const placeName = (t: TFunction, { kind, name }: Pick<Place, 'kind' | 'name'>): string =>
  kind === 'booth' ? t('map.booth', { code: name }) : name;

/** First aid has a pulse, since a cross is a protected emblem. */
export const PLACE_LOOKS: Record<Service | Place['kind'], { icon: IconName; tone: Tone }> = {
  hall: { icon: 'door-open', tone: 'navy' },
  booth: { icon: 'storefront-outline', tone: 'plum' },
  service: { icon: 'map-marker', tone: 'navy' },
  entrance: { icon: 'location-enter', tone: 'plum' },
  registration: { icon: 'badge-account-horizontal', tone: 'plum' },
  information: { icon: 'information-variant', tone: 'navy' },
  toilets: { icon: 'human-male-female', tone: 'navy' },
  food: { icon: 'silverware-fork-knife', tone: 'amber' },
  firstAid: { icon: 'heart-pulse', tone: 'green' },
  prayer: { icon: 'hands-pray', tone: 'navy' },
  cloakroom: { icon: 'hanger', tone: 'navy' },
  lounge: { icon: 'sofa', tone: 'navy' },
  stairs: { icon: 'stairs', tone: 'muted' },
  lift: { icon: 'elevator-passenger', tone: 'muted' },
};

export const lookOf = ({ service, kind }: Place) => PLACE_LOOKS[service ?? kind];
