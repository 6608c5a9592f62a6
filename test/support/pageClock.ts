import type { Page } from '@playwright/test';

/** From its next load, the page's clock runs on from this instant. Playwright's own would also replace animation frames. */
export const setPageClock = (page: Page, instant: number) =>
  page.addInitScript(`{
    const { now } = Date;
    Date.now = () => now() + ${instant - Date.now()};
  }`);
