import type { Page } from '@playwright/test';
import sharp from 'sharp';

interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function logoFile(name: string, colour: string): Promise<ChosenFile> {
  const ring = `<svg width="600" height="600"><circle cx="300" cy="300" r="170" fill="none" stroke="${colour}" stroke-width="90"/></svg>`;
  return { name, mimeType: 'image/png', buffer: await sharp(Buffer.from(ring)).png().toBuffer() };
}

/** Presses the button that opens a file picker, and picks these. */
export async function chooseFiles(page: Page, button: string, files: ChosenFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles(files);
}
