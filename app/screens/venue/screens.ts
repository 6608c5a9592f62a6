import type { ScreenTable } from '~/navigation/screenTable';
import type { VenueParams } from './params';

export const venueScreens: Partial<ScreenTable<VenueParams>> = {};
