import Constants from 'expo-constants';

/** A phone build is made for one server. Not from `process.env`, whose old value Metro's cache would keep. */
export function serverUrl(): string {
  const url: string | undefined = Constants.expoConfig?.extra?.serverUrl;
  if (!url) throw new Error('This build has no server. Set EXPO_PUBLIC_SERVER_URL and build again.');
  return url;
}
