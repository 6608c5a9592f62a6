import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type { VenueParams } from './params';

const staffScreens = () => import('./staffScreens');

export const venueScreens: ScreenTable<VenueParams> = {
  StaffFloorPlan: {
    path: 'staff/floor-plan',
    screen: loadedLater(async () => (await staffScreens()).FloorPlanScreen),
  },
  StaffPlaceLinks: {
    path: 'staff/floor-plan/links',
    screen: loadedLater(async () => (await staffScreens()).PlaceLinksScreen),
  },
};
