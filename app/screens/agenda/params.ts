export type AgendaParams = {
  Agenda: { show?: 'mine' | 'all'; day?: string } | undefined;
  Session: { id: string };
  Speaker: { name: string };
  ResolveClashes: { day?: string } | undefined;
  /** Between two instants. */
  FreeTime: { from: string; until: string };
  Notes: undefined;
  Inbox: undefined;
};
