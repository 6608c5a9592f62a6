import { StyleSheet, View } from 'react-native';
import { useColours, type Tone } from '~/theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  round?: boolean;
}

/** An icon on its tint. */
export function IconTile({ icon, tone = 'plum', size = 40, round }: IconTileProps) {
  const backgroundColor = useColours()[`${tone}Tint`];
  return (
    <View
      style={[
        styles.centre,
        { width: size, height: size, borderRadius: size / (round ? 2 : 4), backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.55)} colour={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
