export { AddAttendanceScreen } from './AddAttendanceScreen';
export { AttendanceScreen } from './AttendanceScreen';
export { BadgeScanScreen } from './BadgeScanScreen';
export { DoorScreen } from './DoorScreen';
export { RecordScreen } from './RecordScreen';
export { TotalsScreen } from './TotalsScreen';
export { WorkshopScreen } from './WorkshopScreen';
export { WorkshopsScreen } from './WorkshopsScreen';
