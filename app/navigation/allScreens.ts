import { agendaScreens } from '~/screens/agenda/screens';
import { badgeScreens } from '~/screens/badge/screens';
import { cmeScreens } from '~/screens/cme/screens';
import { exhibitorsScreens } from '~/screens/exhibitors/screens';
import { homeScreens } from '~/screens/home/screens';
import { importsScreens } from '~/screens/imports/screens';
import { mapScreens } from '~/screens/map/screens';
import { moreScreens } from '~/screens/more/screens';
import { networkScreens } from '~/screens/network/screens';
import { staffScreens } from '~/screens/staff/screens';
import { venueScreens } from '~/screens/venue/screens';
import type { ScreenEntry } from './screenTable';
import type { TabName } from './tabs';

const under = (tab: TabName, ...tables: Record<string, ScreenEntry>[]) =>
  tables.flatMap((table) => Object.entries(table)).map(([name, entry]) => ({ ...entry, name, tab }));

/** Every tab's stack can show any screen. `tab` is where a link from outside opens it. */
export const allScreens = [
  ...under('Home', homeScreens),
  ...under('Agenda', agendaScreens),
  ...under('Network', networkScreens),
  ...under('Badge', badgeScreens),
  ...under('Map', mapScreens),
  ...under('More', moreScreens, exhibitorsScreens, cmeScreens, staffScreens, importsScreens, venueScreens),
];

export const screenNamed = (name: string | undefined) => allScreens.find((entry) => entry.name === name);
