import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { radius, schemes, space } from '~/theme';
import { Txt } from '../Txt';

const CORNERS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

/** Frames a camera's picture, and takes the room that the screen has left. */
export const Viewfinder = ({ hint, children }: PropsWithChildren<{ hint: string }>) => (
  <View style={styles.frame}>
    {children}
    <View aria-hidden style={styles.target}>
      <Svg width={220} height={220} viewBox="0 0 100 100" fill="none" strokeLinecap="round">
        <Path d={CORNERS} stroke={schemes.light.scrim} strokeWidth={3.5} />
        <Path d={CORNERS} stroke={schemes.light.onBar} strokeWidth={2} />
      </Svg>
    </View>
    <View style={styles.hint}>
      <Txt size="small" weight="semibold" colour="onBar" centred>
        {hint}
      </Txt>
    </View>
  </View>
);

const styles = StyleSheet.create({
  frame: { flexGrow: 1, overflow: 'hidden', borderRadius: radius.hero, backgroundColor: schemes.dark.card },
  target: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  hint: { padding: space.md, backgroundColor: schemes.dark.card },
});
