import { createCongress } from './001-congress';
import { createAccounts } from './002-accounts';
import { createDocuments } from './003-documents';
import { createInbox } from './004-inbox';
import { createAgenda } from './005-agenda';
import { createExhibitors } from './006-exhibitors';
import { createVenue } from './007-venue';
import { createNetwork } from './008-network';
import { createCme } from './009-cme';
import { createImports } from './010-imports';
import { createStaff } from './011-staff';
import { addSafeguards } from './012-safeguards';

/** In order. A released migration never changes: add a new one. */
export const migrations = {
  '001-congress': createCongress,
  '002-accounts': createAccounts,
  '003-documents': createDocuments,
  '004-inbox': createInbox,
  '005-agenda': createAgenda,
  '006-exhibitors': createExhibitors,
  '007-venue': createVenue,
  '008-network': createNetwork,
  '009-cme': createCme,
  '010-imports': createImports,
  '011-staff': createStaff,
  '012-safeguards': addSafeguards,
};
