import type { ScreenTable } from '~/navigation/screenTable';
import type { BadgeParams } from './params';

export const badgeScreens: Partial<ScreenTable<BadgeParams>> = {};
