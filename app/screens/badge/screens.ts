import type { ScreenTable } from '~/navigation/screenTable';
import { BadgeScreen } from './BadgeScreen';
import type { BadgeParams } from './params';

export const badgeScreens: ScreenTable<BadgeParams> = {
  Badge: { path: 'badge', screen: () => BadgeScreen },
};
