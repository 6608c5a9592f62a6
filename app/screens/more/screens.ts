import { loadedLater, type ScreenTable } from '~/navigation/screenTable';
import { HelpScreen } from './HelpScreen';
import { PrivacyNoticeScreen, TermsScreen } from './LegalScreens';
import { MoreScreen } from './MoreScreen';
import { MyProfileScreen } from './MyProfileScreen';
import type { MoreParams } from './params';
import { SavedDataScreen } from './SavedDataScreen';
import { SettingsScreen } from './SettingsScreen';

export const moreScreens: ScreenTable<MoreParams> = {
  More: { path: 'more', screen: () => MoreScreen },
  MyProfile: { path: 'my-profile', screen: () => MyProfileScreen },
  EditProfile: { path: 'profile', screen: loadedLater('EditProfileScreen'), hidesTabs: true },
  Settings: { path: 'settings', screen: () => SettingsScreen },
  SavedData: { path: 'saved-data', screen: () => SavedDataScreen },
  Help: { path: 'help', screen: () => HelpScreen },
  PrivacyNotice: { path: 'privacy', screen: () => PrivacyNoticeScreen },
  Terms: { path: 'terms', screen: () => TermsScreen },
};
