import { MAX_SCORE } from '@brassard/domain/network/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useColours, useTextScale } from '~/theme';
import { Txt } from '../Txt';

const SIZE = 48;
const STROKE = 4;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: (SIZE - STROKE) / 2, strokeWidth: STROKE, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

export function ScoreRing({ score }: { score: number }) {
  const { t } = useTranslation();
  const colours = useColours();
  const side = SIZE * Math.max(1, useTextScale() * 0.7);
  return (
    <View
      accessible
      role="img"
      aria-label={t('network.matches.score', { score })}
      style={[styles.frame, { width: side, height: side }]}
    >
      <View style={[StyleSheet.absoluteFill, styles.fromTop]}>
        <Svg width={side} height={side} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...RING} stroke={colours.greenTint} />
          <Circle
            {...RING}
            stroke={colours.green}
            strokeLinecap="round"
            strokeDasharray={[(LENGTH * score) / MAX_SCORE, LENGTH]}
          />
        </Svg>
      </View>
      <Txt size="small" weight="bold">
        {score}
      </Txt>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
