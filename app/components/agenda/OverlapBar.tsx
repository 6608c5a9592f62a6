import { View, type DimensionValue } from 'react-native';
import { radius, themedStyles } from '~/theme';

interface Stretch {
  start: number;
  end: number;
}

/** One side of a clash, on a scale that both sides share, with the overlap picked out. */
export function OverlapBar({ own, other }: { own: Stretch; other: Stretch }) {
  const styles = useStyles();
  const first = Math.min(own.start, other.start);
  const share = (length: number): DimensionValue =>
    `${(100 * length) / (Math.max(own.end, other.end) - first)}%`;
  const between = (start: number, end: number) => ({ left: share(start - first), width: share(end - start) });
  return (
    <View aria-hidden style={styles.scale}>
      <View style={[styles.bar, between(own.start, own.end)]} />
      <View
        style={[
          styles.bar,
          styles.overlap,
          between(Math.max(own.start, other.start), Math.min(own.end, other.end)),
        ]}
      />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  scale: { height: 8, borderRadius: radius.round, backgroundColor: colours.mutedTint },
  bar: {
    position: 'absolute',
    height: 8,
    minWidth: 4,
    borderRadius: radius.round,
    backgroundColor: `${colours.plum}55`,
  },
  overlap: { backgroundColor: colours.amber },
}));
