import { setStringAsync } from 'expo-clipboard';

/** Most laptops' browsers have no share sheet, so there the link is copied. */
export async function shareLink(title: string, url: string): Promise<'offered' | 'copied'> {
  if (!navigator.share) {
    await setStringAsync(url);
    return 'copied';
  }
  // It rejects when the user closes the sheet.
  await navigator.share({ title, url }).catch(() => {});
  return 'offered';
}
