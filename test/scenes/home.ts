import type { Scene } from './scene';
import { fails, goOffline, nothingPublished, scrollsTo, sees, waitingFor } from './steps';

export const scenes: Scene[] = [
  { name: 'Home', path: '', act: sees('People to meet') },
  { name: 'Home further down', path: '', act: scrollsTo('Sessions for you') },
  { name: 'Home for a rep', as: 'rep', path: '', act: sees('Your booth’s page') },
  { name: 'Home before the congress', at: '-4 15:00', path: '', act: sees('opens in 5 days') },
  { name: 'Home in the evening', at: '2 21:00', path: '', act: sees('Tomorrow') },
  { name: 'Home after the congress', at: '6 10:00', path: '', act: sees('The congress has ended') },
  { name: 'Home offline', path: '', act: (page) => goOffline(page).then(() => sees('Offline')(page)) },
  { name: 'Home loading', path: '', ...waitingFor('/sessions') },
  { name: 'Home not loaded', path: '', prepare: fails('/sessions'), act: sees('Retry') },
  {
    name: 'Home without a programme',
    as: 'staff',
    at: '-30 15:00',
    path: '',
    prepare: nothingPublished,
    act: sees('not yet published'),
  },
];
