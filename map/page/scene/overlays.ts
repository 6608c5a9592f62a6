import { BufferGeometry, Group, Mesh } from 'three';
import type { MapScene } from '../../messages';
import type { Layout } from '../layout';
import type { Motion } from '../motion';
import { highlight } from './highlights';
import { merged, paintMaterial } from './paint';
import { createRouteLine } from './routeLine';

function reshape(mesh: Mesh, parts: BufferGeometry[]) {
  mesh.geometry.dispose();
  mesh.geometry = merged(parts);
  mesh.visible = parts.length > 0;
}

/** What is drawn over the building, in three draw calls: marked places, the route and the selected place. */
export function createOverlays(motion: Motion) {
  const material = paintMaterial();
  const marked = new Mesh(new BufferGeometry(), material);
  const selected = new Mesh(new BufferGeometry(), material);
  const line = createRouteLine();
  const group = new Group().add(marked, line.mesh, selected);
  group.renderOrder = 1;
  group.children.forEach((child, order) => (child.renderOrder = order));

  return {
    group,
    setScale: line.setScale,
    show({ marks, pin, route, level }: MapScene, before: MapScene | undefined, layout: Layout) {
      const inView = (thing: { level: number }) => level === 'all' || thing.level === level;

      reshape(
        marked,
        layout.storeysOf(level).flatMap(({ places, elevation }) =>
          places.flatMap((place) => {
            const mark = place.id !== pin?.placeId && marks[place.id];
            return mark ? [highlight(place, mark).translate(0, elevation, 0)] : [];
          }),
        ),
      );

      const place = pin && layout.place(pin.placeId);
      reshape(selected, place && inView(place) ? [highlight(place, 'selected')] : []);
      if (place) selected.position.copy(layout.spot(place.level, [0, 0]));
      if (place && place.id !== before?.pin?.placeId) {
        motion.animate('rise', 400, (progress) => selected.scale.setY(0.6 + 0.4 * progress));
      }

      const paths = (route?.legs ?? [])
        .filter(inView)
        .map((leg) => leg.points.map((point) => layout.spot(leg.level, point, 0.2)));
      // Stacked, the line also climbs from level to level.
      line.follow(level === 'all' ? [paths.flat()] : paths);
      if (route && (route !== before?.route || level !== before.level))
        motion.animate('route', 800, line.reveal);
    },
  };
}
