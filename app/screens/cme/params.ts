export type CmeParams = {
  Cme: undefined;
  StaffWorkshops: undefined;
  StaffCmeTotals: undefined;
  StaffBadgeScan: undefined;
};
