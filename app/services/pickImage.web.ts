import { getDocumentAsync } from 'expo-document-picker';

export async function pickImage(): Promise<string | null> {
  const { assets } = await getDocumentAsync({ type: 'image/*', base64: false });
  return assets?.[0]?.uri ?? null;
}
