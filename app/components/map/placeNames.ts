import type { Place, Service } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import type { Tone } from '~/theme';
import type { IconName } from '../Icon';

export const levelName = (t: TFunction, level: number): string =>
  level === 0 ? t('map.level.ground') : t('map.level.numbered', { level });

/** A name that only says what the service is, is translated. Any other stays as the venue's signs have it. */
export function placeName(t: TFunction, { kind, name, service }: Place): string {
  if (kind === 'booth') return t('map.booth', { code: name });
  if (!service) return name;
  const plainNames = [`map.services.${service}`, 'map.mainEntrance'] as const;
  const plain = plainNames.find((key) => t(key, { lng: 'en' }) === name);
  return plain ? t(plain) : name;
}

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
