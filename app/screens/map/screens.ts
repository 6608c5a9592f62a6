import type { ScreenTable } from '~/navigation/screenTable';
import type { MapParams } from './params';

export const mapScreens: Partial<ScreenTable<MapParams>> = {};
