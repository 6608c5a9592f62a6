import { Raleway_500Medium } from '@expo-google-fonts/raleway/500Medium';
import { Raleway_600SemiBold } from '@expo-google-fonts/raleway/600SemiBold';
import { Raleway_700Bold } from '@expo-google-fonts/raleway/700Bold';
import icons from '~/assets/dist/icons.ttf';
import { ICON_FONT } from './icons';
import { fontFamily } from './measures';

export const fontFiles = {
  [fontFamily.medium]: Raleway_500Medium,
  [fontFamily.semibold]: Raleway_600SemiBold,
  [fontFamily.bold]: Raleway_700Bold,
  [ICON_FONT]: icons,
};
