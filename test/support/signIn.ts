import type { Page } from '@playwright/test';
import type { ReleaseServer } from './releaseServer';

/** Opens a link as someone who signed in on this browser earlier, and has nothing saved yet. */
export async function openAs(
  page: Page,
  serverUrl: string,
  { token }: { token?: string },
  path = '',
): Promise<void> {
  if (token) {
    const holder = await (
      await fetch(`${serverUrl}/me`, { headers: { authorization: `Bearer ${token}` } })
    ).text();
    await page.goto(`${serverUrl}/health`);
    await page.evaluate((stored) => void Object.assign(localStorage, stored), {
      'brassard.token': token,
      'device/holder': holder,
    });
  }
  await page.goto(`${serverUrl}/app/${path}`);
}

/** Goes through the sign-in screens that the page shows, with the code from the mail. */
export async function signInByMail(page: Page, { mails }: ReleaseServer, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const boxes = page.getByRole('textbox', { name: '6-digit code' });
  await boxes.waitFor();
  await boxes.fill(mails.findLast(({ to }) => to === email)?.text.match(/\d{6}/)?.[0] ?? '');
}
