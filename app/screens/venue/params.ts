export type VenueParams = {
  StaffFloorPlan: undefined;
  StaffPlaceLinks: undefined;
};
