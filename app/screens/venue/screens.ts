import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type { VenueParams } from './params';

export const venueScreens: ScreenTable<VenueParams> = {
  StaffFloorPlan: { path: 'staff/floor-plan', screen: loadedLater('FloorPlanScreen') },
  StaffPlaceLinks: { path: 'staff/floor-plan/links', screen: loadedLater('PlaceLinksScreen') },
};
