import { StyleSheet, View } from 'react-native';
import { toneOfName, useColours } from '~/theme';
import { Txt } from './Txt';

interface MonogramProps {
  name: string;
  size?: number;
  /** People are round and firms are square. */
  shape?: 'round' | 'square';
}

const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase()
    // Among soldiers, these two letters are nobody's initials.
    .replace('SS', 'S');

export function Monogram({ name, size = 44, shape = 'round' }: MonogramProps) {
  const tone = toneOfName(name);
  const frame = {
    width: size,
    height: size,
    borderRadius: size / (shape === 'round' ? 2 : 4),
    backgroundColor: useColours()[`${tone}Tint`],
  };
  return (
    <View aria-hidden style={[styles.centre, frame]}>
      <Txt
        weight="bold"
        colour={tone}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initialsOf(name)}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({ centre: { alignItems: 'center', justifyContent: 'center' } });
