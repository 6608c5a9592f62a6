import type { ScreenTable } from '~/navigation/screenTable';
import { EditProfileScreen } from './EditProfileScreen';
import { MoreScreen } from './MoreScreen';
import type { MoreParams } from './params';

export const moreScreens: ScreenTable<MoreParams> = {
  More: { path: 'more', screen: () => MoreScreen },
  EditProfile: { path: 'profile', screen: () => EditProfileScreen, hidesTabs: true },
};
