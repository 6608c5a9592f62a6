export type ExhibitorsParams = {
  Exhibitors: undefined;
  Exhibitor: { id: string };
  MyBooth: undefined;
  StaffLogos: undefined;
};
