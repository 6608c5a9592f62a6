import type { Page } from '@playwright/test';

/** Presses the button that opens the browser's file picker, and picks a file with this content. */
export async function chooseFile(
  page: Page,
  name: string,
  content: string | Buffer,
  button = 'Choose a file',
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}
