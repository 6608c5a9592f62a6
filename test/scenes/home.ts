import type { Scene } from './scene';
import { nothingPublished, sees } from './steps';

export const scenes: Scene[] = [
  { name: 'Home', path: '', act: sees('People to meet') },
  { name: 'Home before the congress', at: '-4 15:00', path: '', act: sees('opens in 5 days') },
  { name: 'Home in the evening', at: '2 21:00', path: '', act: sees('Tomorrow') },
  { name: 'Home after the congress', at: '6 10:00', path: '', act: sees('The congress has ended') },
  {
    name: 'Home without a programme',
    as: 'staff',
    at: '-30 15:00',
    path: '',
    prepare: nothingPublished,
    act: sees('not yet published'),
  },
];
