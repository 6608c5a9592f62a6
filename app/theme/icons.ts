import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '~/assets/dist/icons.json';
import font from '~/assets/dist/icons.ttf';

/** Any MaterialCommunityIcons name, written out in quotes. After using a new one, run `npm run icons -w app`. */
export type IconName = keyof typeof glyphs;

export const IconSet = createIconSet(glyphs, 'BrassardIcons', font);
