export const SECTIONS = ['matches', 'connections', 'chats', 'meetings'] as const;
export type Section = (typeof SECTIONS)[number];

export type NetworkParams = {
  Network: { section?: Section } | undefined;
  FindPeople: undefined;
  Person: { id: string };
  Chat: { id: string };
  Meeting: { id: string };
  /** `returned` names a refused request in the outbox, whose text fills the form. */
  NewMeeting: { invitee?: string; exhibitor?: string; returned?: string } | undefined;
  ReportPerson: { id: string; message?: string };
  HiddenAndBlocked: undefined;
  StaffReports: undefined;
};
