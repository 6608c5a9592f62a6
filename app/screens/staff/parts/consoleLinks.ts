import type { IconName } from '~/components/Icon';
import type { en } from '~/locales/en';
import type { ScreenName, ScreenParams } from '~/navigation/params';

type Destination = { [Name in ScreenName]: { screen: Name; params?: ScreenParams[Name] } }[ScreenName];

export type ConsoleLink = Destination & {
  name: keyof typeof en.staff.menu;
  icon: IconName;
  /** The screens that open from its own. */
  under?: ScreenName[];
};

export const OVERVIEW: ConsoleLink = {
  name: 'overview',
  icon: 'view-dashboard-outline',
  screen: 'StaffConsole',
};

export const QUICK_ACTIONS: ConsoleLink[] = [
  { name: 'walkIn', icon: 'account-plus-outline', screen: 'StaffWalkIn' },
  { name: 'scanBadge', icon: 'qrcode-scan', screen: 'StaffBadgeScan' },
  { name: 'announce', icon: 'bullhorn-outline', screen: 'StaffAnnouncements' },
];

export const SECTIONS = ['day', 'files', 'congress'] as const;
export type Section = (typeof SECTIONS)[number];

const importOf = (kind: ScreenParams['StaffImport']['kind']): Destination => ({
  screen: 'StaffImport',
  params: { kind },
});

export const LINKS: Record<Section, ConsoleLink[]> = {
  day: [
    {
      name: 'sessions',
      icon: 'calendar-edit',
      screen: 'StaffSessions',
      under: ['StaffSession', 'StaffNewSession'],
    },
    {
      name: 'registrants',
      icon: 'account-multiple-outline',
      screen: 'StaffRegistrants',
      under: ['StaffRegistrant'],
    },
    { name: 'exhibitors', icon: 'storefront-outline', screen: 'StaffExhibitors', under: ['StaffExhibitor'] },
    {
      name: 'workshops',
      icon: 'door-open',
      screen: 'StaffWorkshops',
      under: ['StaffWorkshop', 'StaffAttendance', 'StaffAddAttendance'],
    },
    { name: 'cme', icon: 'school-outline', screen: 'StaffCmeTotals', under: ['StaffCmeRecord'] },
    { name: 'reports', icon: 'flag-outline', screen: 'StaffReports' },
    ...QUICK_ACTIONS,
  ],
  files: [
    { name: 'importRegistrants', icon: 'account-arrow-up-outline', ...importOf('registrants') },
    { name: 'importSessions', icon: 'calendar-import', ...importOf('sessions') },
    { name: 'importExhibitors', icon: 'store-plus-outline', ...importOf('exhibitors') },
    { name: 'importSponsors', icon: 'medal-outline', ...importOf('sponsors') },
    { name: 'logos', icon: 'image-multiple-outline', screen: 'StaffLogos' },
    { name: 'floorPlan', icon: 'floor-plan', screen: 'StaffFloorPlan', under: ['StaffPlaceLinks'] },
  ],
  congress: [
    { name: 'congress', icon: 'calendar-range', screen: 'StaffCongress' },
    { name: 'tracks', icon: 'palette-outline', screen: 'StaffTracks' },
    { name: 'stages', icon: 'podium', screen: 'StaffStages' },
    { name: 'texts', icon: 'text-box-edit-outline', screen: 'StaffTexts' },
    { name: 'rights', icon: 'shield-key-outline', screen: 'StaffRegistrants', params: { show: 'console' } },
    { name: 'log', icon: 'history', screen: 'StaffLog' },
  ],
};

/** The link that a screen belongs to. Of two that fit, the later one is the more exact. */
export const linkOf = (route: { name: string; params?: object }): ConsoleLink | undefined =>
  [OVERVIEW, ...Object.values(LINKS).flat()]
    .reverse()
    .find(
      ({ screen, params, under = [] }) =>
        [screen, ...under].some((name) => name === route.name) &&
        (!params || JSON.stringify(params) === JSON.stringify(route.params)),
    );
