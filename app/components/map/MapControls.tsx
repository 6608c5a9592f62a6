import type { Level } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { floating, radius, size, space, themedStyles, useTextScale } from '~/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Tappable } from '../Tappable';
import { Txt } from '../Txt';
import type { MapHandle } from './MapPage';
import { levelName } from './placeNames';

const PADDING = 2;
const ZOOM_BUTTONS_WIDTH = 560;
/** How much of the map's foot the controls cover. */
export const CONTROLS_HEIGHT = size.target + 2 * PADDING + space.md;

interface MapControlsProps {
  levels: Level[];
  level: MapScene['level'];
  onLevel(level: MapScene['level']): void;
  page: RefObject<MapHandle | null>;
}

/** One row within reach of a thumb: the levels, the stack of all of them, and the way back to the whole floor. */
export function MapControls({ levels, level, onLevel, page }: MapControlsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // Large labels show only from nearer, so their reader zooms often.
  const hasZoom = useWindowDimensions().width * useTextScale() >= ZOOM_BUTTONS_WIDTH;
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
          <Txt weight="bold" colour={colour} maxFontSizeMultiplier={1.75}>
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
        {hasZoom && (
          <IconButton icon="minus" label={t('map.zoomOut')} onPress={() => page.current?.zoom(1 / 1.6)} />
        )}
        {hasZoom && (
          <IconButton icon="plus" label={t('map.zoomIn')} onPress={() => page.current?.zoom(1.6)} />
        )}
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
    padding: PADDING - 1,
    borderWidth: 1,
    borderColor: colours.line,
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
