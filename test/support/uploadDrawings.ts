import type { Drawing } from '@brassard/domain/venue/schemas';
import type { Page } from '@playwright/test';

export async function uploadDrawings(page: Page, drawings: Drawing[]): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: /Upload drawings|Choose again/ }).click(),
  ]);
  await chooser.setFiles(
    drawings.map(({ name, svg }) => ({ name, mimeType: 'image/svg+xml', buffer: Buffer.from(svg) })),
  );
}
