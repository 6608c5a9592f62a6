import type { ScreenTable } from '~/navigation/screenTable';
import type { NetworkParams } from './params';

export const networkScreens: Partial<ScreenTable<NetworkParams>> = {};
