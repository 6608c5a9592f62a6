import { SURFACES } from '@brassard/domain/venue/plan';
import type { MapScene } from './messages';

export const PAINTS = [...SURFACES, 'ground', 'selected', 'saved', 'starred', 'found'] as const;
export type Paint = (typeof PAINTS)[number];

/** `shade` is what full shadow multiplies a colour by. */
type Palette = Record<Paint | 'shade' | 'route' | 'routeEdge', string>;

/** Shared by the 3D page and the app's small pictures of the plan. */
export const PALETTES: Record<MapScene['look']['theme'], Palette> = {
  light: {
    slab: '#E3D7DE',
    floor: '#FFFFFF',
    exhibitionFloor: '#FCF5F8',
    roomFloor: '#E4E8FB',
    labFloor: '#D9EFE2',
    areaFloor: '#FBF6F0',
    serviceFloor: '#ECEAF1',
    foodFloor: '#FDEBCC',
    deck: '#F0DDC3',
    wall: '#FFFFFF',
    wallTop: '#AE99A6',
    glass: '#9CC4EA',
    booth: '#EBC6DA',
    seating: '#A9B3EE',
    stage: '#C98DAF',
    screen: '#4A3B52',
    stairs: '#DAD5E3',
    furniture: '#F3DDBD',
    plant: '#8FCBA2',
    ground: '#4B1F3A',
    selected: '#86305F',
    saved: '#74CB9B',
    starred: '#4F5FD0',
    found: '#F0A63C',
    shade: '#AFA0B8',
    route: '#27358C',
    routeEdge: '#FFFFFF',
  },
  dark: {
    slab: '#40323B',
    floor: '#40343D',
    exhibitionFloor: '#3B2935',
    roomFloor: '#30345C',
    labFloor: '#234536',
    areaFloor: '#473B42',
    serviceFloor: '#403A48',
    foodFloor: '#54443A',
    deck: '#57473C',
    wall: '#6A5865',
    wallTop: '#9C8695',
    glass: '#7FA6DB',
    booth: '#874F71',
    seating: '#6973C6',
    stage: '#94587B',
    screen: '#B9C2F2',
    stairs: '#756B80',
    furniture: '#927654',
    plant: '#41885E',
    ground: '#000000',
    selected: '#F2B0D5',
    saved: '#257F52',
    starred: '#A3AEFA',
    found: '#F5C078',
    shade: '#7C7288',
    route: '#B1BAF7',
    routeEdge: '#1A1D3D',
  },
};
