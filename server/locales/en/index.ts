import { ruleMessages } from '@brassard/domain/locales/rules';
import auth from './auth.json' with { type: 'json' };
import badge from './badge.json' with { type: 'json' };
import cme from './cme.json' with { type: 'json' };
import common from './common.json' with { type: 'json' };
import exhibitors from './exhibitors.json' with { type: 'json' };
import imports from './imports.json' with { type: 'json' };
import inbox from './inbox.json' with { type: 'json' };
import network from './network.json' with { type: 'json' };
import staff from './staff.json' with { type: 'json' };
import venue from './venue.json' with { type: 'json' };

export const en = {
  rules: ruleMessages.en,
  common,
  auth,
  inbox,
  exhibitors,
  venue,
  network,
  badge,
  cme,
  imports,
  staff,
};
