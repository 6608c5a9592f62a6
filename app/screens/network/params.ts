export const SECTIONS = ['matches', 'connections', 'chats', 'meetings'] as const;
export type Section = (typeof SECTIONS)[number];

export type NetworkParams = {
  Network: { section?: Section } | undefined;
  FindPeople: undefined;
  Person: { id: string };
  Chat: { id: string };
  Meeting: { id: string };
  /** The form is filled from `returned`, a refused request in the outbox, or `like`, a meeting that fell through. */
  NewMeeting: { invitee?: string; exhibitor?: string; returned?: string; like?: string } | undefined;
  ReportPerson: { id: string; message?: string };
  HiddenAndBlocked: undefined;
  StaffReports: undefined;
};
