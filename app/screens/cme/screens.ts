import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import { CheckInScreen } from './CheckInScreen';
import { CmeScreen } from './CmeScreen';
import type { CmeParams } from './params';

export const cmeScreens: ScreenTable<CmeParams> = {
  Cme: { path: 'cme', screen: () => CmeScreen },
  CheckIn: { path: 'check-in', screen: () => CheckInScreen, hidesTabs: true },
  StaffWorkshops: { path: 'staff/workshops', screen: loadedLater('WorkshopsScreen') },
  StaffWorkshop: { path: 'staff/workshops/:id', screen: loadedLater('WorkshopScreen') },
  StaffDoor: { path: 'staff/workshops/:id/door', screen: loadedLater('DoorScreen'), hidesTabs: true },
  StaffAddAttendance: {
    path: 'staff/workshops/:id/add',
    screen: loadedLater('AddAttendanceScreen'),
    hidesTabs: true,
  },
  StaffAttendance: {
    path: 'staff/workshops/:sessionId/attendance/:registrantId',
    screen: loadedLater('AttendanceScreen'),
    hidesTabs: true,
  },
  StaffBadgeScan: { path: 'staff/badge', screen: loadedLater('BadgeScanScreen'), hidesTabs: true },
  StaffCmeTotals: { path: 'staff/cme', screen: loadedLater('TotalsScreen') },
  StaffCmeRecord: { path: 'staff/cme/:id', screen: loadedLater('RecordScreen') },
};
