import { StyleSheet, Text, type TextProps } from 'react-native';
import { themedStyles, typeface, typeScale, type ColourName } from '~/theme';

export interface TxtProps extends TextProps {
  size?: keyof typeof typeScale;
  weight?: keyof typeof weights;
  colour?: ColourName;
  centred?: boolean;
}

/** All text in the app. */
export function Txt({
  size = 'body',
  weight = 'medium',
  colour = 'ink',
  centred,
  style,
  ...props
}: TxtProps) {
  const inks = useInks();
  return (
    <Text
      {...props}
      style={[
        styles.shrinkable,
        sizes[size],
        weights[weight],
        inks[colour],
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const sizes = StyleSheet.create(typeScale);
const weights = StyleSheet.create({
  medium: typeface('medium'),
  semibold: typeface('semibold'),
  bold: typeface('bold'),
});
const styles = StyleSheet.create({
  // In a browser, one long word would otherwise push text out of its row.
  shrinkable: { minWidth: 0 },
  centred: { textAlign: 'center' },
});
const useInks = themedStyles((colours) =>
  Object.fromEntries(Object.entries(colours).map(([name, color]) => [name, { color }])),
);
