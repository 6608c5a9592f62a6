import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type { MapParams } from './params';

export const mapScreens: ScreenTable<MapParams> = {
  Map: { path: 'map', screen: loadedLater('MapScreen') },
};
