import type { Page, Response } from '@playwright/test';

/** Each row of the agenda has one star, and each row of the directory one bookmark. */
export const STARS = '[role=checkbox][aria-label^="Star "]';
export const BOOKMARKS = '[role=checkbox][aria-label^="Save "]';

const SCROLL_STEPS = 24;

/** The most rows in the page at any time while their list is flung down, and then jumps to its end. */
export const mostRowsMounted = (page: Page, rows: string): Promise<number> =>
  page
    .locator(rows)
    .filter({ visible: true })
    .first()
    .evaluate(
      async (row, [selector, steps]) => {
        let list: Element | null = row;
        while (list && getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
        if (!list || list.scrollHeight <= list.clientHeight) throw new Error('The rows do not scroll.');
        let most = 0;
        for (let step = 0; step <= steps; step++) {
          list.scrollTop = step < steps - 2 ? (step * list.clientHeight) / 2 : list.scrollHeight;
          await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
          most = Math.max(most, document.querySelectorAll(selector).length);
        }
        return most;
      },
      [rows, SCROLL_STEPS] as const,
    );

/** Waits until the app has found every saved document to be current, at some time since the page loaded. */
export const refreshed = (page: Page) =>
  page.waitForFunction(() =>
    Object.entries(localStorage).some(
      ([key, value]) => key.endsWith('/lastFresh') && Number(value) > performance.timeOrigin,
    ),
  );

/** The bytes of the API's reply bodies, uncompressed, from a start until all is current. */
export async function bytesOnOpening(page: Page, whileClosed?: () => PromiseLike<unknown>): Promise<number> {
  const url = page.url();
  await refreshed(page);
  await page.goto('about:blank');
  await whileClosed?.();

  const bodies: Promise<Buffer>[] = [];
  function keep(reply: Response) {
    const { protocol, pathname } = new URL(reply.url());
    const isFromApi = protocol === 'http:' && !pathname.startsWith('/app/');
    if (isFromApi && ![204, 304].includes(reply.status())) bodies.push(reply.body());
  }
  page.on('response', keep);
  await page.goto(url);
  await refreshed(page);
  page.off('response', keep);
  return Buffer.concat(await Promise.all(bodies)).length;
}
