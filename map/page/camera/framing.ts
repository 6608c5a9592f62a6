import { Box2, Box3, MathUtils, Vector2, Vector3 } from 'three';
import type { MapScene } from '../../messages';
import type { Layout } from '../layout';
import { Lens, type Pose } from './lens';

const { degToRad } = MathUtils;
const BEARING = degToRad(15);
const SIDEWAYS_BEARING = degToRad(78);
const ELONGATED = 1.5;
const TILTS = { level: degToRad(32), stack: degToRad(58), places: degToRad(42), route: degToRad(30) };

/** Pixels a metre beyond which a flight does not go, so that a booth shows among its neighbours. */
const CLOSEST_FLIGHT = 12;
/** Room for the pin above what is framed. */
const HEADROOM = 44;
const SMALLEST_VIEW = 96;

type View = Pick<MapScene, 'level' | 'insets'>;

const withHeadroom = (insets: View['insets']) => ({ ...insets, top: insets.top + HEADROOM });

function clearArea(screen: Vector2, { top, right, bottom, left }: View['insets'], margin: number): Box2 {
  const area = new Box2(new Vector2(left, top), new Vector2(screen.x - right, screen.y - bottom));
  const size = area.max
    .clone()
    .sub(area.min)
    .subScalar(2 * margin);
  const centre = area.min.clone().lerp(area.max, 0.5);
  return area.setFromCenterAndSize(centre, size.max(new Vector2(SMALLEST_VIEW, SMALLEST_VIEW)));
}

/** The nearest pose from this direction that shows every spot inside the area. */
function fit(spots: Vector3[], screen: Vector2, area: Box2, bearing: number, tilt: number): Pose {
  const lens = new Lens(screen);
  const box = new Box3().setFromPoints(spots);
  const room = area.getSize(new Vector2());
  const closest = lens.distanceFor(CLOSEST_FLIGHT);
  const span = box.getSize(new Vector3()).length();
  const pose = {
    target: box.getCenter(new Vector3()),
    anchor: area.getCenter(new Vector2()),
    distance: Math.max(closest, lens.distanceFor(Math.min(room.x, room.y) / span)),
    bearing,
    tilt,
  };
  // Perspective makes the picture's size and middle depend on each other; a few rounds settle both.
  for (let round = 0; round < 4; round++) {
    lens.aim(pose);
    const picture = new Box2().setFromPoints(spots.map((spot) => lens.toScreen(spot)));
    const share = picture.getSize(new Vector2()).divide(room);
    pose.target = lens.floorUnder(picture.getCenter(new Vector2()), pose.target.y) ?? pose.target;
    pose.distance = Math.max(closest, pose.distance * Math.max(share.x, share.y));
  }
  return pose;
}

/** A long building is turned to lie along the screen. Every level faces the same way. */
function liesAcross(building: Vector2, screen: Vector2): boolean {
  const wideness = building.x / building.y;
  return (screen.x < screen.y ? wideness : 1 / wideness) > ELONGATED;
}

/** The whole of what is shown. */
export function overview({ level, insets }: View, layout: Layout, screen: Vector2): Pose {
  const spots = layout
    .storeysOf(level)
    .flatMap((storey) => storey.outlines.flat().map((point) => layout.spot(storey.number, point)));
  if (level === 'all')
    return fit(spots, screen, clearArea(screen, withHeadroom(insets), 2), BEARING, TILTS.stack);
  const bearing = liesAcross(layout.size, screen) ? SIDEWAYS_BEARING : BEARING;
  return fit(spots, screen, clearArea(screen, insets, 2), bearing, TILTS.level);
}

/** Where the scene's focus asks the camera to be. Places and routes keep the bearing that the person has. */
export function framing(
  scene: View & Pick<MapScene, 'focus' | 'route'>,
  layout: Layout,
  screen: Vector2,
  bearing?: number,
): Pose {
  const { focus, route, level, insets } = scene;
  const whole = overview(scene, layout, screen);
  if (focus.on === 'level' || focus.on === 'nothing' || level === 'all') return whole;

  const shapes =
    focus.on === 'places'
      ? focus.placeIds
          .flatMap((id) => layout.place(id) ?? [])
          .map((place) => ({ level: place.level, points: place.outline }))
      : (route?.legs ?? []);
  const spots = shapes
    .filter((shape) => shape.level === level)
    .flatMap((shape) => shape.points.map((point) => layout.spot(level, point)));
  if (!spots.length) return whole;
  const area = clearArea(screen, withHeadroom(insets), 28);
  return fit(spots, screen, area, bearing ?? whole.bearing, TILTS[focus.on]);
}
