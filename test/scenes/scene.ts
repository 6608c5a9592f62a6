import type { Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';

export type Step = (page: Page, congress: ReleaseServer) => Promise<unknown>;

/** One screen in one state, on the sample congress. Scenes are photographed, and checked for faults. */
export interface Scene {
  name: string;
  /** The lived-in delegate, unless given. */
  as?: 'delegate' | 'nobody' | 'newcomer' | 'rep' | 'staff';
  /** The phone's clock, as a congress day and a venue time. "2 09:41", unless given. */
  at?: string;
  /** The phone is still on the time of a place far away. */
  abroad?: boolean;
  /** The link to open. All scenes share one database, so a scene changes nothing that another shows. */
  path: string | ((congress: ReleaseServer) => Promise<string>);
  /** Runs before the app opens, on a phone that has nothing saved. */
  prepare?: Step;
  /** Brings the screen into its state, and waits until that shows. */
  act?: Step;
  staysLoading?: boolean;
}
