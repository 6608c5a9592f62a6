import { getBrightnessAsync, restoreSystemBrightnessAsync, setBrightnessAsync } from 'expo-brightness';
import { Platform } from 'react-native';

/** Resolves to a function that puts the brightness back. */
export async function raiseBrightness(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // Android overrides the brightness for our window only. iOS changes the whole phone's, and leaves it changed.
  return Platform.OS === 'android' ? restoreSystemBrightnessAsync : () => setBrightnessAsync(before);
}
