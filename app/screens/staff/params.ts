export type StaffParams = {
  StaffConsole: undefined;
  StaffCongress: undefined;
  StaffSessions: { show?: string } | undefined;
  StaffNewSession: undefined;
  StaffSession: { id: string };
  StaffRegistrants: { show?: string } | undefined;
  StaffWalkIn: undefined;
  StaffRegistrant: { id: string };
  StaffExhibitors: undefined;
  StaffExhibitor: { id: string };
  StaffTracks: undefined;
  StaffStages: undefined;
  StaffTexts: undefined;
  StaffAnnouncements: undefined;
  StaffLog: undefined;
};
