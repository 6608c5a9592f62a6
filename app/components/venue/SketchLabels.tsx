import type { Bounds } from '@brassard/domain/venue/geometry';
import type { Place } from '@brassard/domain/venue/plan';
import { StyleSheet, View } from 'react-native';
import { radius, useColours } from '~/theme';
import { Icon } from '../Icon';
import { lookOf } from '../map/placeNames';
import { Txt } from '../Txt';
import { overlap, type SketchedPlace } from './sketch';

const BADGE = 22;
/** Wide enough for any script, so that a name's room can be judged without measuring it. */
const widthOfName = (name: string) =>
  [...name].reduce((sum, letter) => sum + (letter < '\u2e80' ? 7 : 13), 8);

interface SketchLabelsProps {
  places: SketchedPlace[];
  target: Place;
  width: number;
  height: number;
}

/** A pin on the target, and the halls and services round it for as many as have room. */
export function SketchLabels({ places, target, width, height }: SketchLabelsProps) {
  const colours = useColours();
  const rank = ({ place }: SketchedPlace) => (place === target ? 0 : place.kind === 'hall' ? 1 : 2);
  const labels: { place: Place; box: Bounds }[] = [];

  for (const { place, at } of [...places].sort((one, other) => rank(one) - rank(other))) {
    if (place.kind === 'booth' && place !== target) continue;
    const half = (place.kind === 'hall' && place !== target ? widthOfName(place.name) : BADGE) / 2;
    const box: Bounds = [at[0] - half, at[1] - BADGE / 2, at[0] + half, at[1] + BADGE / 2];
    const fits = box[0] > 0 && box[1] > 0 && box[2] < width && box[3] < height;
    if (fits && !labels.some((label) => overlap(label.box, box))) labels.push({ place, box });
  }

  function labelOf(place: Place) {
    if (place === target) return <Icon name="map-marker" size={place.floor ? BADGE : 16} colour="onTone" />;
    if (place.kind === 'hall') {
      return (
        <Txt size="caption" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1}>
          {place.name}
        </Txt>
      );
    }
    const { icon, tone } = lookOf(place);
    return (
      <View style={[styles.centred, styles.badge, { backgroundColor: colours[tone] }]}>
        <Icon name={icon} size={13} colour="onTone" />
      </View>
    );
  }

  return labels.map(({ place, box: [left, top, right] }) => (
    <View key={place.id} style={[styles.centred, styles.label, { left, top, width: right - left }]}>
      {labelOf(place)}
    </View>
  ));
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', justifyContent: 'center' },
  label: { position: 'absolute', height: BADGE },
  badge: { width: BADGE - 2, height: BADGE - 2, borderRadius: radius.round },
});
