import type { ScreenTable } from '~/navigation/screenTable';
import type { StaffParams } from './params';

export const staffScreens: Partial<ScreenTable<StaffParams>> = {};
