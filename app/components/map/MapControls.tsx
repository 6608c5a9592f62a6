import type { Level } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { floating, radius, size, space, themedStyles } from '~/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import { levelName } from './placeNames';

const PADDING = 2;
/** How much of the map's foot the controls cover. */
export const CONTROLS_HEIGHT = size.target + 2 * PADDING + space.md;

interface MapControlsProps {
  levels: Level[];
  level: MapScene['level'];
  onLevel(level: MapScene['level']): void;
  onZoom?: (factor: number) => void;
}

/** One row within reach of a thumb: the levels, the stack of all of them, and the way back to the whole floor. */
export function MapControls({ levels, level, onLevel, onZoom }: MapControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const choices = [...levels.map(({ number }) => number).sort((a, b) => a - b), 'all' as const];

  function choice(value: MapScene['level']) {
    const colour = value === level ? 'onTone' : 'ink';
    return (
      <Tappable
        key={value}
        role="radio"
        aria-checked={value === level}
        aria-label={value === 'all' ? t('map.level.all') : levelName(t, value)}
        onPress={() => onLevel(value)}
        style={[styles.choice, value === level && styles.chosen]}
      >
        {value === 'all' ? (
          <Icon name="layers-triple-outline" size={22} colour={colour} />
        ) : (
          <Txt weight="bold" colour={colour} maxFontSizeMultiplier={1.5}>
            {value === 0 ? t('map.level.groundShort') : value}
          </Txt>
        )}
      </Tappable>
    );
  }

  return (
    <View style={styles.row}>
      {levels.length > 1 && (
        <View role="radiogroup" aria-label={t('map.level.label')} style={[styles.group, styles.levels]}>
          <ScrollView horizontal>{choices.map(choice)}</ScrollView>
        </View>
      )}
      <View style={[styles.group, styles.last]}>
        {onZoom && <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => onZoom(1 / 1.6)} />}
        {onZoom && <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => onZoom(1.6)} />}
        <IconButton icon="fit-to-screen-outline" label={t('map.reset')} onPress={() => onLevel(level)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
    pointerEvents: 'box-none',
  },
  group: {
    ...floating,
    flexDirection: 'row',
    padding: PADDING,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
  levels: { flexShrink: 1 },
  last: { marginLeft: 'auto' },
  choice: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card - PADDING,
  },
  chosen: { backgroundColor: colours.plum },
}));
