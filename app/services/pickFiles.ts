import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './files';
import { readUri } from './readUri';

/** Opens the system's file picker. Gives no files when the user cancels. */
export async function pickFiles(
  options: { type?: string[]; multiple?: boolean } = {},
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ name, size = 0, uri }) => ({ name, size, read: () => readUri(uri) }));
}
