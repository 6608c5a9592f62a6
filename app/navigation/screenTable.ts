import { createElement, lazy, type ComponentType } from 'react';

export interface ScreenEntry {
  /** Its link, after `brassard://` or `/app/`. Parameters that it does not name go in the query, as text. */
  path: string;
  /** A function, so that a screen's module runs only when it is opened. */
  screen(): ComponentType;
  hidesTabs?: boolean;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

/**
 * For screens whose code is downloaded when first opened. Code that two downloads share is added to the first
 * screen's, so an area loads all such screens from one module.
 */
export function loadedLater(load: () => Promise<ComponentType>): ScreenEntry['screen'] {
  const download = () =>
    lazy(async () => {
      try {
        return { default: await load() };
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
