import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import { CheckInScreen } from './CheckInScreen';
import { CmeScreen } from './CmeScreen';
import type { CmeParams } from './params';
import type * as StaffScreens from './staff';

const staff = (name: keyof typeof StaffScreens) => loadedLater(async () => (await import('./staff'))[name]);

export const cmeScreens: ScreenTable<CmeParams> = {
  Cme: { path: 'cme', screen: () => CmeScreen },
  CheckIn: { path: 'check-in', screen: () => CheckInScreen, hidesTabs: true },
  StaffWorkshops: { path: 'staff/workshops', screen: staff('WorkshopsScreen') },
  StaffWorkshop: { path: 'staff/workshops/:id', screen: staff('WorkshopScreen') },
  StaffDoor: { path: 'staff/workshops/:id/door', screen: staff('DoorScreen'), hidesTabs: true },
  StaffAddAttendance: {
    path: 'staff/workshops/:id/add',
    screen: staff('AddAttendanceScreen'),
    hidesTabs: true,
  },
  StaffAttendance: {
    path: 'staff/workshops/:sessionId/attendance/:registrantId',
    screen: staff('AttendanceScreen'),
    hidesTabs: true,
  },
  StaffBadgeScan: { path: 'staff/badge', screen: staff('BadgeScanScreen'), hidesTabs: true },
  StaffCmeTotals: { path: 'staff/cme', screen: staff('TotalsScreen') },
  StaffCmeRecord: { path: 'staff/cme/:id', screen: staff('RecordScreen') },
};
