import type { Place, VenuePlan } from '@brassard/domain/venue/plan';
import { PALETTES } from '@brassard/map/palettes';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { themedStyles, useScheme } from '~/theme';
import { sketchAround, type SketchedPlace } from './sketch';
import { SketchLabels } from './SketchLabels';

export const SKETCH_HEIGHT = 144;

interface PlaceSketchProps {
  plan: VenuePlan;
  target: Place;
  saved?: ReadonlySet<Place | null>;
}

/** A still picture of where a place is, which needs no WebGL. */
export function PlaceSketch({ plan, target, saved }: PlaceSketchProps) {
  const palette = PALETTES[useScheme()];
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const sketch = useMemo(
    () => (width > 0 ? sketchAround(plan, target, width, SKETCH_HEIGHT) : null),
    [plan, target, width],
  );

  function paint({ place, solid, base, nearSides, farSides, top }: SketchedPlace) {
    const usual = place.floor ?? (place.kind === 'booth' ? 'booth' : 'stairs');
    const fill = palette[place === target ? 'selected' : saved?.has(place) ? 'saved' : usual];
    if (solid) {
      return (
        <G key={place.id}>
          <Path d={nearSides} fill={fill} />
          <Path d={nearSides} fill={palette.ground} opacity={0.28} />
          <Path d={top} fill={fill} stroke={palette.floor} strokeWidth={0.75} strokeOpacity={0.7} />
        </G>
      );
    }
    return (
      <G key={place.id}>
        <Path d={base} fill={fill} />
        {place.height > 0 && (
          <>
            <Path d={farSides} fill={palette.slab} />
            <Path d={nearSides} fill={palette.slab} />
            <Path d={top} fill="none" stroke={palette.wallTop} strokeWidth={1.25} strokeLinejoin="round" />
          </>
        )}
      </G>
    );
  }

  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {sketch && (
        <>
          <Svg width="100%" height={SKETCH_HEIGHT}>
            <Path d={sketch.slabs.map(({ nearSides }) => nearSides).join('')} fill={palette.slab} />
            {sketch.slabs.map(({ top }, index) => (
              <Path key={index} d={top} fill={palette.floor} />
            ))}
            {sketch.places.map(paint)}
          </Svg>
          <SketchLabels places={sketch.places} target={target} width={width} height={SKETCH_HEIGHT} />
        </>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  frame: {
    height: SKETCH_HEIGHT,
    overflow: 'hidden',
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.mutedTint,
  },
}));
