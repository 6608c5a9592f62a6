import type { Area } from '../account';
import { accountArea } from './account';
import { agendaArea } from './agenda';
import { cmeArea } from './cme';
import { congressArea } from './congress';
import { exhibitorsArea } from './exhibitors';
import { inboxArea } from './inbox';
import { networkArea } from './network';
import { venueArea } from './venue';

export const areas: Area[] = [
  accountArea,
  congressArea,
  agendaArea,
  inboxArea,
  networkArea,
  cmeArea,
  exhibitorsArea,
  venueArea,
];
