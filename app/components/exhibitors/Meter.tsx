import { View } from 'react-native';
import { radius, themedStyles } from '~/theme';
import { Column } from '../Stack';
import { Txt } from '../Txt';

/** A sentence such as "2 of 5 visited", over a bar that shows the same. */
export function Meter({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.frame}>
      <Txt size="small" weight="bold">
        {label}
      </Txt>
      <View style={styles.track}>
        <View style={[styles.fill, { flex: done }]} />
        <View style={{ flex: total - done }} />
      </View>
    </Column>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: { flexGrow: 1, flexShrink: 1 },
  track: { flexDirection: 'row', height: 6, borderRadius: radius.round, backgroundColor: colours.line },
  fill: { borderRadius: radius.round, backgroundColor: colours.green },
}));
