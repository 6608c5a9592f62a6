export type VenueParams = {
  StaffFloorPlan: undefined;
};
