import { remembered } from '@brassard/domain/remembered';
import { StyleSheet } from 'react-native';
import { toneOfName, useGrounds } from '~/theme';
import { Column } from './Stack';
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
  const sized = stylesOfSize(size);
  return (
    <Column aria-hidden style={[sized.frame, sized[shape], useGrounds()[`${tone}Tint`]]}>
      <Txt weight="bold" colour={tone} allowFontScaling={false} style={sized.initials}>
        {initialsOf(name)}
      </Txt>
    </Column>
  );
}

const stylesOfSize = remembered((size: number) =>
  StyleSheet.create({
    frame: { width: size, height: size, alignItems: 'center', justifyContent: 'center' },
    round: { borderRadius: size / 2 },
    square: { borderRadius: size / 4 },
    initials: { fontSize: size * 0.36, lineHeight: size * 0.5 },
  }),
);
