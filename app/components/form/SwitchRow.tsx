import { View } from 'react-native';
import { radius, themedStyles } from '~/theme';
import { ListRow, type ListRowProps } from '../ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'detail' | 'icon' | 'tone' | 'disabled'> {
  value: boolean;
  onChange(value: boolean): unknown;
}

/** The whole row is the switch, so it is one large target with one name. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const styles = useStyles();
  const toggle = (
    <View style={[styles.track, value && styles.trackOn]}>
      <View style={[styles.thumb, value && styles.thumbOn]} />
    </View>
  );
  return (
    <ListRow {...row} role="switch" aria-checked={value} onPress={() => onChange(!value)} trailing={toggle} />
  );
}

const useStyles = themedStyles((colours) => ({
  track: {
    width: 50,
    height: 30,
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colours.muted,
    backgroundColor: colours.mutedTint,
  },
  trackOn: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    borderColor: colours.plum,
    backgroundColor: colours.plum,
  },
  thumb: { width: 18, height: 18, borderRadius: radius.round, backgroundColor: colours.muted },
  thumbOn: { width: 24, height: 24, backgroundColor: colours.onTone },
}));
