export type AgendaParams = {
  Agenda: undefined;
  Session: { id: string };
  Notes: undefined;
  Inbox: undefined;
};
