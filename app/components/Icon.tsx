import { remembered } from '@brassard/domain/remembered';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useInks, type ColourName } from '~/theme';
import { glyphOf, ICON_FONT, type IconName } from '~/theme/icons';
import { textElement, type TextElementProps } from './textElement';

export type { IconName };

interface IconProps extends Pick<TextElementProps, 'style'> {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Screen readers skip icons: the control or the text beside one carries its meaning. */
export const Icon = memo(function Icon({ name, size = 24, colour = 'ink', style }: IconProps) {
  return textElement({
    'aria-hidden': true,
    allowFontScaling: false,
    style: [stylesOfSize(size).glyph, useInks()[colour], style],
    children: glyphOf(name),
  });
});

const stylesOfSize = remembered((fontSize: number) =>
  StyleSheet.create({ glyph: { fontFamily: ICON_FONT, fontSize, userSelect: 'none' } }),
);
