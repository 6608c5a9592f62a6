import type { RouteLeg } from '@brassard/domain/venue/plan';
import { Box2, Box3, MathUtils, Vector2, Vector3 } from 'three';
import type { MapScene } from '../../messages';
import type { Layout, Storey } from '../layout';
import { Lens, type Pose } from './lens';

const { degToRad } = MathUtils;
const BEARING = degToRad(15);
const SIDEWAYS_BEARING = degToRad(78);
const ELONGATED = 1.5;
const TILTS = { level: degToRad(32), stack: degToRad(58), places: degToRad(42), route: degToRad(30) };

/** Pixels a metre beyond which a flight does not go, so that a booth shows among its neighbours. Large text needs more. */
const CLOSEST_FLIGHT = 12;
/** Room for the pin above what is framed. */
const HEADROOM = 44;
const MARGINS = { whole: 10, part: 28 };
const SMALLEST_VIEW = 96;

type View = Pick<MapScene, 'level' | 'insets' | 'look'>;

const withHeadroom = ({ insets, look }: View) => ({ ...insets, top: insets.top + HEADROOM * look.textScale });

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
function fit(
  spots: Vector3[],
  screen: Vector2,
  area: Box2,
  bearing: number,
  tilt: number,
  textScale = 1,
): Pose {
  const lens = new Lens(screen);
  const box = new Box3().setFromPoints(spots);
  const room = area.getSize(new Vector2());
  const closest = lens.distanceFor(CLOSEST_FLIGHT * Math.sqrt(textScale));
  const span = Math.max(1, box.getSize(new Vector3()).length());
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

const edgesOf = (storeys: Storey[], layout: Layout) =>
  storeys.flatMap(({ number, outlines }) => outlines.flat().map((point) => layout.spot(number, point)));

const stackOf = (storeys: Storey[], view: View, layout: Layout, screen: Vector2) =>
  fit(
    edgesOf(storeys, layout),
    screen,
    clearArea(screen, withHeadroom(view), MARGINS.whole),
    BEARING,
    TILTS.stack,
  );

/** The whole of what is shown. */
export function overview(view: View, layout: Layout, screen: Vector2): Pose {
  const storeys = layout.storeysOf(view.level);
  if (view.level === 'all') return stackOf(storeys, view, layout, screen);
  const bearing = liesAcross(layout.size, screen) ? SIDEWAYS_BEARING : BEARING;
  return fit(
    edgesOf(storeys, layout),
    screen,
    clearArea(screen, view.insets, MARGINS.whole),
    bearing,
    TILTS.level,
  );
}

type Focused = View & Pick<MapScene, 'focus' | 'route' | 'pin'>;

function shapesInFocus({ focus, level, route, pin }: Focused, layout: Layout): RouteLeg[] {
  const outlinesOf = (ids: string[]) =>
    ids.flatMap((id) => layout.place(id) ?? []).map(({ level, outline }) => ({ level, points: outline }));
  if (focus.on === 'places') return outlinesOf(focus.placeIds);
  if (focus.on === 'step' && level !== 'all') return [{ level, points: focus.points }];
  if (focus.on !== 'route' || !route) return [];
  return [...route.legs, ...outlinesOf(pin ? [pin.placeId] : route.stopIds)];
}

/** Where the scene's focus asks the camera to be. Places and routes keep the bearing that the person has. */
export function framing(scene: Focused, layout: Layout, screen: Vector2, bearing?: number): Pose {
  const { focus, level } = scene;
  const whole = overview(scene, layout, screen);
  const shapes = shapesInFocus(scene, layout).filter((shape) => level === 'all' || shape.level === level);
  if (!shapes.length) return whole;
  if (level === 'all') {
    const used = layout.storeys.filter(({ number }) => shapes.some((shape) => shape.level === number));
    return stackOf(used, scene, layout, screen);
  }
  const spots = shapes.flatMap((shape) => shape.points.map((point) => layout.spot(level, point)));
  // A hall's pin stands within it.
  const isHall = focus.on === 'places' && layout.place(scene.pin?.placeId ?? '')?.kind === 'hall';
  const area = isHall
    ? clearArea(screen, scene.insets, MARGINS.whole)
    : clearArea(screen, withHeadroom(scene), MARGINS.part);
  return fit(
    spots,
    screen,
    area,
    bearing ?? whole.bearing,
    focus.on === 'places' ? TILTS.places : TILTS.route,
    scene.look.textScale,
  );
}
