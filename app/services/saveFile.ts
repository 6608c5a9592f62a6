import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { OutgoingFile } from './files';
import { sharedFolder } from './fileStorage';

/** Hands a file to the user: through the share sheet on a phone, and as a download in a browser. */
export async function saveFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  sharedFolder.create({ idempotent: true });
  const file = new File(sharedFolder, name);
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}
