export type ImportsParams = {
  StaffImport: { kind: 'registrants' | 'sessions' | 'exhibitors' | 'sponsors' };
};
