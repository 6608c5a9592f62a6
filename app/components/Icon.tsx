import { remembered } from '@brassard/domain/remembered';
import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useInks, type ColourName } from '~/theme';
import { glyphOf, ICON_FONT, type IconName } from '~/theme/icons';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

/** Screen readers skip icons: the control or the text beside one carries its meaning. */
export const Icon = memo(function Icon({ name, size = 24, colour = 'ink' }: IconProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[stylesOfSize(size).glyph, useInks()[colour]]}>
      {glyphOf(name)}
    </Text>
  );
});

const stylesOfSize = remembered((fontSize: number) =>
  StyleSheet.create({ glyph: { fontFamily: ICON_FONT, fontSize, userSelect: 'none' } }),
);
