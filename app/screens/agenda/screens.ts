import type { ScreenTable } from '~/navigation/screenTable';
import { InboxScreen } from '../inbox/InboxScreen';
import { AgendaScreen } from './AgendaScreen';
import { FreeTimeScreen } from './FreeTimeScreen';
import { NotesScreen } from './NotesScreen';
import type { AgendaParams } from './params';
import { ResolveClashesScreen } from './ResolveClashesScreen';
import { SessionScreen } from './SessionScreen';
import { SpeakerScreen } from './SpeakerScreen';

export const agendaScreens: ScreenTable<AgendaParams> = {
  Agenda: { path: 'agenda', screen: () => AgendaScreen },
  Session: { path: 'sessions/:id', screen: () => SessionScreen },
  Speaker: { path: 'speakers/:name', screen: () => SpeakerScreen },
  ResolveClashes: { path: 'agenda/clashes', screen: () => ResolveClashesScreen },
  FreeTime: { path: 'agenda/free/:from/:until', screen: () => FreeTimeScreen },
  Notes: { path: 'notes', screen: () => NotesScreen },
  Inbox: { path: 'inbox', screen: () => InboxScreen },
};
