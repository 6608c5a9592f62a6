import { nameKey } from '@brassard/domain/venue/names';
import type { Place, Surface } from '@brassard/domain/venue/plan';

export interface PlaceStyle extends Pick<Place, 'kind' | 'service' | 'floor'> {
  /** The width of its doors. A place that has no walls has none. */
  doorMetres: number | null;
}

const hall = (floor: Surface, doorMetres: number | null = null): PlaceStyle => ({
  kind: 'hall',
  service: null,
  floor,
  doorMetres,
});

const service = (
  offered: Place['service'],
  doorMetres: number | null = null,
  floor: Surface | null = 'serviceFloor',
): PlaceStyle => ({ kind: 'service', service: offered, floor, doorMetres });

/** Layers of named shapes. */
const PLACE_LAYERS = {
  Halls: hall('exhibitionFloor', 4),
  Rooms: hall('roomFloor', 2.6),
  Labs: hall('labFloor', 2.6),
  Stages: hall('roomFloor'),
  Areas: hall('areaFloor'),
  Booths: { kind: 'booth', service: null, floor: null, doorMetres: null },
  Entrances: service('entrance'),
  Registration: service('registration'),
  Information: service('information'),
  Toilets: service('toilets', 1.8),
  Food: service('food', null, 'foodFloor'),
  'First aid': service('firstAid', 1.8, 'labFloor'),
  Prayer: service('prayer', 1.8),
  Cloakrooms: service('cloakroom', 2.6),
  Lounges: service('lounge', null, 'exhibitionFloor'),
  Stairs: service('stairs', null, null),
  Lifts: service('lift', null, null),
} satisfies Record<string, PlaceStyle>;

const AREA_LAYERS = [
  'Floor',
  'Outdoors',
  'Voids',
  'Columns',
  'Platforms',
  'Seating',
  'Raked seating',
  'Tables',
  'Counters',
  'Benches',
  'Plants',
] as const;

const LINE_LAYERS = ['Scale', 'Walkways', 'Walls', 'Glass', 'Railings', 'Partitions', 'Screens'] as const;

export type Layer =
  keyof typeof PLACE_LAYERS | (typeof AREA_LAYERS)[number] | (typeof LINE_LAYERS)[number] | 'Background';

export const PLACE_STYLES: Partial<Record<Layer, PlaceStyle>> = PLACE_LAYERS;

export const LAYERS = ['Background', ...AREA_LAYERS, ...Object.keys(PLACE_LAYERS), ...LINE_LAYERS] as Layer[];
const LAYERS_BY_KEY = new Map(LAYERS.map((layer) => [nameKey(layer), layer]));

export const layerNamed = (name: string): Layer | undefined => LAYERS_BY_KEY.get(nameKey(name));

export const holdsLines = (layer: Layer): boolean => LINE_LAYERS.some((lineLayer) => lineLayer === layer);
