import type { ScreenTable } from '~/navigation/screenTable';
import { HomeScreen } from './HomeScreen';
import type { HomeParams } from './params';

export const homeScreens: ScreenTable<HomeParams> = {
  Home: { path: '', screen: () => HomeScreen },
};
