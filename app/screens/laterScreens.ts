// The second download: the map, the staff console and every form, with zod and react-hook-form. It is one
// module because the bundler adds whatever two downloads share to the first screen's.
export { ProfileSetupScreen } from './auth/ProfileSetupScreen';
export * from './cme/staff';
export { MyBoothScreen } from './exhibitors/MyBoothScreen';
export { StaffLogosScreen } from './exhibitors/StaffLogosScreen';
export { ImportScreen } from './imports/ImportScreen';
export { MapScreen } from './map/MapScreen';
export { EditProfileScreen } from './more/EditProfileScreen';
export { NewMeetingScreen } from './network/meetings/NewMeetingScreen';
export { ReportPersonScreen } from './network/reports/ReportPersonScreen';
export { StaffReportsScreen } from './network/reports/StaffReportsScreen';
export * from './staff/consoleScreens';
export { FloorPlanScreen } from './venue/FloorPlanScreen';
export { PlaceLinksScreen } from './venue/PlaceLinksScreen';
