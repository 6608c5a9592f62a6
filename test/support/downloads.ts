import { text } from 'node:stream/consumers';
import type { Page } from '@playwright/test';

/** Presses a button, and gives the text of the file that it downloads. */
export async function downloadedText(page: Page, button: string): Promise<string> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: button }).click(),
  ]);
  return text(await download.createReadStream());
}
