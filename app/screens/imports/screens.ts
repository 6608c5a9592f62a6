import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type { ImportsParams } from './params';

export const importsScreens: ScreenTable<ImportsParams> = {
  StaffImport: { path: 'staff/import/:kind', screen: loadedLater('ImportScreen'), hidesTabs: true },
};
