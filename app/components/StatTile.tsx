import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space, useTextScale, type Tone } from '~/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Txt } from './Txt';

const LEAST_WIDTH = 64;

interface StatTileProps {
  value: string;
  label: string;
  tone: Tone;
  icon?: IconName;
  onPress?: () => unknown;
}

/** A figure on a tint. Put several in `StatTiles`. */
export const StatTile = ({ value, label, tone, icon, onPress }: StatTileProps) => (
  <Card
    tone={tone}
    onPress={onPress}
    style={[styles.tile, { flexBasis: LEAST_WIDTH * useTextScale() }, !icon && styles.centred]}
  >
    <Row>
      {icon && <Icon name={icon} colour={tone} />}
      <Txt size={icon ? 'heading' : 'title'} weight="bold" colour={tone}>
        {value}
      </Txt>
    </Row>
    <Txt size="caption" weight="semibold" colour={tone} centred={!icon}>
      {label}
    </Txt>
  </Card>
);

export const StatTiles = ({ children }: PropsWithChildren) => (
  <Row wrap style={styles.tiles}>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: { flexGrow: 1, gap: space.xs, paddingHorizontal: space.sm, paddingVertical: 10 },
  centred: { alignItems: 'center', gap: 0, paddingHorizontal: 0 },
});
