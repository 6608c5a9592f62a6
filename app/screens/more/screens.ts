import type { ScreenTable } from '~/navigation/screenTable';
import { EditProfileScreen } from './EditProfileScreen';
import { HelpScreen } from './HelpScreen';
import { PrivacyNoticeScreen, TermsScreen } from './LegalScreens';
import { MoreScreen } from './MoreScreen';
import type { MoreParams } from './params';
import { SavedDataScreen } from './SavedDataScreen';
import { SettingsScreen } from './SettingsScreen';

export const moreScreens: ScreenTable<MoreParams> = {
  More: { path: 'more', screen: () => MoreScreen },
  EditProfile: { path: 'profile', screen: () => EditProfileScreen, hidesTabs: true },
  Settings: { path: 'settings', screen: () => SettingsScreen },
  SavedData: { path: 'saved-data', screen: () => SavedDataScreen },
  Help: { path: 'help', screen: () => HelpScreen },
  PrivacyNotice: { path: 'privacy', screen: () => PrivacyNoticeScreen },
  Terms: { path: 'terms', screen: () => TermsScreen },
};
