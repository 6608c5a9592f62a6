/** Each tab is named after the first screen of its stack. */
export const TAB_NAMES = ['Home', 'Agenda', 'Network', 'Badge', 'Map', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const isTabName = (name: string): name is TabName => TAB_NAMES.some((tab) => tab === name);

export const tabRoute = (tab: TabName) => `${tab}Tab`;
