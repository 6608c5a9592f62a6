import type { Page } from '@playwright/test';
import type { ReleaseServer } from '../support/releaseServer';

/** One screen in one state, on the sample congress. Scenes are photographed, and checked by axe. */
export interface Scene {
  name: string;
  /** The lived-in delegate, unless given. */
  as?: 'nobody' | 'newcomer' | 'rep' | 'staff';
  /** The link to open. All scenes share one database, so a scene changes nothing that another shows. */
  path: string | ((congress: ReleaseServer) => Promise<string>);
  /** Brings the screen into its state, and waits until that shows. */
  act?(page: Page, congress: ReleaseServer): Promise<unknown>;
}
