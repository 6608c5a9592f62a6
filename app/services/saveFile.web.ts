import { MINUTE } from '@brassard/domain/time/durations';
import type { OutgoingFile } from './files';

export async function saveFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
