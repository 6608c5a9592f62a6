import { StyleSheet, View } from 'react-native';
import { radius, useColours, type Tone } from '~/theme';

/** A bar for the eye only: the text beside it gives the figure. */
export function Meter({ share, tone }: { share: number; tone: Tone }) {
  const colours = useColours();
  return (
    <View style={[styles.bar, { backgroundColor: colours.line }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.round } });
