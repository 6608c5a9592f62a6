import { ruleMessages } from '@brassard/domain/locales/rules';
import account from './account.json';
import agenda from './agenda.json';
import auth from './auth.json';
import badge from './badge.json';
import cme from './cme.json';
import common from './common.json';
import exhibitors from './exhibitors.json';
import home from './home.json';
import imports from './imports.json';
import inbox from './inbox.json';
import map from './map.json';
import more from './more.json';
import network from './network.json';
import staff from './staff.json';
import venue from './venue.json';

export const fr = {
  rules: ruleMessages.fr,
  common,
  auth,
  account,
  home,
  more,
  agenda,
  inbox,
  exhibitors,
  venue,
  map,
  network,
  badge,
  cme,
  imports,
  staff,
};
