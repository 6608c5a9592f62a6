export type CmeParams = {
  Cme: undefined;
  /** A door's QR, read by a phone's own camera, brings the code along. */
  CheckIn: { sessionId?: string; code?: string } | undefined;
  StaffWorkshops: undefined;
  StaffWorkshop: { id: string };
  StaffDoor: { id: string };
  StaffAddAttendance: { id: string };
  StaffAttendance: { sessionId: string; registrantId: string };
  StaffBadgeScan: { sessionId?: string } | undefined;
  StaffCmeTotals: undefined;
  StaffCmeRecord: { id: string };
};
