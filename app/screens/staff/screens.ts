import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import type * as consoleScreens from './consoleScreens';
import type { StaffParams } from './params';

const later = (name: keyof typeof consoleScreens) =>
  loadedLater(async () => (await import('./consoleScreens'))[name]);

export const staffScreens: ScreenTable<StaffParams> = {
  StaffConsole: { path: 'staff', screen: later('ConsoleScreen') },
  StaffCongress: { path: 'staff/congress', screen: later('CongressScreen'), hidesTabs: true },
  StaffSessions: { path: 'staff/sessions', screen: later('SessionsScreen') },
  StaffNewSession: { path: 'staff/new-session', screen: later('NewSessionScreen'), hidesTabs: true },
  StaffSession: { path: 'staff/sessions/:id', screen: later('EditSessionScreen'), hidesTabs: true },
  StaffRegistrants: { path: 'staff/registrants', screen: later('RegistrantsScreen') },
  StaffWalkIn: { path: 'staff/walk-in', screen: later('WalkInScreen'), hidesTabs: true },
  StaffRegistrant: { path: 'staff/registrants/:id', screen: later('RegistrantScreen'), hidesTabs: true },
  StaffExhibitors: { path: 'staff/exhibitors', screen: later('ExhibitorsScreen') },
  StaffExhibitor: { path: 'staff/exhibitors/:id', screen: later('EditExhibitorScreen'), hidesTabs: true },
  StaffTracks: { path: 'staff/tracks', screen: later('TracksScreen') },
  StaffStages: { path: 'staff/stages', screen: later('StagesScreen') },
  StaffTexts: { path: 'staff/texts', screen: later('TextsScreen'), hidesTabs: true },
  StaffAnnouncements: { path: 'staff/announcements', screen: later('AnnouncementsScreen'), hidesTabs: true },
  StaffLog: { path: 'staff/log', screen: later('LogScreen') },
};
