import { StyleSheet, View } from 'react-native';
import { radius, useColours, type Tone } from '~/theme';
import { Column } from './Stack';
import { Txt } from './Txt';

/** A bar for the eye only: the text beside it gives the figure. */
export function Meter({ share, tone }: { share: number; tone: Tone }) {
  const colours = useColours();
  return (
    <View style={[styles.bar, { backgroundColor: colours.line }]}>
      <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

/** A sentence such as "2 of 5 visited", over a bar that shows the same. */
export const LabelledMeter = ({ label, done, total }: { label: string; done: number; total: number }) => (
  <Column gap="xs" style={styles.labelled}>
    <Txt size="small" weight="bold">
      {label}
    </Txt>
    <Meter share={total && done / total} tone="green" />
  </Column>
);

const styles = StyleSheet.create({
  labelled: { flexGrow: 1, flexShrink: 1 },
  bar: { height: 8, borderRadius: radius.round },
});
