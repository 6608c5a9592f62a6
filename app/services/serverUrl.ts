/** A phone build is made for one server. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!url) throw new Error('This build has no server. Set EXPO_PUBLIC_SERVER_URL and build again.');
  return url.replace(/\/+$/, '');
}
