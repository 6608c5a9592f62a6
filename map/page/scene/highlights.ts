import type { Place } from '@brassard/domain/venue/plan';
import { BoxGeometry, ExtrudeGeometry, Shape, ShapeGeometry, Vector2, type BufferGeometry } from 'three';
import type { Mark } from '../../messages';
import { merged, painted } from './paint';

const RIM_WIDTH = 0.7;
const SELECTED_RISE = 1.5;

/** How tall a place stands, which for a selected booth is above its neighbours. */
export const standingHeight = (place: Place, selected: boolean): number =>
  place.height + (selected && place.kind === 'booth' ? SELECTED_RISE : 0);

function rim(corners: Vector2[], height: number, width: number): BufferGeometry[] {
  return corners.map((corner, index) => {
    const edge = (corners.at(index - 1) ?? corner).clone().sub(corner);
    return new BoxGeometry(edge.length() + width, width, width / 2)
      .rotateZ(edge.angle())
      .translate(corner.x + edge.x / 2, corner.y + edge.y / 2, height);
  });
}

/** A booth is cased in the colour. A room gets a wash on its floor and a band along its walls. */
export function highlight(place: Place, paint: Mark | 'selected'): BufferGeometry {
  // Shapes lie in x and y and grow along z, until the whole is laid flat.
  const corners = place.outline.map(([x, y]) => new Vector2(x, -y));
  const shape = new Shape(corners);
  const selected = paint === 'selected';
  const height = standingHeight(place, selected) + 0.1;
  const parts =
    place.kind === 'booth'
      ? [painted(new ExtrudeGeometry(shape, { depth: height, bevelEnabled: false }), paint)]
      : [
          ...rim(corners, height, RIM_WIDTH * (selected ? 1.2 : 1)).map((side) => painted(side, paint)),
          painted(new ShapeGeometry(shape).translate(0, 0, 0.15), paint, 0.22),
        ];
  return merged(parts).rotateX(-Math.PI / 2);
}
