import type { VenuePlan } from '@brassard/domain/venue/plan';
import type { MapScene } from '@brassard/map/messages';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSettled } from '~/hooks/useSettled';
import { useColours, useScheme, useTextScale } from '~/theme';
import { useReducedMotion } from '../motion/reducedMotion';
import { MapPage, type MapPageProps } from './MapPage';
import { levelName, placeName } from './placeNames';

/** Larger labels would hide the building. The list of places has every name at full size. */
const LARGEST_TEXT_SCALE = 2;
const NONE = {};

interface MapViewProps
  extends
    Pick<MapScene, 'level' | 'focus' | 'pin' | 'insets'>,
    Partial<Pick<MapScene, 'marks' | 'route' | 'isCovered'>>,
    Pick<MapPageProps, 'ref' | 'onPlace' | 'onLevel' | 'onCannotDraw'> {
  plan: VenuePlan;
  models: string[] | undefined;
  captions?: MapScene['wording']['captions'];
}

/** The venue in 3D, filling its parent. */
export function MapView(props: MapViewProps) {
  const {
    plan,
    models,
    level,
    focus,
    pin,
    insets,
    captions = NONE,
    marks = NONE,
    route = null,
    isCovered = false,
    ...page
  } = props;
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const theme = useScheme();
  const colours = useColours();
  const reduceMotion = useReducedMotion();
  const textScale = Math.min(useTextScale(), LARGEST_TEXT_SCALE);
  const [isDrawn, setDrawn] = useState(false);
  // A page that was started ahead is drawn too soon for a spinner, and none may turn behind another screen.
  const isLate = useSettled(!isDrawn && !isCovered, false);

  const venue = useMemo(() => {
    const places = plan.places.map((place) =>
      place.service ? { ...place, name: placeName(t, place) } : place,
    );
    return { levels: plan.levels, places };
  }, [t, plan]);
  const look = useMemo(() => ({ theme, reduceMotion, textScale }), [theme, reduceMotion, textScale]);
  const wording = useMemo(
    () => ({
      language,
      captions,
      description: t('map.picture'),
      keys: t('map.keys'),
      levelNames: Object.fromEntries(plan.levels.map(({ number }) => [number, levelName(t, number)])),
    }),
    [t, language, captions, plan],
  );

  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: theme === 'dark' ? colours.page : colours.mutedTint },
      ]}
    >
      <MapPage
        {...page}
        title={t('map.title')}
        models={models}
        scene={models && { venue, look, wording, marks, level, pin, route, insets, focus, isCovered }}
        onDrawn={() => setDrawn(true)}
      />

      {isLate && !isDrawn && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colours.plum}
          size="large"
          style={[styles.spinner, insets]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ spinner: { position: 'absolute' } });
