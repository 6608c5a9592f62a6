import type { Page } from '@playwright/test';
import type { ReleaseServer } from './releaseServer';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
export const starOf = (page: Page, title: string) =>
  page.getByRole('checkbox', { name: `Star ${title}`, exact: true });
export const toggleMyAgenda = (page: Page) => page.getByRole('checkbox', { name: 'My agenda' }).click();
export const toast = (page: Page) => page.getByRole('status').last();

export async function chooseFilter(page: Page, facet: 'Track' | 'Stage', ...names: string[]): Promise<void> {
  await button(page, new RegExp(`^${facet}( · \\d+)?$`)).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('checkbox').first().waitFor();
  for (const name of names) {
    for (const searchBox of await sheet.getByRole('searchbox').all()) await searchBox.fill(name);
    await sheet.getByRole('checkbox', { name }).click();
  }
  await sheet.getByRole('button', { name: 'Done' }).click();
}

/** Makes a staff member, and gives a way to post as them. */
export async function staffDesk({ url, make }: ReleaseServer) {
  const { token } = await make.delegate({ isStaff: true });
  return async (path: string, csvLines?: string[]): Promise<void> => {
    const reply = await fetch(`${url}/staff/${path}`, {
      method: 'POST',
      headers: { authorization: `Bearer ${token}`, ...(csvLines && { 'content-type': 'text/csv' }) },
      body: csvLines?.join('\n'),
    });
    if (!reply.ok) throw new Error(await reply.text());
  };
}
