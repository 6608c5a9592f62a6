export type StaffParams = {
  StaffConsole: undefined;
};
