import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type { StaffParams } from './params';

export const staffScreens: ScreenTable<StaffParams> = {
  StaffConsole: { path: 'staff', screen: loadedLater('ConsoleScreen') },
  StaffCongress: { path: 'staff/congress', screen: loadedLater('CongressScreen'), hidesTabs: true },
  StaffSessions: { path: 'staff/sessions', screen: loadedLater('SessionsScreen') },
  StaffNewSession: { path: 'staff/new-session', screen: loadedLater('NewSessionScreen'), hidesTabs: true },
  StaffSession: { path: 'staff/sessions/:id', screen: loadedLater('EditSessionScreen'), hidesTabs: true },
  StaffRegistrants: { path: 'staff/registrants', screen: loadedLater('RegistrantsScreen') },
  StaffWalkIn: { path: 'staff/walk-in', screen: loadedLater('WalkInScreen'), hidesTabs: true },
  StaffRegistrant: {
    path: 'staff/registrants/:id',
    screen: loadedLater('RegistrantScreen'),
    hidesTabs: true,
  },
  StaffExhibitors: { path: 'staff/exhibitors', screen: loadedLater('ExhibitorsScreen') },
  StaffExhibitor: {
    path: 'staff/exhibitors/:id',
    screen: loadedLater('EditExhibitorScreen'),
    hidesTabs: true,
  },
  StaffTracks: { path: 'staff/tracks', screen: loadedLater('TracksScreen') },
  StaffStages: { path: 'staff/stages', screen: loadedLater('StagesScreen') },
  StaffTexts: { path: 'staff/texts', screen: loadedLater('TextsScreen'), hidesTabs: true },
  StaffAnnouncements: {
    path: 'staff/announcements',
    screen: loadedLater('AnnouncementsScreen'),
    hidesTabs: true,
  },
  StaffLog: { path: 'staff/log', screen: loadedLater('LogScreen') },
};
