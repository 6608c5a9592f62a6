import type { Drawing } from '@brassard/domain/venue/schemas';
import type { Page } from '@playwright/test';

export interface ChosenFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

/** Presses the button that opens the browser's file picker, and picks these. */
export async function chooseFiles(page: Page, button: string | RegExp, files: ChosenFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: button }).click(),
  ]);
  await chooser.setFiles(files);
}

/** Picks a spreadsheet to import. */
export const chooseFile = (page: Page, name: string, content: string | Buffer, button = 'Choose a file') =>
  chooseFiles(page, button, [{ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) }]);

export const chooseDrawings = (page: Page, drawings: Drawing[]) =>
  chooseFiles(
    page,
    /Upload drawings|Choose again/,
    drawings.map(({ name, svg }) => ({ name, mimeType: 'image/svg+xml', buffer: Buffer.from(svg) })),
  );
