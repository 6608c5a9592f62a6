import { createContext, use } from 'react';
import { Platform, StyleSheet, type TextStyle } from 'react-native';
import { schemes, type Colours, type Scheme } from './colours';
import { fontFamily, mostGrowth, typeScale, type TextSize } from './measures';
import { textLength } from './textScale';

export * from './colours';
export * from './measures';
export { useTextScale } from './textScale';

/** Provide it to force one scheme on a part, as the badge's code does. */
export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => use(SchemeContext);
export const useColours = (): Colours => schemes[useScheme()];

/** Makes a hook that gives these styles in the current scheme. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles,
) {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(schemes[scheme])));
  };
}

export const textSize = (name: TextSize, most = mostGrowth[name]) => ({
  fontSize: textLength(typeScale[name].fontSize, most),
  lineHeight: textLength(typeScale[name].lineHeight, most),
});

const coloured = (property: 'color' | 'backgroundColor') =>
  themedStyles((colours) =>
    Object.fromEntries(Object.entries(colours).map(([name, colour]) => [name, { [property]: colour }])),
  );

/** A style for each colour by its name, as text and as ground. A browser compiles these once, and inline ones at each render. */
export const useInks = coloured('color');
export const useGrounds = coloured('backgroundColor');

export const typeface = (weight: keyof typeof fontFamily): TextStyle => ({
  // A browser would fall back to a serif for the scripts that Raleway lacks.
  fontFamily: Platform.OS === 'web' ? `${fontFamily[weight]}, system-ui, sans-serif` : fontFamily[weight],
  // Raleway's default digits hang below the line.
  fontVariant: ['lining-nums'],
});
