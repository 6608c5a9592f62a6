export type NetworkParams = {
  Network: undefined;
  HiddenAndBlocked: undefined;
  StaffReports: undefined;
};
