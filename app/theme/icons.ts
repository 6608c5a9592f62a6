import glyphs from '~/assets/dist/icons.json';

/** Any MaterialCommunityIcons name, written out in quotes. After using a new one, run `npm run icons -w app`. */
export type IconName = keyof typeof glyphs;

export const ICON_FONT = 'BrassardIcons';

export const glyphOf = (name: IconName): string => String.fromCodePoint(glyphs[name]);
