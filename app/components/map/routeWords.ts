import type { Route, RouteStep, Turn } from '@brassard/domain/venue/plan';
import type { TFunction } from 'i18next';
import type { IconName } from '../Icon';
import { levelName, PLACE_LOOKS, placeName } from './placeNames';

const TURN_ICONS: Record<Turn, IconName> = {
  start: 'walk',
  straight: 'arrow-up',
  left: 'arrow-left-top',
  right: 'arrow-right-top',
};

export const routeLength = (t: TFunction, { minutes, metres }: Route): string =>
  metres > 0 ? t('map.route.length', { minutes, metres }) : t('map.route.here');

export function stepWords(t: TFunction, step: RouteStep): { icon: IconName; title: string; detail?: string } {
  switch (step.kind) {
    case 'walk': {
      const landmark = step.into ?? step.past;
      return {
        icon: TURN_ICONS[step.turn],
        title: t(`map.step.turn.${step.turn}`, { metres: step.metres }),
        detail: landmark
          ? t(step.into ? 'map.step.into' : 'map.step.past', { name: placeName(t, landmark) })
          : undefined,
      };
    }
    case 'arrive':
      return {
        icon: 'map-marker',
        title: t(`map.step.arrive.${step.side}`, { name: placeName(t, step.place) }),
      };
    default: {
      const way = step.kind === 'lift' ? 'lift' : step.toLevel > step.level ? 'stairsUp' : 'stairsDown';
      return {
        icon: PLACE_LOOKS[step.kind].icon,
        title: t(`map.step.${way}`, {
          level: step.toLevel === 0 ? t('map.step.ground') : levelName(t, step.toLevel),
        }),
        detail: step.name,
      };
    }
  }
}
