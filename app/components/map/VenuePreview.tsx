import type { BuiltVenue } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius } from '~/theme';
import { Callout } from '../Callout';
import { CONTROLS_HEIGHT, MapControls } from './MapControls';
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
        level={level}
        plan={plan}
        models={models}
        insets={INSETS}
        onPlace={pinPlace}
        onLevel={showLevel}
        onCannotDraw={() => setCanDraw(false)}
      />
      <MapControls levels={plan.levels} level={level} onLevel={showLevel} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 460, justifyContent: 'flex-end', borderRadius: radius.card, overflow: 'hidden' },
});
