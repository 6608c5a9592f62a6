import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';
import { useColours } from '~/theme';
import { useReducedMotion } from '../motion/reducedMotion';

const HEIGHT = 12;

/** A bar of one or more fills from 0 to 1, the longest first. The text beside it gives the figures. */
export function StackedBar({ fills }: { fills: { share: number; colour: string }[] }) {
  const colours = useColours();
  const animated = !useReducedMotion();
  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colours.line }]}>
      {fills.map(({ share, colour }) => (
        <Bar
          key={colour}
          progress={share}
          color={colour}
          animated={animated}
          width={null}
          height={HEIGHT}
          borderWidth={0}
          borderRadius={HEIGHT / 2}
          style={StyleSheet.absoluteFill}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: HEIGHT, borderRadius: HEIGHT / 2 } });
