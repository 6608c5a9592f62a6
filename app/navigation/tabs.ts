import { createContext } from 'react';

/** Each tab is named after the first screen of its stack. */
export const TAB_NAMES = ['Home', 'Agenda', 'Network', 'Badge', 'Map', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];

export const isTabName = (name: string): name is TabName => TAB_NAMES.some((tab) => tab === name);

export const tabRoute = (tab: TabName) => `${tab}Tab`;

/** Mounts a tab behind the open one, for good. A preloaded route would go again at a browser's Back. */
export const StartTab = createContext<(tab: TabName) => void>(() => undefined);
