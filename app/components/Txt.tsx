import { remembered } from '@brassard/domain/remembered';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { mostGrowth, textSize, typeface, useInks, type ColourName, type TextSize } from '~/theme';
import { textElement, type TextElementProps } from './textElement';

export interface TxtProps extends TextElementProps {
  size?: TextSize;
  weight?: keyof typeof weights;
  colour?: ColourName;
  centred?: boolean;
}

/** All text in the app. */
export const Txt = memo(function Txt({
  size = 'body',
  weight = 'medium',
  colour = 'ink',
  centred,
  maxFontSizeMultiplier: most,
  style,
  ...props
}: TxtProps) {
  const inks = useInks();
  return textElement({
    ...props,
    maxFontSizeMultiplier: most ?? mostGrowth[size],
    style: [
      styles.shrinkable,
      sized(size)(most || undefined),
      weights[weight],
      inks[colour],
      centred && styles.centred,
      style,
    ],
  });
});

const sized = remembered((size: TextSize) =>
  remembered((most?: number) => StyleSheet.create({ text: textSize(size, most) }).text),
);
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
