import type { ScreenTable } from '~/navigation/screenTable';
import { CheckInScreen } from './CheckInScreen';
import { CmeScreen } from './CmeScreen';
import type { CmeParams } from './params';

export const cmeScreens: Partial<ScreenTable<CmeParams>> = {
  Cme: { path: 'cme', screen: () => CmeScreen },
  CheckIn: { path: 'check-in', screen: () => CheckInScreen, hidesTabs: true },
};
