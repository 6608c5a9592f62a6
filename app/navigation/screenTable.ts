import { createElement, type ComponentType } from 'react';
import { LaterScreen, type LaterScreenName } from './LaterScreen';

export interface ScreenEntry {
  /** Its link, after `brassard://` or `/app/`. Parameters that it does not name go in the query, as text. */
  path: string;
  /** A function, so that a screen's module runs only when it is opened. */
  screen(): ComponentType;
  hidesTabs?: boolean;
}

export type ScreenTable<Params> = Record<keyof Params, ScreenEntry>;

/** For a screen whose code a browser downloads after the first screen's. */
export function loadedLater(name: LaterScreenName): ScreenEntry['screen'] {
  const Later = () => createElement(LaterScreen, { name });
  return () => Later;
}
