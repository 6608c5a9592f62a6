import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { startReleaseServer, type ReleaseServer } from './releaseServer';
import { openAs } from './signIn';

interface Fixtures {
  /** Added to the server's settings. With `FIRST_STAFF_EMAIL`, the congress is left for the test to set up. */
  settings: Record<string, string>;
  /** This test's own release server. It is between 09:00 and 10:00 on the second of four days. */
  congress: ReleaseServer;
  /** Opens a link in a browser of that person's own, whose clock is in the venue's zone. Give `{}` for nobody. */
  open(person: { token?: string }, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async congress({ settings }, provide) {
    const congress = await startReleaseServer(settings);
    if (!settings.FIRST_STAFF_EMAIL) await congress.setUp();
    await provide(congress);
    await congress.stop();
  },

  async open({ browser, congress }, provide) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    await provide(async (person, path, options) => {
      const context = await browser.newContext({ timezoneId: congress.time.timeZone, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(fault.error().stack ?? fault.error().message));
      context.on('request', (request) => {
        const { protocol, origin } = new URL(request.url());
        if (protocol.startsWith('http') && origin !== congress.url) faults.push(`The app called ${origin}`);
      });
      const page = await context.newPage();
      await openAs(page, congress.url, person, path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

/** Text that the user can see. Screens under this one and in other tabs stay in the page, hidden. */
export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) =>
  page.getByRole('navigation').getByRole('tab', { name }).click();

export { expect };
