export { MyBoothScreen } from './MyBoothScreen';
export { StaffLogosScreen } from './StaffLogosScreen';
