import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import { ChatScreen } from './chat/ChatScreen';
import { MeetingScreen } from './meetings/MeetingScreen';
import { NetworkScreen } from './NetworkScreen';
import type { NetworkParams } from './params';
import { FindPeopleScreen } from './people/FindPeopleScreen';
import { HiddenAndBlockedScreen } from './people/HiddenAndBlockedScreen';
import { PersonScreen } from './people/PersonScreen';

export const networkScreens: ScreenTable<NetworkParams> = {
  Network: { path: 'network', screen: () => NetworkScreen },
  FindPeople: { path: 'people', screen: () => FindPeopleScreen },
  Person: { path: 'people/:id', screen: () => PersonScreen },
  ReportPerson: { path: 'people/:id/report', screen: loadedLater('ReportPersonScreen'), hidesTabs: true },
  Chat: { path: 'chats/:id', screen: () => ChatScreen, hidesTabs: true },
  NewMeeting: { path: 'meetings/new', screen: loadedLater('NewMeetingScreen'), hidesTabs: true },
  Meeting: { path: 'meetings/:id', screen: () => MeetingScreen },
  HiddenAndBlocked: { path: 'hidden-and-blocked', screen: () => HiddenAndBlockedScreen },
  StaffReports: { path: 'staff/reports', screen: loadedLater('StaffReportsScreen') },
};
