import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import { DirectoryScreen } from './DirectoryScreen';
import { ExhibitorScreen } from './ExhibitorScreen';
import type { ExhibitorsParams } from './params';
import { SharedStandScreen } from './SharedStandScreen';

export const exhibitorsScreens: ScreenTable<ExhibitorsParams> = {
  Exhibitors: { path: 'exhibitors', screen: () => DirectoryScreen },
  Exhibitor: { path: 'exhibitors/:id', screen: () => ExhibitorScreen, hidesTabs: true },
  SharedStand: { path: 'stand', screen: () => SharedStandScreen },
  MyBooth: { path: 'my-booth', screen: loadedLater('MyBoothScreen'), hidesTabs: true },
  StaffLogos: { path: 'staff/logos', screen: loadedLater('StaffLogosScreen') },
};
