import { useState } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '~/theme';
import { Tappable, type TappableProps } from '../Tappable';

/** A row with no edges of its own, so it shows under a mouse that it can be pressed. */
export function HoverRow({ style, ...props }: TappableProps) {
  const styles = useStyles();
  const [isHovered, setHovered] = useState(false);
  return (
    <View onPointerEnter={() => setHovered(true)} onPointerLeave={() => setHovered(false)}>
      <Tappable {...props} style={[styles.row, isHovered && styles.hovered, style]} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: size.target },
  hovered: { backgroundColor: colours.mutedTint },
}));
