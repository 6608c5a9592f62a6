import { contains } from '@brassard/domain/venue/geometry';
import { innermostAt } from '@brassard/domain/venue/places';
import type { Object3D, Raycaster } from 'three';
import type { PageMessage } from '../messages';
import type { Layout } from './layout';

/** What a tap means: the smallest place at the first thing that its ray meets, or in the stack, that level. */
export function pick(
  caster: Raycaster,
  building: Object3D,
  layout: Layout,
  level: number | 'all',
): PageMessage {
  for (const { point, object } of caster.intersectObjects(building.children.filter((mesh) => mesh.visible))) {
    const storey = layout.storeysOf(level).find(({ elevation }) => elevation === object.position.y);
    if (!storey?.outlines.some((ring) => contains(ring, [point.x, point.z]))) continue;
    if (level === 'all') return { type: 'levelTapped', level: storey.number };
    return { type: 'placeTapped', placeId: innermostAt(storey.places, [point.x, point.z])?.id ?? null };
  }
  return { type: 'placeTapped', placeId: null };
}
