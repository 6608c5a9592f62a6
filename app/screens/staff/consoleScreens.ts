// One module, so that the whole console is one download.
export { AnnouncementsScreen } from './AnnouncementsScreen';
export { CongressScreen } from './CongressScreen';
export { ConsoleScreen } from './ConsoleScreen';
export { EditExhibitorScreen } from './EditExhibitorScreen';
export { EditSessionScreen } from './EditSessionScreen';
export { ExhibitorsScreen } from './ExhibitorsScreen';
export { LogScreen } from './LogScreen';
export { NewSessionScreen } from './NewSessionScreen';
export { RegistrantScreen } from './RegistrantScreen';
export { RegistrantsScreen } from './RegistrantsScreen';
export { SessionsScreen } from './SessionsScreen';
export { StagesScreen } from './StagesScreen';
export { TextsScreen } from './TextsScreen';
export { TracksScreen } from './TracksScreen';
export { WalkInScreen } from './WalkInScreen';
