import type { ScreenTable } from '~/navigation/screenTable';
import type { ImportsParams } from './params';

export const importsScreens: Partial<ScreenTable<ImportsParams>> = {};
