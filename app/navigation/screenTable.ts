import { createElement, lazy, type ComponentType } from 'react';
import type * as laterScreens from '~/screens/laterScreens';

export interface ScreenEntry {
  /** Its link, after `brassard://` or `/app/`. Parameters that it does not name go in the query, as text. */
  path: string;
  /** A function, so that a screen's module runs only when it is opened. */
  screen(): ComponentType;
  hidesTabs?: boolean;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

/** For a screen whose code a browser downloads after the first screen's. */
export function loadedLater(name: keyof typeof laterScreens): ScreenEntry['screen'] {
  const download = () =>
    lazy<ComponentType>(async () => {
      try {
        return { default: (await import('~/screens/laterScreens'))[name] };
      } catch (error) {
        failedDownloads.add(() => (screen = download()));
        throw error;
      }
    });
  let screen: ComponentType = download();
  const Latest = () => createElement(screen);
  return () => Latest;
}

/** React remembers a failed download for good, so a new try needs a new component. */
const failedDownloads = new Set<() => void>();

export function forgetFailedDownloads(): void {
  failedDownloads.forEach((renew) => renew());
  failedDownloads.clear();
}
