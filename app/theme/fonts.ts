import { Raleway_500Medium } from '@expo-google-fonts/raleway/500Medium';
import { Raleway_600SemiBold } from '@expo-google-fonts/raleway/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import { loadAsync } from 'expo-font';
import { Platform } from 'react-native';
import icons from '~/assets/dist/icons.ttf';
import { ICON_FONT } from './icons';
import { fontFamily } from './measures';

/** Never rejects: the system's font is better than no app. */
export async function loadFonts(): Promise<void> {
  const loading = loadAsync({
    [fontFamily.medium]: Raleway_500Medium,
    [fontFamily.semibold]: Raleway_600SemiBold,
    [fontFamily.bold]: Raleway_700Bold,
    [ICON_FONT]: icons,
  }).catch(() => {});
  // A browser redraws text when its font arrives. A phone does not.
  if (Platform.OS !== 'web') await loading;
}
