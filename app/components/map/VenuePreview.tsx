import type { BuiltVenue } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, themedStyles } from '~/theme';
import { Callout } from '../Callout';
import { CONTROLS_HEIGHT, MapControls } from './MapControls';
import type { MapHandle } from './MapPage';
import { MapView } from './MapView';

const INSETS = { top: 0, right: 0, bottom: CONTROLS_HEIGHT, left: 0 };

const wholeOf = (level: MapScene['level']): Pick<MapScene, 'level' | 'focus' | 'pin'> => ({
  level,
  focus: { on: 'level' },
  pin: null,
});

/** A venue to look around in, with nothing of the congress on it. */
export function VenuePreview({ venue: { plan, models } }: { venue: BuiltVenue }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const page = useRef<MapHandle>(null);
  const [view, setView] = useState(wholeOf(0));
  const [canDraw, setCanDraw] = useState(true);
  const level = plan.levels.some(({ number }) => number === view.level) ? view.level : 'all';
  const showLevel = (next: MapScene['level']) => setView(wholeOf(next));

  function pinPlace(placeId: string | null) {
    const place = plan.places.find(({ id }) => id === placeId);
    setView({ ...view, pin: place ? { placeId: place.id, text: place.name } : null });
  }

  if (!canDraw) return <Callout tone="amber" message={t('map.cannotDraw.title')} />;
  return (
    <View style={styles.frame}>
      <MapView
        {...view}
        ref={page}
        level={level}
        plan={plan}
        models={models}
        insets={INSETS}
        onPlace={pinPlace}
        onLevel={showLevel}
        onCannotDraw={() => setCanDraw(false)}
      />
      <MapControls levels={plan.levels} level={level} onLevel={showLevel} page={page} />
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    height: 460,
    justifyContent: 'flex-end',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colours.line,
    overflow: 'hidden',
  },
}));
