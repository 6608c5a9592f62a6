import type { ScreenTable } from '~/navigation/screenTable';
import type { CmeParams } from './params';

export const cmeScreens: Partial<ScreenTable<CmeParams>> = {};
