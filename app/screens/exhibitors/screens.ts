import type { ScreenTable } from '~/navigation/screenTable';
import type { ExhibitorsParams } from './params';

export const exhibitorsScreens: Partial<ScreenTable<ExhibitorsParams>> = {};
